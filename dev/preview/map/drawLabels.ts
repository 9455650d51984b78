import {
  bounds,
  Marker,
  point,
  type Bounds,
  type Map as LeafletMap,
  type Point,
} from 'leaflet';
import type { MapPadding } from '../../../src/platform/map';
import { getFeatures } from './features';
import type { MapPalette } from './palettes';

export const LANDMARK_FONT = '600 11px Inter';
export const STREET_FONT = '500 9.5px Inter';
const LINE_HEIGHT_PX = 14;
const LABEL_GAP_PX = 8;
const MIN_LABELLED_WIDTH_PX = 200;

/** In order of priority. */
const LABELS = [...getFeatures('landmark'), ...getFeatures('streetLabel')].map(
  ({ name, category, rotationDeg = 0, lines }) => ({
    name,
    coordinate: lines[0][0],
    colorName: category ?? ('street' as const),
    font: category ? LANDMARK_FONT : STREET_FONT,
    minZoom: category ? 13 : 14.5,
    // A half turn keeps the text of a steep street upright.
    angleRadians:
      ((rotationDeg < -90 ? rotationDeg + 180 : rotationDeg) * Math.PI) / 180,
  }),
);

function getMarkerBounds(map: LeafletMap): Bounds[] {
  const markerBounds: Bounds[] = [];
  map.eachLayer(layer => {
    if (layer instanceof Marker) {
      const { iconAnchor, iconSize } = layer.getIcon().options;
      const topLeft = map
        .latLngToContainerPoint(layer.getLatLng())
        .subtract(iconAnchor!);
      markerBounds.push(bounds(topLeft, topLeft.add(iconSize!)));
    }
  });
  return markerBounds;
}

function getTextBounds(
  center: Point,
  width: number,
  angleRadians: number,
): Bounds {
  const cosine = Math.abs(Math.cos(angleRadians));
  const sine = Math.abs(Math.sin(angleRadians));
  const halfSize = point(
    width * cosine + LINE_HEIGHT_PX * sine,
    width * sine + LINE_HEIGHT_PX * cosine,
  ).divideBy(2);
  return bounds(center.subtract(halfSize), center.add(halfSize));
}

/** Draws each label that lies wholly inside padding and overlaps no marker or earlier label. */
export function drawLabels(
  context: CanvasRenderingContext2D,
  map: LeafletMap,
  palette: MapPalette,
  padding: MapPadding,
): void {
  const size = map.getSize();
  if (size.x < MIN_LABELLED_WIDTH_PX) {
    return;
  }
  const visibleBounds = bounds(
    [0, padding.top],
    [size.x, size.y - padding.bottom],
  );
  const occupiedBounds = getMarkerBounds(map);
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = 2.5;
  context.strokeStyle = palette.labels.halo;

  for (const {
    name,
    coordinate,
    colorName,
    font,
    minZoom,
    angleRadians,
  } of LABELS) {
    context.font = font;
    const center = map.latLngToContainerPoint(coordinate);
    const textBounds = getTextBounds(
      center,
      context.measureText(name).width + LABEL_GAP_PX,
      angleRadians,
    );
    if (
      map.getZoom() >= minZoom &&
      visibleBounds.contains(textBounds) &&
      !occupiedBounds.some(occupied => occupied.overlaps(textBounds))
    ) {
      occupiedBounds.push(textBounds);
      context.save();
      context.translate(center.x, center.y);
      context.rotate(angleRadians);
      context.fillStyle = palette.labels[colorName];
      context.strokeText(name, 0, 0);
      context.fillText(name, 0, 0);
      context.restore();
    }
  }
}
