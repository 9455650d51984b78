import type { MeasuredPosition } from './geofence';
import { MAX_TRACK_ACCURACY_M, MINUTE_MS, OFFLINE_TIMEOUT_MS } from './limits';
import type { EpochMs } from './types/common';
import type { LocationFix } from './types/fix';
import type { Watch } from './types/watch';

const FIX_GRACE_PERIOD_MS = 5 * MINUTE_MS;

/** Checks lastSeenAt too, because `online` in the offline copy can be outdated. */
export function isWatchOnline(
  { online, lastSeenAt }: Watch,
  currentTime: EpochMs,
): boolean {
  return (
    online &&
    lastSeenAt !== null &&
    currentTime - lastSeenAt < OFFLINE_TIMEOUT_MS
  );
}

export function isFixCoarse({ accuracyM }: MeasuredPosition): boolean {
  return accuracyM > MAX_TRACK_ACCURACY_M;
}

export function isFixStale(
  fix: LocationFix,
  watch: Watch,
  currentTime: EpochMs,
): boolean {
  const maxAgeMs = Math.min(
    watch.locationIntervalMin * MINUTE_MS + FIX_GRACE_PERIOD_MS,
    OFFLINE_TIMEOUT_MS,
  );
  return currentTime - fix.recordedAt > maxAgeMs;
}
