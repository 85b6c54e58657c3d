import { buildTrip } from '../../tests/support/tripBuilders';
import { joinMeasurement } from '../format/measurements';
import { composeTripTitle, formatTripDuration, formatTripPeriod, getTripTitle } from './tripText';

const MORNING = new Date(2026, 5, 10, 7, 54).getTime();

it.each([
  ['China Camp', 'Oyster Point', 'China Camp to Oyster Point'],
  ['Ayala Cove', 'Ayala Cove', 'Around Ayala Cove'],
  ['Ayala Cove', null, 'From Ayala Cove'],
  [null, 'Ayala Cove', 'To Ayala Cove'],
  [null, null, null],
])('titles a trip from %s to %s as %s', (startName, endName, expected) => {
  expect(composeTripTitle(startName, endName)).toBe(expected);
});

it('names an untitled trip after its time of day', () => {
  expect(getTripTitle(buildTrip({ startedAt: MORNING }))).toBe('Morning trip');
});

it.each([
  [-500, '0 s'],
  [59_999, '59 s'],
  [3_599_999, '59 min'],
  [22_080_000, '6:08 h'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(joinMeasurement(formatTripDuration(durationMs))).toBe(expected);
});

it('names the end date of an overnight trip', () => {
  const trip = buildTrip({ startedAt: MORNING, endedAt: new Date(2026, 5, 11, 14, 2).getTime() });

  expect(formatTripPeriod(trip, MORNING)).toBe('Wed, Jun 10 · 7:54 AM to Jun 11, 2:02 PM');
});
