import {
  Circle,
  Polyline,
  type Map as LeafletMap,
  type PathOptions,
} from 'leaflet';
import { useContext, useLayoutEffect, useMemo } from 'react';
import type {
  MapCircleProps,
  MapPolylineProps,
} from '../../../src/platform/map';
import {
  CenterLongitudeContext,
  unwrapLongitude,
  useLayer,
  useMap,
} from './mapContext';

/** Returns the name of the pane for zIndex: Leaflet orders shapes only by pane and insertion. */
function getPaneName(map: LeafletMap, zIndex: number): string {
  const paneName = `shapes-${zIndex}`;
  if (!map.getPane(paneName)) {
    const pane = map.createPane(paneName, map.getPanes().overlayPane);
    pane.style.zIndex = String(zIndex);
  }
  return paneName;
}

function getStrokeStyle(
  color: string,
  weight: number,
  isDashed: boolean,
): PathOptions {
  const dashArray = isDashed ? [2 * weight, 3 * weight] : undefined;
  return { color, weight, dashArray };
}

export function MapCircle({
  center: { lat, lng },
  radiusM,
  fillColor,
  strokeColor,
  strokeWidth,
  isDashed = false,
  zIndex = 0,
}: MapCircleProps): null {
  const map = useMap();
  const centerLng = useContext(CenterLongitudeContext);
  const circle = useMemo(
    () =>
      new Circle([0, 0], {
        radius: 0,
        fillOpacity: 1,
        interactive: false,
        pane: getPaneName(map, zIndex),
      }),
    [map, zIndex],
  );

  useLayoutEffect(() => {
    circle.setLatLng([lat, unwrapLongitude(lng, centerLng)]).setRadius(radiusM);
  }, [circle, lat, lng, centerLng, radiusM]);

  useLayoutEffect(() => {
    circle.setStyle({
      ...getStrokeStyle(strokeColor, strokeWidth, isDashed),
      fillColor,
    });
  }, [circle, fillColor, strokeColor, strokeWidth, isDashed]);

  useLayer(circle);
  return null;
}

export function MapPolyline({
  coordinates,
  strokeColor,
  strokeWidth,
  isDashed = false,
  zIndex = 0,
}: MapPolylineProps): null {
  const map = useMap();
  const centerLng = useContext(CenterLongitudeContext);
  const polyline = useMemo(
    () =>
      new Polyline([], { interactive: false, pane: getPaneName(map, zIndex) }),
    [map, zIndex],
  );

  useLayoutEffect(() => {
    let previousLng = centerLng;
    polyline.setLatLngs(
      coordinates.map(({ lat, lng }) => {
        previousLng = unwrapLongitude(lng, previousLng);
        return { lat, lng: previousLng };
      }),
    );
  }, [polyline, coordinates, centerLng]);

  useLayoutEffect(() => {
    polyline.setStyle(getStrokeStyle(strokeColor, strokeWidth, isDashed));
  }, [polyline, strokeColor, strokeWidth, isDashed]);

  useLayer(polyline);
  return null;
}
