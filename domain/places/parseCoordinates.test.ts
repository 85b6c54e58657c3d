import fc from 'fast-check';

import { formatCoordinates } from '../format/coordinates';
import { parseCoordinates } from './parseCoordinates';

function matchCoordinates(lat: number, lon: number) {
  return {
    type: 'valid',
    coordinates: { lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) },
  };
}

it.each([
  '37.827, -122.4325',
  '37.827,-122.4325',
  ' (37.827  −122.4325) ',
  '37,827; -122,4325',
  '37.827n 122.4325w',
  "37° 49.62' N, 122° 25.95' W",
  '37°49.62’N 122°25.95’W',
  'N37 49.62 W122 25.95',
  '37-49.62N 122-25.95W',
  '37 49.62, -122 25.95',
  '37°49\'37.2"N 122°25\'57"W',
  '122 25.95 W 37 49.62 N',
])('parses %s', text => {
  expect(parseCoordinates(text)).toEqual(matchCoordinates(37.827, -122.4325));
});

it('keeps the sign of an angle below one degree', () => {
  expect(parseCoordinates('-0 30, -0 15')).toEqual(matchCoordinates(-0.5, -0.25));
});

it.each([
  ['-122.43, 37.82', 'Latitude comes first'],
  ['37.82, -190', 'Longitude'],
  ['37 61 N 122 25 W', 'under 60'],
  ['37.82', 'Type a position like'],
  ['37 N 122 S', 'Type a position like'],
  ['37.5 30 122.5 30', 'Type a position like'],
])('explains why %s is invalid', (text, expectedText) => {
  expect(parseCoordinates(text)).toEqual({
    type: 'invalid',
    message: expect.stringContaining(expectedText),
  });
});

it.each(['Pier 39', 'News', 'Sausalito', ''])('treats "%s" as a name', text => {
  expect(parseCoordinates(text).type).toBe('notCoordinates');
});

it('parses every position that the app formats', () => {
  const createAngles = (limit: number) =>
    fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map(value => value / 1e5);

  fc.assert(
    fc.property(createAngles(90), createAngles(180), (lat, lon) => {
      expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual(matchCoordinates(lat, lon));
    }),
    { seed: 1 },
  );
});
