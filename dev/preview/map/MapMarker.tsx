import { divIcon, Marker, type LeafletEventHandlerFnMap } from 'leaflet';
import {
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import type { MapMarkerProps } from '../../../src/platform/map';
import {
  CenterLongitudeContext,
  MARKER_CHANGE_EVENT,
  unwrapLongitude,
  useLayer,
  useMap,
  wrapCoordinate,
} from './mapContext';

/** Leaflet adds a marker's y position in pixels to its z-index. */
const Z_INDEX_STEP = 10_000;

export function MapMarker({
  coordinate: { lat, lng },
  size: { width, height },
  anchor,
  zIndex = 0,
  onPress,
  onDrag,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const map = useMap();
  const centerLng = useContext(CenterLongitudeContext);
  const [contentElement] = useState(() => document.createElement('div'));
  const draggable = onDragEnd !== undefined;
  const interactive = draggable || onPress !== undefined;
  const marker = useMemo(
    () => new Marker([0, 0], { draggable, interactive, keyboard: false }),
    [draggable, interactive],
  );

  useLayoutEffect(() => {
    marker.setIcon(
      divIcon({
        html: contentElement,
        className: 'map-marker',
        iconSize: [width, height],
        iconAnchor: [width * anchor.x, height * anchor.y],
      }),
    );
    map.fire(MARKER_CHANGE_EVENT);
  }, [map, marker, contentElement, width, height, anchor.x, anchor.y]);

  useLayoutEffect(() => {
    marker.setLatLng([lat, unwrapLongitude(lng, centerLng)]);
    marker.setZIndexOffset(zIndex * Z_INDEX_STEP);
    map.fire(MARKER_CHANGE_EVENT);
  }, [map, marker, lat, lng, centerLng, zIndex]);

  useLayer(marker);

  useEffect(() => {
    const handlers: LeafletEventHandlerFnMap = {
      click: () => onPress?.(),
      drag: () => onDrag?.(wrapCoordinate(marker.getLatLng())),
      dragend: () => onDragEnd?.(wrapCoordinate(marker.getLatLng())),
    };
    marker.on(handlers);
    return () => {
      marker.off(handlers);
    };
  }, [marker, onPress, onDrag, onDragEnd]);

  return createPortal(children, contentElement);
}
