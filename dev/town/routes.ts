import { getDistanceM } from '@pipit/domain/geo';
import type { Coordinate } from '@pipit/domain/types/common';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseBasemap } from './basemap';

/** The route features join into one loop: home, school, library, park, home. */
const LOOP = parseBasemap(
  readFileSync(path.join(__dirname, 'basemap.geojson'), 'utf8'),
)
  .filter(({ kind }) => kind === 'route')
  .flatMap(({ lines }) => lines[0].slice(0, -1));

function findNearestLoopIndex(coordinate: Coordinate): number {
  const distancesM = LOOP.map(vertex => getDistanceM(vertex, coordinate));
  return distancesM.indexOf(Math.min(...distancesM));
}

/** Returns the vertices from startIndex to endIndex inclusive, wrapping around. */
function sliceLoop(startIndex: number, endIndex: number): Coordinate[] {
  return startIndex <= endIndex
    ? LOOP.slice(startIndex, endIndex + 1)
    : [...LOOP.slice(startIndex), ...LOOP.slice(0, endIndex + 1)];
}

export function getRouteLengthM(route: Coordinate[]): number {
  return route
    .slice(1)
    .reduce(
      (sum, vertex, index) => sum + getDistanceM(route[index], vertex),
      0,
    );
}

/** Returns the route that takes the shorter direction around the loop. */
export function planRoute(from: Coordinate, to: Coordinate): Coordinate[] {
  const fromIndex = findNearestLoopIndex(from);
  const toIndex = findNearestLoopIndex(to);
  const forward = [from, ...sliceLoop(fromIndex, toIndex), to];
  const backward = [from, ...sliceLoop(toIndex, fromIndex).reverse(), to];
  return getRouteLengthM(forward) <= getRouteLengthM(backward)
    ? forward
    : backward;
}

/** Returns the rest of route after distanceM. Its first vertex is the position reached. */
export function advanceAlongRoute(
  route: Coordinate[],
  distanceM: number,
): Coordinate[] {
  const [start, ...remainingRoute] = route;
  if (remainingRoute.length === 0) {
    return route;
  }
  const [end] = remainingRoute;
  const segmentLengthM = getDistanceM(start, end);
  if (distanceM >= segmentLengthM) {
    return advanceAlongRoute(remainingRoute, distanceM - segmentLengthM);
  }
  const fraction = distanceM / segmentLengthM;
  const position = {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
  return [position, ...remainingRoute];
}
