import rowsByCountry from '../assets/places.json';
import type { Place } from './adapters';

/** region is set when the country has another city of that name. */
type CityRow = [
  name: string,
  lat: number,
  lng: number,
  populationIn100k: number,
  region?: string,
];

/** From the SimpleMaps World Cities Database (CC BY 4.0), by scripts/generatePlaces.ts. Largest first. */
export const CITIES: Place[] = Object.entries(rowsByCountry)
  .flatMap(([country, rows]) =>
    (rows as CityRow[]).map(([name, lat, lng, populationIn100k, region]) => ({
      name,
      description: region ? `${region}, ${country}` : country,
      lat,
      lng,
      populationIn100k,
    })),
  )
  .sort((first, second) => second.populationIn100k - first.populationIn100k);
