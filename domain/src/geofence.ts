import { getDistanceM } from './geo';
import type { Coordinate } from './types/common';
import type { GeofenceSettings, InsideState } from './types/geofence';

type Circle = Pick<GeofenceSettings, 'centerLat' | 'centerLng' | 'radiusM'>;
export type MeasuredPosition = Coordinate & { accuracyM: number };

export function getGeofenceCenter(geofence: Circle): Coordinate {
  return { lat: geofence.centerLat, lng: geofence.centerLng };
}

export function filterEnabledGeofences<Item extends { enabled: boolean }>(
  geofences: readonly Item[],
): Item[] {
  return geofences.filter(({ enabled }) => enabled);
}

/** Returns unknown when accuracyM > radiusM / 2. */
export function getInsideState(
  geofence: Circle,
  position: MeasuredPosition,
): InsideState {
  if (position.accuracyM > geofence.radiusM / 2) {
    return 'unknown';
  }
  const distanceM = getDistanceM(getGeofenceCenter(geofence), position);
  return distanceM <= geofence.radiusM ? 'inside' : 'outside';
}

/** Returns the smallest geofence whose inside state for position is inside. */
export function findContainingGeofence<Item extends Circle>(
  geofences: readonly Item[],
  position: MeasuredPosition,
): Item | undefined {
  return geofences
    .filter(geofence => getInsideState(geofence, position) === 'inside')
    .sort((first, second) => first.radiusM - second.radiusM)[0];
}
