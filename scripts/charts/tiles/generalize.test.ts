import fc from 'fast-check';

import { offsetRegion, subtractRegion, uniteRegions } from '../geometry';
import { simplifyOutward } from './generalize';

/** Covers the rounding of vertices to integers. */
const ROUNDING_ERROR = 2;

const pointArbitrary = fc.record({ x: fc.nat(400), y: fc.nat(400) });

it('returns a region that contains the original', () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 3, maxLength: 20 }), ring => {
      const region = uniteRegions([ring]);

      const simplifiedRegion = simplifyOutward(region, 12);

      expect(subtractRegion(region, offsetRegion(simplifiedRegion, ROUNDING_ERROR))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('removes a vertex that is within the tolerance of a straight edge', () => {
  const ring = [
    { x: 0, y: 0 },
    { x: 500, y: -5 },
    { x: 1000, y: 0 },
    { x: 1000, y: 1000 },
    { x: 0, y: 1000 },
  ];

  expect(simplifyOutward([ring], 12)[0]).toHaveLength(4);
});
