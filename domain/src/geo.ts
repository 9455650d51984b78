import type { Coordinate } from './types/common';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** A map viewport: its center and its full height and width in degrees. */
export interface Region extends Coordinate {
  latDelta: number;
  lngDelta: number;
}

/** Returns the haversine distance in meters. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latDelta = (to.lat - from.lat) * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latDelta / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(lngDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Wraps a longitude, or a difference of longitudes, into [-180, 180). */
export function normalizeLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** Returns the coordinate that lies distanceM north of origin. */
export function offsetNorth(origin: Coordinate, distanceM: number): Coordinate {
  return {
    lat: origin.lat + distanceM / METERS_PER_LATITUDE_DEGREE,
    lng: origin.lng,
  };
}

/** Returns the smallest region that contains the circle. */
export function getCircleRegion(center: Coordinate, radiusM: number): Region {
  const latDelta = (2 * radiusM) / METERS_PER_LATITUDE_DEGREE;
  return {
    lat: center.lat,
    lng: center.lng,
    latDelta,
    lngDelta: Math.min(
      360,
      latDelta / Math.cos(center.lat * RADIANS_PER_DEGREE),
    ),
  };
}

/** Returns a link that opens the coordinate in a maps app or a browser. */
export function formatMapLink({ lat, lng }: Coordinate): string {
  return `https://maps.google.com/?q=${lat.toFixed(5)},${lng.toFixed(5)}`;
}

/** Returns the point at fraction (0 to 1) of the segment, in the shorter direction around the antimeridian. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: normalizeLongitude(
      from.lng + normalizeLongitude(to.lng - from.lng) * fraction,
    ),
  };
}
