import type { Coordinate } from '@pipit/domain/types/common';
import type { FeatureCollection, Geometry, Position } from 'geojson';

export type AreaKind = 'park' | 'water' | 'school' | 'commercial' | 'building';
export type RoadKind = 'street' | 'avenue';
type LandmarkCategory = 'school' | 'park' | 'civic';

interface FeatureProperties {
  kind: AreaKind | RoadKind | 'route' | 'landmark' | 'streetLabel';
  name?: string;
  category?: LandmarkCategory;
  rotationDeg?: number;
}

export interface BasemapFeature extends FeatureProperties {
  name: string;
  /** The rings of a polygon, the parts of a line, or one line that holds a point. */
  lines: Coordinate[][];
}

function getLines(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    default:
      throw new Error(`Unsupported geometry type ${geometry.type}`);
  }
}

/** Parses the content of basemap.geojson, which describes a fictional town. */
export function parseBasemap(geoJson: string): BasemapFeature[] {
  const collection: FeatureCollection<Geometry, FeatureProperties> =
    JSON.parse(geoJson);
  return collection.features.map(({ properties, geometry }) => ({
    name: '',
    ...properties,
    lines: getLines(geometry).map(line =>
      line.map(([lng, lat]) => ({ lat, lng })),
    ),
  }));
}
