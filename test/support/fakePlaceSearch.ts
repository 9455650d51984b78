import type { Place, PlaceSearch } from '../../src/platform/adapters';

const PLACES: Place[] = [
  {
    name: 'Riverside Park',
    description: 'Maple Grove',
    lat: 44.04959,
    lng: -123.08432,
  },
  {
    name: 'Town Library',
    description: 'Maple Grove',
    lat: 44.05161,
    lng: -123.089,
  },
];

export const fakePlaceSearch: PlaceSearch = {
  attribution: 'Test places',
  searchPlaces: async query =>
    PLACES.filter(({ name }) =>
      name.toLowerCase().includes(query.toLowerCase()),
    ),
};
