import { getDistanceM, type Region } from '@pipit/domain/geo';
import {
  findContainingGeofence,
  getGeofenceCenter,
} from '@pipit/domain/geofence';
import type { LocationFix } from '@pipit/domain/types/fix';
import type { Geofence } from '@pipit/domain/types/geofence';
import { useCircleRegion } from '../useCircleRegion';

const MARGIN_FACTOR = 1.25;

/** Returns a region centered on fix that shows its accuracy circle and the geofence that contains it. */
export function usePositionRegion(
  fix: LocationFix,
  geofences: readonly Geofence[],
  minRadiusM: number,
): Region {
  const geofence = findContainingGeofence(geofences, fix);
  const geofenceExtentM = geofence
    ? geofence.radiusM + getDistanceM(fix, getGeofenceCenter(geofence))
    : 0;
  const radiusM = Math.max(
    minRadiusM,
    MARGIN_FACTOR * Math.max(fix.accuracyM, geofenceExtentM),
  );
  return useCircleRegion(fix, radiusM);
}
