import { buildPlace } from '../../tests/support/placeBuilders';
import { createGazetteer } from './gazetteer';
import { createPlaceSearch } from './placeSearch';

const SAN_FRANCISCO = { lat: 37.8, lon: -122.42 };
const BOSTON = { lat: 42.36, lon: -71.05 };
const NAMES = [
  'Sausalito Yacht Harbor',
  'Sausalito',
  'Año Nuevo Island',
  'Fisherman’s Wharf',
  'Carmel-by-the-Sea',
  'Saint Francis Yacht Club',
  'St. Helena',
  'Point Bonita',
  'Pt Blunt',
  'Port Costa',
  'Marin',
  'Marina',
];
const searchPlaces = createPlaceSearch(
  createGazetteer([
    ...NAMES.map(name => buildPlace(name)),
    buildPlace('Berkeley Yacht Harbor', { kind: 'marina' }),
    buildPlace('Portland', { lat: 45.52, lon: -122.68, region: 'Oregon', regionCode: 'OR' }),
    buildPlace('Portland', { lat: 43.66, lon: -70.26, region: 'Maine', regionCode: 'ME' }),
  ]),
);

it.each([
  ['case', '  SAUSALITO ', 'Sausalito'],
  ['a missing accent', 'ano nuevo', 'Año Nuevo Island'],
  ['a missing apostrophe', 'fishermans wharf', 'Fisherman’s Wharf'],
  ['missing hyphens', 'carmel by the sea', 'Carmel-by-the-Sea'],
  ['unfinished words', 'saus yac', 'Sausalito Yacht Harbor'],
  ['a missing letter', 'sausalto', 'Sausalito'],
  ['a wrong first letter', 'zausalito', 'Sausalito'],
  ['swapped letters', 'suasalito', 'Sausalito'],
  ['another word order', 'bonita point', 'Point Bonita'],
  ['the kind in place of the name', 'berkeley marina', 'Berkeley Yacht Harbor'],
  ['St for Saint', 'St. Francis', 'Saint Francis Yacht Club'],
  ['Saint for St', 'saint helena', 'St. Helena'],
  ['Pt for Point', 'pt bonita', 'Point Bonita'],
  ['Pt for Port', 'pt costa', 'Port Costa'],
  ['Point for Pt', 'point blunt', 'Pt Blunt'],
])('tolerates %s', (_description, query, expectedName) => {
  expect(searchPlaces({ query, near: null })[0].name).toBe(expectedName);
});

it.each([
  ['Oregon', SAN_FRANCISCO],
  ['Maine', BOSTON],
])('ranks the nearer Portland, in %s, first', (expectedRegion, near) => {
  expect(searchPlaces({ query: 'portland', near })[0].region).toBe(expectedRegion);
});

it.each(['Portland, Maine', 'portland me'])('filters "%s" by its region', query => {
  expect(searchPlaces({ query, near: SAN_FRANCISCO })).toMatchObject([{ region: 'Maine' }]);
});

it('ranks an exact name above one that needs a correction', () => {
  expect(searchPlaces({ query: 'marina', near: SAN_FRANCISCO })).toMatchObject([
    { name: 'Marina' },
    { name: 'Marin' },
  ]);
});

it.each(['atlantis', '?!', 'constructor'])('finds nothing for "%s"', query => {
  expect(searchPlaces({ query, near: SAN_FRANCISCO })).toEqual([]);
});
