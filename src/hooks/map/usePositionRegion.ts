import { getCircleRegion, getDistanceM, type Region } from '@pipit/domain/geo';
import {
  findContainingGeofence,
  getGeofenceCenter,
} from '@pipit/domain/geofence';
import type { LocationFix } from '@pipit/domain/types/fix';
import type { Geofence } from '@pipit/domain/types/geofence';
import { useMemo } from 'react';

const MARGIN_FACTOR = 1.15;

/** Returns a region centered on fix that shows its accuracy circle and the geofence that contains it. */
export function usePositionRegion(
  fix: LocationFix,
  geofences: readonly Geofence[],
  minRadiusM: number,
): Region {
  const { lat, lng, accuracyM } = fix;
  const geofence = findContainingGeofence(geofences, fix);
  const geofenceExtentM = geofence
    ? geofence.radiusM + getDistanceM(fix, getGeofenceCenter(geofence))
    : 0;
  const radiusM = Math.max(
    minRadiusM,
    MARGIN_FACTOR * Math.max(accuracyM, geofenceExtentM),
  );
  return useMemo(
    () => getCircleRegion({ lat, lng }, radiusM),
    [lat, lng, radiusM],
  );
}
