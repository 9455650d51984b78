import { CITIES } from '../../src/platform/cities';
import {
  createPlaceFilter,
  createPlaceSearch,
} from '../../src/platform/placeSearch';

const citySearch = createPlaceSearch(CITIES);

async function searchCities(query: string) {
  const cities = await citySearch.searchPlaces(query);
  return cities.map(({ name, description }) => `${name}, ${description}`);
}

function filterNames(names: string[], query: string) {
  const places = names.map(name => ({ name, description: '', lat: 0, lng: 0 }));
  return createPlaceFilter(places)(query).map(({ name }) => name);
}

describe('city search', () => {
  it.each([
    ['sao paulo', 'São Paulo, Brazil'],
    ['  SÃO   PAULO ', 'São Paulo, Brazil'],
    ['lodz', 'Łódź, Poland'],
    ['diyarbakir', 'Diyarbakır, Turkey'],
    ['İSTANBUL', 'Istanbul, Turkey'],
    ["xi'an", 'Xi’an, China'],
    ['st louis', 'St. Louis, United States'],
    ['saint louis', 'St. Louis, United States'],
    ['port au prince', 'Port-au-Prince, Haiti'],
    ['newyork', 'New York, United States'],
    ['lon', 'London, United Kingdom'],
    ['valencia, spain', 'Valencia, Spain'],
    ['portland oregon', 'Portland, Oregon, United States'],
    ['London, UK', 'London, United Kingdom'],
    ['12 Pine Road, Seattle, WA', 'Seattle, United States'],
    ['norway', 'Oslo, Norway'],
  ])('ranks the result for %j first: %s', async (query, expected) => {
    expect((await searchCities(query))[0]).toBe(expected);
  });

  it('lists cities of the same name by population', async () => {
    expect(await searchCities('hyderabad')).toEqual([
      'Hyderābād, India',
      'Hyderabad City, Pakistan',
    ]);
  });

  it.each(['', ' ,. ', '.*', 'zzzz'])('finds nothing for %j', async query => {
    expect(await searchCities(query)).toEqual([]);
  });

  it('returns at most 5 results', async () => {
    expect(await searchCities('s')).toHaveLength(5);
  });
});

describe('the bundled cities', () => {
  it('are 1,000 with distinct labels', () => {
    expect(
      new Set(CITIES.map(({ name, description }) => name + description)).size,
    ).toBe(1000);
  });

  it('include only 40 from the country with the most large cities', () => {
    expect(
      CITIES.filter(({ description }) => description.endsWith('China')),
    ).toHaveLength(40);
  });
});

describe('createPlaceFilter', () => {
  it.each([
    ['tromso', 'Tromsø'],
    ['giessen', 'Gießen'],
    ['grandmas', 'Grandma’s house'],
    ['学校', '学校'],
    ['шко', 'Школа'],
  ])('matches %j to %s', (query, name) => {
    expect(filterNames(['Park', name], query)).toEqual([name]);
  });

  it('ranks an exact name, then a prefix, then a later word', () => {
    expect(filterNames(['Riverside Park', 'Parking', 'Park'], 'park')).toEqual([
      'Park',
      'Parking',
      'Riverside Park',
    ]);
  });
});
