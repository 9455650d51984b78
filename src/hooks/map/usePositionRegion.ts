import { getDistanceM, type Region } from '@pipit/domain/geo';
import { getGeofenceCenter } from '@pipit/domain/geofence';
import type { LocationFix } from '@pipit/domain/types/fix';
import type { Geofence } from '@pipit/domain/types/geofence';
import { useCircleRegion } from '../useCircleRegion';

const MARGIN_FACTOR = 1.2;
/** Streets are no longer legible in a wider region. */
const MAX_GEOFENCE_EXTENT_M = 900;

/** Returns a region centered on fix that shows its accuracy circle and, if it fits, the nearest geofence. */
export function usePositionRegion(
  fix: LocationFix,
  geofences: readonly Geofence[],
  minRadiusM: number,
): Region {
  const [nearestExtentM = 0] = geofences
    .map(
      geofence =>
        geofence.radiusM + getDistanceM(fix, getGeofenceCenter(geofence)),
    )
    .filter(extentM => extentM <= MAX_GEOFENCE_EXTENT_M)
    .sort((first, second) => first - second);
  return useCircleRegion(
    fix,
    Math.max(
      minRadiusM,
      MARGIN_FACTOR * Math.max(fix.accuracyM, nearestExtentM),
    ),
  );
}
