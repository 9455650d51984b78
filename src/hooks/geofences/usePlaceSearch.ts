import { useEffect, useState } from 'react';
import { useAdapters } from '../../contexts/DependenciesContext';
import type { Place } from '../../platform/adapters';

interface PlaceSearchResult {
  /** While isSearching, the result of the previous query. */
  places: Place[];
  isSearching: boolean;
}

export function usePlaceSearch(query: string): PlaceSearchResult {
  const { placeSearch } = useAdapters();
  const [result, setResult] = useState({ query: '', places: [] as Place[] });

  useEffect(() => {
    if (query === '') {
      return;
    }
    let isCancelled = false;
    placeSearch
      .searchPlaces(query)
      .then(places => !isCancelled && setResult({ query, places }));
    return () => {
      isCancelled = true;
    };
  }, [placeSearch, query]);

  return query === ''
    ? { places: [], isSearching: false }
    : { places: result.places, isSearching: result.query !== query };
}
