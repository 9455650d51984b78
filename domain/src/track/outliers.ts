import { getDistanceM } from '../geo';
import { MINUTE_MS, SECOND_MS } from '../limits';
import type { LocationFix } from '../types/fix';

/** Above an airliner's ground speed in a jet stream, so that no real journey exceeds it. */
const MAX_SPEED_M_PER_S = 400;
/** Two consecutive fixes further apart than this are not treated as one continuous movement. */
export const MAX_CONTINUOUS_DISTANCE_M = 50_000;
const MIN_TRUSTED_DURATION_MS = 30 * MINUTE_MS;

/** Consecutive fixes of one continuous movement. Never empty. */
type Run = LocationFix[];

function isReachable(from: LocationFix, to: LocationFix): boolean {
  const minDistanceM = getDistanceM(from, to) - from.accuracyM - to.accuracyM;
  const durationS = (to.recordedAt - from.recordedAt) / SECOND_MS;
  return minDistanceM <= MAX_SPEED_M_PER_S * durationS;
}

function splitIntoRuns(fixes: readonly LocationFix[]): Run[] {
  const runs: Run[] = [];
  fixes.forEach((fix, index) => {
    const isContinuous =
      index > 0 &&
      getDistanceM(fixes[index - 1], fix) <= MAX_CONTINUOUS_DISTANCE_M &&
      isReachable(fixes[index - 1], fix);
    if (isContinuous) {
      runs[runs.length - 1].push(fix);
    } else {
      runs.push([fix]);
    }
  });
  return runs;
}

function getDurationMs(run: Run): number {
  return run[run.length - 1].recordedAt - run[0].recordedAt;
}

function areConsistent(earlierRun?: Run, laterRun?: Run): boolean {
  return (
    !earlierRun ||
    !laterRun ||
    isReachable(earlierRun[earlierRun.length - 1], laterRun[0])
  );
}

/**
 * Removes short runs that no vehicle could reach from the trusted run before or
 * after them. Wi-Fi positioning reports such fixes, with a low accuracyM, near
 * an access point that has moved. A run is trusted, and always kept, if it lasts
 * MIN_TRUSTED_DURATION_MS or is the longest. fixes must be sorted by recordedAt.
 */
export function removeOutliers(fixes: readonly LocationFix[]): LocationFix[] {
  const runs = splitIntoRuns(fixes);
  const longestDurationMs = runs.reduce(
    (maximum, run) => Math.max(maximum, getDurationMs(run)),
    0,
  );
  const trustedRuns = runs.filter(
    run =>
      getDurationMs(run) >=
      Math.min(longestDurationMs, MIN_TRUSTED_DURATION_MS),
  );

  const keptRuns: Run[] = [];
  let nextTrustedIndex = 0;
  for (const run of runs) {
    if (run === trustedRuns[nextTrustedIndex]) {
      nextTrustedIndex += 1;
      keptRuns.push(run);
    } else if (
      areConsistent(trustedRuns[nextTrustedIndex - 1], run) &&
      areConsistent(run, trustedRuns[nextTrustedIndex])
    ) {
      keptRuns.push(run);
    }
  }
  return keptRuns.flat();
}
