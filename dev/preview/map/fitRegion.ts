import type { Region } from '@pipit/domain/geo';
import {
  latLngBounds,
  type FitBoundsOptions,
  type Map as LeafletMap,
} from 'leaflet';
import type { MapPadding } from '../../../src/platform/map';

const ANIMATION_DURATION_S = 0.3;

export function fitRegion(
  map: LeafletMap,
  { lat, lng, latDelta, lngDelta }: Region,
  padding: MapPadding,
  isAnimated: boolean,
): void {
  const regionBounds = latLngBounds(
    [lat - latDelta / 2, lng - lngDelta / 2],
    [lat + latDelta / 2, lng + lngDelta / 2],
  );
  // Leaflet computes a zoom of NaN when the padding exceeds the map's height.
  const maxBottomPadding = map.getSize().y - padding.top - 1;
  const options: FitBoundsOptions = {
    paddingTopLeft: [padding.left, padding.top],
    paddingBottomRight: [
      padding.right,
      Math.min(padding.bottom, maxBottomPadding),
    ],
  };
  const isMotionReduced = window.matchMedia('(prefers-reduced-motion)').matches;
  if (
    isAnimated &&
    !isMotionReduced &&
    map.getBounds().intersects(regionBounds)
  ) {
    map.flyToBounds(regionBounds, {
      ...options,
      duration: ANIMATION_DURATION_S,
    });
  } else {
    map.fitBounds(regionBounds, { ...options, animate: false });
  }
}
