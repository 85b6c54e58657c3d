import fc from 'fast-check';

import { METERS_PER_NAUTICAL_MILE } from '../units';
import {
  calculateBearingDeg,
  calculateDestination,
  calculateDistanceM,
  wrapLongitude,
} from './geodesy';
import { encodeGeohash, listCoveringCells } from './geohash';

fc.configureGlobal({ seed: 20260610, numRuns: 300 });

function generateNumber(min: number, max: number) {
  return fc.integer({ min: min * 1e4, max: max * 1e4 }).map(value => value / 1e4);
}

const coordinates = fc.record({ lat: generateNumber(-80, 80), lon: generateNumber(-180, 180) });
const bearing = generateNumber(0, 359);

describe('calculateDistanceM', () => {
  it('takes the short way across the antimeridian', () => {
    const distanceM = calculateDistanceM({ lat: -17, lon: 179.99 }, { lat: -17, lon: -179.99 });

    expect(distanceM / METERS_PER_NAUTICAL_MILE).toBeCloseTo(1.148, 3);
  });

  it('is symmetric', () => {
    fc.assert(
      fc.property(coordinates, coordinates, (from, to) => {
        expect(calculateDistanceM(from, to)).toBeCloseTo(calculateDistanceM(to, from), 2);
      }),
    );
  });

  it('satisfies the triangle inequality', () => {
    fc.assert(
      fc.property(coordinates, coordinates, coordinates, (from, via, to) => {
        const detourM = calculateDistanceM(from, via) + calculateDistanceM(via, to);
        expect(calculateDistanceM(from, to)).toBeLessThanOrEqual(detourM + 0.01);
      }),
    );
  });
});

describe('calculateDestination', () => {
  const distance = generateNumber(10, 100_000);

  it('ends at the given distance', () => {
    fc.assert(
      fc.property(coordinates, distance, bearing, (from, distanceM, bearingDeg) => {
        const destination = calculateDestination(from, distanceM, bearingDeg);
        expect(calculateDistanceM(from, destination)).toBeCloseTo(distanceM, 1);
      }),
    );
  });

  it('ends on the given bearing', () => {
    fc.assert(
      fc.property(coordinates, distance, bearing, (from, distanceM, bearingDeg) => {
        const destination = calculateDestination(from, distanceM, bearingDeg);
        expect(wrapLongitude(calculateBearingDeg(from, destination) - bearingDeg)).toBeCloseTo(
          0,
          3,
        );
      }),
    );
  });
});

describe('listCoveringCells', () => {
  it('includes the cell of every point in the circle', () => {
    fc.assert(
      fc.property(
        coordinates,
        generateNumber(0, 8050),
        bearing,
        (center, distanceM, bearingDeg) => {
          const point = calculateDestination(center, distanceM, bearingDeg);
          expect(listCoveringCells(center, 8050)).toContain(encodeGeohash(point, 5));
        },
      ),
    );
  });

  it('includes cells beyond the antimeridian', () => {
    expect(listCoveringCells({ lat: -17, lon: 179.99 }, 8050)).toContain(
      encodeGeohash({ lat: -17, lon: -179.99 }, 5),
    );
  });
});
