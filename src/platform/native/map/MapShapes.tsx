import { useMemo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polyline } from 'react-native-maps';
import type { MapCircleProps, MapPolylineProps } from '../../map';
import { convertToLatLng } from './coordinates';

/** On Android, a dash pattern and a circle's strokeWidth are in pixels, not points. */
const NATIVE_UNITS_PER_POINT = Platform.OS === 'android' ? PixelRatio.get() : 1;
const DASH_PATTERN = [4, 8].map(length => length * NATIVE_UNITS_PER_POINT);

/** On Android, react-native-maps draws every circle with a solid stroke. */
export function MapCircle({
  center,
  radiusM,
  strokeWidth,
  isDashed,
  ...appearance
}: MapCircleProps): ReactElement {
  return (
    <Circle
      {...appearance}
      center={convertToLatLng(center)}
      radius={radiusM}
      strokeWidth={strokeWidth * NATIVE_UNITS_PER_POINT}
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
