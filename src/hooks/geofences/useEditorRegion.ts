import type { Region } from '@pipit/domain/geo';
import type { Coordinate } from '@pipit/domain/types/common';
import { formatTimeZoneCity } from '../../format/timeZone';
import { useCircleRegion } from '../useCircleRegion';
import { useWatch } from '../useWatch';
import { useFamilyPlaces } from './useFamilyPlaces';
import { usePlaceSearch } from './usePlaceSearch';

/** The map zooms in steps, so that the circle visibly grows with its radius in between. */
const VIEWPORT_RADII_M = [280, 420, 700, 1200, 2300];
const MIN_VIEWPORT_SCALE = 1.15;
const NEARBY_RADIUS_M = 1000;
const WORLD_CENTER: Coordinate = { lat: 20, lng: 0 };
const WORLD_RADIUS_M = 5_000_000;

/**
 * Returns a region that contains the circle. Without a center, it shows the
 * area of one of the family's geofences, or else the city that names the watch's time zone.
 */
export function useEditorRegion(
  watchId: string,
  center: Coordinate | null,
  radiusM: number,
): Region {
  const timeZoneCity = formatTimeZoneCity(useWatch(watchId).timeZone);
  const familyPlaces = useFamilyPlaces();
  const { places: cities } = usePlaceSearch(center ? '' : timeZoneCity);
  const nearbyPlace = familyPlaces.at(0) ?? cities.at(0);
  const circleViewportM =
    center &&
    VIEWPORT_RADII_M.find(
      viewportM => viewportM >= radiusM * MIN_VIEWPORT_SCALE,
    );

  return useCircleRegion(
    center ?? nearbyPlace ?? WORLD_CENTER,
    circleViewportM ?? (nearbyPlace ? NEARBY_RADIUS_M : WORLD_RADIUS_M),
  );
}
