import { offsetNorth } from '@pipit/domain/geo';
import type { Coordinate } from '@pipit/domain/types/common';
import { CRS, type Map as LeafletMap, type Point } from 'leaflet';
import type { AreaKind, RoadKind } from '../../town/basemap';
import { TOWN } from '../../town/coordinates';
import { getFeatures } from './features';
import type { MapPalette } from './palettes';

const ORIGIN = TOWN.home;
const GRID_CELL_PX = 48;
const CASING_WIDTH_PX = 0.8;
const MAX_CASING_WIDTH_M = 4;

function projectAtZoomZero(coordinate: Coordinate): Point {
  return CRS.EPSG3857.latLngToPoint(coordinate, 0);
}

const ORIGIN_POINT = projectAtZoomZero(ORIGIN);
const PIXELS_PER_METER_AT_ZOOM_ZERO = ORIGIN_POINT.distanceTo(
  projectAtZoomZero(offsetNorth(ORIGIN, 1)),
);

/** Returns a path whose unit is the meter, relative to ORIGIN. */
function buildPath(lines: Coordinate[][]): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    const [start, ...points] = line.map(coordinate =>
      projectAtZoomZero(coordinate)
        .subtract(ORIGIN_POINT)
        .divideBy(PIXELS_PER_METER_AT_ZOOM_ZERO),
    );
    path.moveTo(start.x, start.y);
    points.forEach(({ x, y }) => path.lineTo(x, y));
  }
  return path;
}

function getRoadLines(kind: RoadKind): Coordinate[][] {
  return getFeatures(kind).flatMap(({ lines }) => lines);
}

/** The town is a rotated rectangle, so its extreme vertices are its corners. */
function buildTownOutline(): Path2D {
  const vertices = [
    ...getRoadLines('street'),
    ...getRoadLines('avenue'),
  ].flat();
  const byLat = vertices.toSorted((first, second) => first.lat - second.lat);
  const byLng = vertices.toSorted((first, second) => first.lng - second.lng);
  return buildPath([[byLat[0], byLng[0], byLat.at(-1)!, byLng.at(-1)!]]);
}

const AREA_KINDS: AreaKind[] = [
  'park',
  'school',
  'commercial',
  'water',
  'building',
];
const AREAS = AREA_KINDS.flatMap(kind =>
  getFeatures(kind).map(({ lines }) => ({ kind, path: buildPath(lines) })),
);
const ROADS = [
  { kind: 'street', widthM: 12, path: buildPath(getRoadLines('street')) },
  { kind: 'avenue', widthM: 24, path: buildPath(getRoadLines('avenue')) },
] as const;
const TOWN_OUTLINE = buildTownOutline();

function drawGrid(
  context: CanvasRenderingContext2D,
  map: LeafletMap,
  palette: MapPalette,
): void {
  const size = map.getSize();
  const topLeft = map.getPixelBounds().getTopLeft();
  const cellPx = GRID_CELL_PX * 2 ** (map.getZoom() % 1);
  context.fillStyle = palette.land;
  context.fillRect(0, 0, size.x, size.y);
  context.fillStyle = palette.grid;
  for (let x = -topLeft.x % cellPx; x < size.x; x += cellPx) {
    context.fillRect(Math.round(x), 0, 1, size.y);
  }
  for (let y = -topLeft.y % cellPx; y < size.y; y += cellPx) {
    context.fillRect(0, Math.round(y), size.x, 1);
  }
}

/** Draws the town's areas and roads, and a grid everywhere else. */
export function drawTerrain(
  context: CanvasRenderingContext2D,
  map: LeafletMap,
  palette: MapPalette,
): void {
  drawGrid(context, map, palette);

  const origin = map.latLngToContainerPoint(ORIGIN);
  const pixelsPerMeter = PIXELS_PER_METER_AT_ZOOM_ZERO * 2 ** map.getZoom();
  context.translate(origin.x, origin.y);
  context.scale(pixelsPerMeter, pixelsPerMeter);

  context.fillStyle = palette.land;
  context.fill(TOWN_OUTLINE);
  for (const { kind, path } of AREAS) {
    context.fillStyle = palette[kind];
    context.fill(path);
  }

  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.strokeStyle = palette.casing;
  const casingWidthM = Math.min(
    CASING_WIDTH_PX / pixelsPerMeter,
    MAX_CASING_WIDTH_M,
  );
  for (const { widthM, path } of ROADS) {
    context.lineWidth = widthM + 2 * casingWidthM;
    context.stroke(path);
  }
  for (const { kind, widthM, path } of ROADS) {
    context.strokeStyle = palette[kind];
    context.lineWidth = widthM;
    context.stroke(path);
  }
}
