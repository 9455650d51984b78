import { getCircleRegion, normalizeLongitude, type Region } from '../geo';
import type { Coordinate } from '../types/common';

const DEGREES_PER_RADIAN = 180 / Math.PI;
/** Limits the zoom for a track that covers almost no distance. */
const MIN_VISIBLE_RADIUS_M = 250;

/** In points, from the viewport's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  size: Size;
  projectCoordinate: (coordinate: Coordinate) => ScreenPoint;
}

export interface Viewport extends Projection {
  /** Has the aspect ratio of size, so a map that fits it shows exactly this region. */
  region: Region;
}

/** Returns the Web Mercator y of lat, in the unit of a longitude degree. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat / DEGREES_PER_RADIAN)) * DEGREES_PER_RADIAN;
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(y / DEGREES_PER_RADIAN)) * DEGREES_PER_RADIAN;
}

function measureExtent(values: readonly number[]): {
  center: number;
  span: number;
} {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  return { center: (minimum + maximum) / 2, span: maximum - minimum };
}

/** Fits coordinates, which must not be empty, into size with margin on each side. */
export function fitViewport(
  coordinates: readonly Coordinate[],
  size: Size,
  margin: ScreenPoint,
): Viewport {
  const [origin] = coordinates;
  // Longitudes relative to origin stay continuous across the antimeridian.
  const xExtent = measureExtent(
    coordinates.map(({ lng }) => normalizeLongitude(lng - origin.lng)),
  );
  const yExtent = measureExtent(
    coordinates.map(({ lat }) => projectLatitude(lat)),
  );
  const degreesPerPoint = Math.max(
    xExtent.span / Math.max(1, size.width - 2 * margin.x),
    yExtent.span / Math.max(1, size.height - 2 * margin.y),
    getCircleRegion(origin, MIN_VISIBLE_RADIUS_M).lngDelta / size.width,
  );
  const centerLng = normalizeLongitude(origin.lng + xExtent.center);
  const northLat = unprojectLatitude(
    yExtent.center + (degreesPerPoint * size.height) / 2,
  );
  const southLat = unprojectLatitude(
    yExtent.center - (degreesPerPoint * size.height) / 2,
  );
  return {
    size,
    region: {
      lat: (northLat + southLat) / 2,
      lng: centerLng,
      latDelta: northLat - southLat,
      lngDelta: Math.min(360, degreesPerPoint * size.width),
    },
    projectCoordinate: ({ lat, lng }) => ({
      x: size.width / 2 + normalizeLongitude(lng - centerLng) / degreesPerPoint,
      y:
        size.height / 2 -
        (projectLatitude(lat) - yExtent.center) / degreesPerPoint,
    }),
  };
}

/** Returns the projection of a map that is zoomed by scale from projection. Its size never shrinks. */
export function scaleProjection(
  { size, projectCoordinate }: Projection,
  scale: number,
): Projection {
  const sizeScale = Math.max(1, scale);
  return {
    size: { width: size.width * sizeScale, height: size.height * sizeScale },
    projectCoordinate(coordinate) {
      const { x, y } = projectCoordinate(coordinate);
      return {
        x: x * scale + (size.width * (sizeScale - scale)) / 2,
        y: y * scale + (size.height * (sizeScale - scale)) / 2,
      };
    },
  };
}
