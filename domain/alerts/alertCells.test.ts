import { intersection } from 'es-toolkit';
import fc from 'fast-check';

import { calculateDestination } from '../geo/geodesy';
import { MAX_CELLS_PER_QUERY } from '../geo/geohash';
import { listQueryCells, listStoredCells } from './alertCells';

it('gives an alert and a query a common cell whenever their circles overlap', () => {
  const circles = fc.record({
    lat: fc.integer({ min: -6500, max: 6500 }).map(value => value / 100),
    lon: fc.integer({ min: -18000, max: 18000 }).map(value => value / 100),
    bearingDeg: fc.integer({ min: 0, max: 359 }),
    queryRadiusM: fc.integer({ min: 100, max: 900_000 }),
    alertRadiusM: fc.integer({ min: 1, max: 400_000 }),
  });

  fc.assert(
    fc.property(circles, ({ bearingDeg, queryRadiusM, alertRadiusM, ...center }) => {
      const alertCenter = calculateDestination(
        center,
        0.95 * (queryRadiusM + alertRadiusM),
        bearingDeg,
      );
      const commonCells = intersection(
        listQueryCells(center, queryRadiusM),
        listStoredCells(alertCenter, alertRadiusM),
      );

      expect(commonCells).not.toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('stays within the query limit at the pole', () => {
  expect(listQueryCells({ lat: 89.9, lon: 0 }, 40_000)).toHaveLength(MAX_CELLS_PER_QUERY);
});
