import { buildFix, buildPosition, NOW } from '../../tests/support/builders';
import { calculateDestination } from '../geo/geodesy';
import { MINUTE_MS } from '../time';
import { METERS_PER_MILE } from '../units';
import { isNearby, isPositionStale, listNearbyCells } from './nearby';

const CENTER = buildFix();

describe('isNearby', () => {
  it.each([
    [5, true],
    [5.1, false],
  ])('at %d miles is %s', (distanceMiles, expected) => {
    const position = buildPosition(
      calculateDestination(CENTER, distanceMiles * METERS_PER_MILE, 70),
    );

    expect(isNearby(position, CENTER, NOW)).toBe(expected);
  });

  it.each([
    [10 * MINUTE_MS, true],
    [10 * MINUTE_MS + 1, false],
  ])('at an age of %d ms is %s', (ageMs, expected) => {
    expect(isNearby(buildPosition(), CENTER, NOW + ageMs)).toBe(expected);
  });

  it.each(['crew', 'hidden'] as const)('excludes visibility %s', visibility => {
    expect(isNearby(buildPosition({ visibility }), CENTER, NOW)).toBe(false);
  });
});

describe('isPositionStale', () => {
  it.each([
    [5 * MINUTE_MS, false],
    [5 * MINUTE_MS + 1, true],
  ])('at an age of %d ms is %s', (ageMs, expected) => {
    expect(isPositionStale(buildPosition(), NOW + ageMs)).toBe(expected);
  });
});

describe('listNearbyCells', () => {
  it.each([179.99, -179.99])('covers a boat across the antimeridian from longitude %d', lon => {
    const { geohashCell } = buildPosition({ lat: -17, lon: -lon });

    expect(listNearbyCells({ lat: -17, lon })).toContain(geohashCell);
  });

  it.each([0, 60, 82, 90])('returns at most 100 cells at latitude %d', lat => {
    expect(listNearbyCells({ lat, lon: 15 }).length).toBeLessThanOrEqual(100);
  });
});
