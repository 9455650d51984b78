import { parseBasemap, type BasemapFeature } from '../../town/basemap';
import basemapGeoJson from '../../town/basemap.geojson?raw';

const FEATURES = parseBasemap(basemapGeoJson);

export function getFeatures(kind: BasemapFeature['kind']): BasemapFeature[] {
  return FEATURES.filter(feature => feature.kind === kind);
}
