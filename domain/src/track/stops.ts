import { getDistanceM, interpolateCoordinate } from '../geo';
import { MINUTE_MS } from '../limits';
import type { Coordinate, EpochMs } from '../types/common';
import type { LocationFix } from '../types/fix';

export const STOP_RADIUS_M = 50;
export const MIN_STOP_DURATION_MS = 10 * MINUTE_MS;

/** One fix, or all the fixes of a stop. */
export interface TrackPoint extends Coordinate {
  accuracyM: number;
  startTime: EpochMs;
  /** Equals startTime unless isStop. */
  endTime: EpochMs;
  isStop: boolean;
}

/** Returns the mean position of fixes, with their lowest accuracyM. */
function mergeFixes(fixes: readonly LocationFix[]): TrackPoint {
  const [firstFix] = fixes;
  let center: Coordinate = firstFix;
  let { accuracyM } = firstFix;
  for (let index = 1; index < fixes.length; index += 1) {
    center = interpolateCoordinate(center, fixes[index], 1 / (index + 1));
    accuracyM = Math.min(accuracyM, fixes[index].accuracyM);
  }
  return {
    lat: center.lat,
    lng: center.lng,
    accuracyM,
    startTime: firstFix.recordedAt,
    endTime: fixes[fixes.length - 1].recordedAt,
    isStop: fixes.length > 1,
  };
}

/** Groups consecutive fixes that lie within STOP_RADIUS_M of their group's first fix. */
function clusterFixes(fixes: readonly LocationFix[]): LocationFix[][] {
  const clusters: LocationFix[][] = [];
  for (const fix of fixes) {
    const cluster = clusters.at(-1);
    if (cluster && getDistanceM(cluster[0], fix) <= STOP_RADIUS_M) {
      cluster.push(fix);
    } else {
      clusters.push([fix]);
    }
  }
  return clusters;
}

/** A cluster that starts on the approach to a place ends at a small drift, which would split one stay in two. */
function joinAdjacentStops(points: readonly TrackPoint[]): TrackPoint[] {
  const joinedPoints: TrackPoint[] = [];
  for (const point of points) {
    const previous = joinedPoints.at(-1);
    if (
      previous?.isStop &&
      point.isStop &&
      getDistanceM(previous, point) <= STOP_RADIUS_M
    ) {
      previous.endTime = point.endTime;
    } else {
      joinedPoints.push(point);
    }
  }
  return joinedPoints;
}

/** Returns one point per stop and one per other fix. fixes must be sorted by recordedAt. */
export function collapseStops(fixes: readonly LocationFix[]): TrackPoint[] {
  const points = clusterFixes(fixes).flatMap(cluster => {
    const durationMs =
      cluster[cluster.length - 1].recordedAt - cluster[0].recordedAt;
    return durationMs >= MIN_STOP_DURATION_MS
      ? mergeFixes(cluster)
      : cluster.map(fix => mergeFixes([fix]));
  });
  return joinAdjacentStops(points);
}
