import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { formatCoordinates, formatLatitude } from './coordinates';
import { formatBearing, formatDistance, joinMeasurement } from './measurements';
import { formatList, getInitials, preventLineBreaks } from './text';
import { formatAge, formatDuration } from './time';

it('formats coordinates in degrees and decimal minutes', () => {
  expect(formatCoordinates({ lat: 37.827, lon: -122.4325 })).toBe("37° 49.62' N, 122° 25.95' W");
});

it('carries rounded minutes into the next degree', () => {
  expect(formatLatitude(-37.99999)).toBe("38° 00.00' S");
});

it.each([
  [48, '048° NE'],
  [359.7, '000° N'],
  [null, '—'],
])('formats bearing %p as %s', (bearingDeg, expectedText) => {
  expect(joinMeasurement(formatBearing(bearingDeg))).toBe(expectedText);
});

it.each([
  [30, '98 ft'],
  [4023, '2.5 mi'],
  [400_000, '249 mi'],
])('formats %d m as %s', (distanceM, expectedText) => {
  expect(joinMeasurement(formatDistance(distanceM))).toBe(expectedText);
});

it.each([
  [59_999, '59 s'],
  [7 * MINUTE_MS, '7 min'],
  [2 * HOUR_MS, '2 h'],
  [134 * MINUTE_MS, '2 h 14 min'],
  [3 * DAY_MS, '3 days'],
])('formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it('never formats a negative age', () => {
  expect(formatAge(5000, 0)).toBe('just now');
});

it.each([
  ['maya de la Reyes', 'MR'],
  ['Sam', 'S'],
  ['𠮷田 太郎', '𠮷太'],
])('takes the initials of %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});

it('joins the last item of a list with "and"', () => {
  expect(formatList(['Dana', 'Lee', 'Maya'])).toBe('Dana, Lee and Maya');
});

it('replaces every space with a no-break space', () => {
  expect(preventLineBreaks('9 min ago')).toBe('9\u00A0min\u00A0ago');
});
