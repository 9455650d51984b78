import timeZones from '../assets/timeZones.json';
import { splitSearchWords } from '../platform/searchText';
import { formatTimeZoneCity, getTimeZoneNames } from './timeZone';

export interface TimeZoneOption {
  timeZone: string;
  city: string;
  /** "India" or "United States, Pacific Time" */
  region: string;
  country: string;
  searchWords: string[];
}

/** Lists preferredTimeZones, then the other zones of their countries, then the rest by country code. */
export function listTimeZoneOptions(
  preferredTimeZones: string[],
): TimeZoneOption[] {
  const options = Object.entries(timeZones.zonesByRegion).flatMap(
    ([region, zones]) =>
      zones.map(timeZone => ({
        timeZone,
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
  const domesticOptions = options.filter(({ country }) =>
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
    prefixes.every(prefix => searchWords.some(word => word.startsWith(prefix))),
  );
}
