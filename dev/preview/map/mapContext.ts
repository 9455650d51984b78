import { normalizeLongitude } from '@pipit/domain/geo';
import type { Coordinate } from '@pipit/domain/types/common';
import type { Layer, Map as LeafletMap } from 'leaflet';
import { createContext, useContext, useLayoutEffect } from 'react';

/** Fired on the map when a marker is moved or resized. */
export const MARKER_CHANGE_EVENT = 'markerchange';

export const MapContext = createContext<LeafletMap | null>(null);

/** The longitude of the map's region, in whole degrees. */
export const CenterLongitudeContext = createContext(0);

export function useMap(): LeafletMap {
  const map = useContext(MapContext);
  if (!map) {
    throw new Error('A map overlay must be a descendant of MapView');
  }
  return map;
}

/** Keeps layer on the map while the calling component is mounted. */
export function useLayer(layer: Layer): void {
  const map = useMap();
  useLayoutEffect(() => {
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, layer]);
}

/** Shifts lng by whole turns to within 180° of referenceLng: Leaflet does not wrap at the antimeridian. */
export function unwrapLongitude(lng: number, referenceLng: number): number {
  return referenceLng + normalizeLongitude(lng - referenceLng);
}

export function wrapCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat, lng: normalizeLongitude(lng) };
}
