import { buildPlace } from '../../tests/support/placeBuilders';
import { mergePlaces } from './mergePlaces';

const TOWNS = [buildPlace('Sausalito'), buildPlace('Tiburon', { lat: 37.874, lon: -122.457 })];
const AYALA_COVE = { lat: 37.868, lon: -122.436 };

it('returns the towns alone when there is no chart', () => {
  expect(mergePlaces([], TOWNS)).toEqual(TOWNS);
});

it('locates a chart place by its nearest town', () => {
  const [place] = mergePlaces([{ name: 'Ayala Cove', kind: 'cove', ...AYALA_COVE }], TOWNS);

  expect(place.region).toBe('Near Tiburon, California');
});

it('drops the charted copy of a town', () => {
  expect(mergePlaces([{ name: 'TIBURON', kind: 'town', ...AYALA_COVE }], TOWNS)).toEqual(TOWNS);
});

it('keeps a distant town of the same name', () => {
  expect(mergePlaces([{ name: 'Tiburon', kind: 'town', lat: 33, lon: -118 }], TOWNS)).toHaveLength(
    3,
  );
});
