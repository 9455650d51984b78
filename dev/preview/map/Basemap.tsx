import type { Map as LeafletMap } from 'leaflet';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import type { MapPadding } from '../../../src/platform/map';
import { drawLabels, LANDMARK_FONT, STREET_FONT } from './drawLabels';
import { drawTerrain } from './drawTerrain';
import { MARKER_CHANGE_EVENT, useMap } from './mapContext';
import type { MapPalette } from './palettes';

const TERRAIN_EVENTS = 'move resize';
const LABEL_EVENTS = `${TERRAIN_EVENTS} layeradd layerremove fontload ${MARKER_CHANGE_EVENT}`;

/** Draws on a cleared canvas now and after each of eventNames. Returns the unsubscribe function. */
function drawOnEvents(
  map: LeafletMap,
  eventNames: string,
  canvas: HTMLCanvasElement,
  drawContent: (context: CanvasRenderingContext2D) => void,
): () => void {
  function redrawCanvas(): void {
    const { devicePixelRatio } = window;
    canvas.width = map.getSize().x * devicePixelRatio;
    canvas.height = map.getSize().y * devicePixelRatio;
    const context = canvas.getContext('2d')!;
    context.scale(devicePixelRatio, devicePixelRatio);
    drawContent(context);
  }
  redrawCanvas();
  map.on(eventNames, redrawCanvas);
  return () => map.off(eventNames, redrawCanvas);
}

interface BasemapProps {
  palette: MapPalette;
  padding: MapPadding;
}

/** Labels have their own canvas, so that a moving marker does not redraw the terrain. */
export function Basemap({ palette, padding }: BasemapProps): ReactElement {
  const map = useMap();
  const terrainRef = useRef<HTMLCanvasElement>(null);
  const labelsRef = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(
    () =>
      drawOnEvents(map, TERRAIN_EVENTS, terrainRef.current!, context =>
        drawTerrain(context, map, palette),
      ),
    [map, palette],
  );
  useLayoutEffect(
    () =>
      drawOnEvents(map, LABEL_EVENTS, labelsRef.current!, context =>
        drawLabels(context, map, palette, padding),
      ),
    [map, palette, padding],
  );
  useLayoutEffect(() => {
    Promise.all(
      [LANDMARK_FONT, STREET_FONT].map(font => document.fonts.load(font)),
    ).then(() => map.fire('fontload'));
  }, [map]);

  return (
    <>
      <canvas ref={terrainRef} />
      <canvas ref={labelsRef} />
    </>
  );
}
