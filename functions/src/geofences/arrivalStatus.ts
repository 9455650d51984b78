import { getInsideState } from '@pipit/domain/geofence';
import { HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import { getOfflineTime } from '../alerts/markWatchOffline';
import type { StoredWatch } from '../runtime/serverDocuments';
import type { StoredGeofence } from './readGeofences';

/** A child who was outside longer ago than this may have arrived since. */
const MAX_OUTSIDE_FIX_AGE_MS = 15 * MINUTE_MS;
/** An entry this recent counts as the arrival even if the fixes from indoors are coarse or missing. */
const MAX_ENTRY_AGE_MS = HOUR_MS;

function hasCrossingEvidence(
  { insideState, crossedAt }: StoredGeofence,
  expectedTime: EpochMs,
): boolean {
  if (!crossedAt || insideState === 'unknown') {
    return false;
  }
  // A child who left after expectedTime had arrived; this occurs when the check runs late.
  const earliestTime =
    insideState === 'inside' ? expectedTime - MAX_ENTRY_AGE_MS : expectedTime;
  return crossedAt.toMillis() > earliestTime;
}

/** Returns `missed` only when a recent, accurate fix of a worn, online watch is outside the geofence. */
export function getArrivalStatus(
  watch: StoredWatch,
  geofence: StoredGeofence,
  expectedTime: EpochMs,
  currentTime: EpochMs,
): 'arrived' | 'missed' | 'unconfirmed' {
  if (hasCrossingEvidence(geofence, expectedTime)) {
    return 'arrived';
  }
  const isOnline = watch.online && currentTime < getOfflineTime(watch);
  if (!isOnline || !watch.isOnWrist || !watch.latestFix) {
    return 'unconfirmed';
  }
  const insideState = getInsideState(geofence, watch.latestFix);
  const fixAgeMs = currentTime - watch.latestFix.recordedAt.toMillis();
  const maxInsideFixAgeMs =
    MAX_OUTSIDE_FIX_AGE_MS + watch.locationIntervalMin * MINUTE_MS;
  if (insideState === 'inside' && fixAgeMs <= maxInsideFixAgeMs) {
    return 'arrived';
  }
  return insideState === 'outside' && fixAgeMs <= MAX_OUTSIDE_FIX_AGE_MS
    ? 'missed'
    : 'unconfirmed';
}
