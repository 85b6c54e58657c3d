import { NOW } from '../../tests/support/builders';
import { calculateDestination } from '../geo/geodesy';
import { MINUTE_MS } from '../time';
import { METERS_PER_MILE } from '../units';
import { formatPositionAndAge } from './alertText';

const OWN_COORDINATES = { lat: 41, lon: -71 };
const REPORTED_AT = NOW - 25 * MINUTE_MS;

it.each([
  { distanceM: 0.8 * METERS_PER_MILE, expected: '0.8 mi NE · 25 min ago' },
  { distanceM: 5, expected: 'At your position · 25 min ago' },
])('formats a target $distanceM m away as $expected', ({ distanceM, expected }) => {
  const target = calculateDestination(OWN_COORDINATES, distanceM, 45);

  expect(formatPositionAndAge(OWN_COORDINATES, target, REPORTED_AT, NOW)).toBe(expected);
});

it('formats only the age when ownCoordinates is null', () => {
  expect(formatPositionAndAge(null, OWN_COORDINATES, REPORTED_AT, NOW)).toBe('25 min ago');
});
