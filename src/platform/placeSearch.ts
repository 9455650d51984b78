import type { Place, PlaceSearch } from './adapters';
import { containsPrefixes, splitSearchWords } from './searchText';

const MAX_RESULT_COUNT = 5;

interface PlaceWords {
  nameWords: string[];
  descriptionWords: string[];
}

/** Ordered from the best match to the weakest. */
const MATCHERS: ((place: PlaceWords, queryWords: string[]) => boolean)[] = [
  // "new york", "newyork"
  ({ nameWords }, queryWords) => nameWords.join('') === queryWords.join(''),
  // "new yo"
  ({ nameWords }, queryWords) =>
    nameWords.join(' ').startsWith(queryWords.join(' ')),
  // "york"
  ({ nameWords }, queryWords) => containsPrefixes(nameWords, queryWords),
  // "new york, united states", "united states"
  ({ nameWords, descriptionWords }, queryWords) =>
    containsPrefixes([...nameWords, ...descriptionWords], queryWords),
  // "5th avenue, new york, ny"
  ({ nameWords }, queryWords) =>
    ` ${queryWords.join(' ')} `.includes(` ${nameWords.join(' ')} `),
];

/** Returns a function that lists the best matches of a query. Equal matches keep the order of places. */
export function createPlaceFilter<Item extends Place>(
  places: readonly Item[],
): (query: string) => Item[] {
  const entries = places.map(place => ({
    place,
    nameWords: splitSearchWords(place.name),
    descriptionWords: splitSearchWords(place.description),
  }));
  return query => {
    const queryWords = splitSearchWords(query);
    if (queryWords.length === 0) {
      return [];
    }
    return entries
      .map(entry => ({
        place: entry.place,
        rank: MATCHERS.findIndex(isMatch => isMatch(entry, queryWords)),
      }))
      .filter(({ rank }) => rank >= 0)
      .sort((first, second) => first.rank - second.rank)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ place }) => place);
  };
}

export function createPlaceSearch(places: readonly Place[]): PlaceSearch {
  let filterPlaces: ((query: string) => Place[]) | undefined;
  return {
    attribution: 'Cities from SimpleMaps.com (CC BY 4.0)',
    async searchPlaces(query) {
      // Created at the first search, so that it does not delay the launch.
      filterPlaces ??= createPlaceFilter(places);
      return filterPlaces(query);
    },
  };
}
