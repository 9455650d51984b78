import timeZones from '../assets/timeZones.json';
import { containsPrefixes, splitSearchWords } from '../platform/searchText';
import { formatTimeZoneCity, getTimeZoneNames } from './timeZone';

export interface TimeZoneOption {
  timeZone: string;
  city: string;
  /** "India" or "United States, Pacific Time" */
  region: string;
  country: string;
  /** True for the first zone of its region, such as New York for Eastern Time. */
  isMainZone: boolean;
  searchWords: string[];
}

/** Lists preferredTimeZones, then the main zones of their countries, then the rest by country. */
export function listTimeZoneOptions(
  preferredTimeZones: string[],
): TimeZoneOption[] {
  const options = Object.entries(timeZones.zonesByRegion).flatMap(
    ([region, zones]) =>
      zones.map((timeZone, index) => ({
        timeZone,
        isMainZone: index === 0,
        city: formatTimeZoneCity(timeZone),
        region,
        country: region.split(',')[0],
        searchWords: splitSearchWords(
          `${formatTimeZoneCity(timeZone)} ${region}`,
        ),
      })),
  );
  const preferredOptions = preferredTimeZones.flatMap(preferredTimeZone => {
    const [currentName] = getTimeZoneNames(preferredTimeZone);
    return options.filter(({ timeZone }) => timeZone === currentName);
  });
  const domesticOptions = options.filter(
    ({ country, isMainZone }) =>
      isMainZone &&
      preferredOptions.some(preferred => preferred.country === country),
  );
  return [...new Set([...preferredOptions, ...domesticOptions, ...options])];
}

/** Returns the options in which each word of query starts a word of the city or region. */
export function filterTimeZoneOptions(
  options: readonly TimeZoneOption[],
  query: string,
): TimeZoneOption[] {
  const prefixes = splitSearchWords(query);
  return options.filter(({ searchWords }) =>
    containsPrefixes(searchWords, prefixes),
  );
}
