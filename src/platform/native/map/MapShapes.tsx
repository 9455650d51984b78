import { useMemo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polyline } from 'react-native-maps';
import type { MapCircleProps, MapPolylineProps } from '../../map';
import { convertToLatLng } from './coordinates';

/** Google Maps measures a dash pattern in pixels, Apple Maps in points. */
const DASH_UNIT = Platform.OS === 'android' ? PixelRatio.get() : 1;
const DASH_PATTERN = [4 * DASH_UNIT, 8 * DASH_UNIT];

/** On Android, react-native-maps draws every circle with a solid stroke. */
export function MapCircle({
  center,
  radiusM,
  isDashed,
  ...appearance
}: MapCircleProps): ReactElement {
  return (
    <Circle
      {...appearance}
      center={convertToLatLng(center)}
      radius={radiusM}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
    />
  );
}

export function MapPolyline({
  coordinates,
  isDashed,
  ...appearance
}: MapPolylineProps): ReactElement {
  const latLngs = useMemo(
    () => coordinates.map(convertToLatLng),
    [coordinates],
  );
  return (
    <Polyline
      {...appearance}
      coordinates={latLngs}
      // A geodesic segment takes the shorter direction around the antimeridian.
      geodesic
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
    />
  );
}
