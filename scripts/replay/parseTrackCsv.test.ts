import { parseTrackCsv } from './parseTrackCsv';

const EXPECTED_FIX = {
  recordedAt: Date.parse('2026-06-10T18:00:00Z'),
  lat: 41.5,
  lon: -71.25,
  speedMps: null,
  headingDeg: null,
  accuracyM: 5,
};

it('reads the optional columns', () => {
  const text =
    'time,lat,lon,speed_mps,course_deg,accuracy_m\n2026-06-10T18:00:00Z,41.5,-71.25,0,90,12';

  expect(parseTrackCsv(text)).toEqual([
    { ...EXPECTED_FIX, speedMps: 0, headingDeg: 90, accuracyM: 12 },
  ]);
});

it.each([
  ['empty optional cells', 'time,lat,lon,speed_mps,course_deg\n2026-06-10T18:00:00Z,41.5,-71.25,,'],
  ['a byte order mark and CRLF', '\uFEFFtime,lat,lon\r\n2026-06-10T18:00:00Z,41.5,-71.25\r\n'],
  ['semicolons and decimal commas', 'time;lat;lon\n2026-06-10T18:00:00Z;41,5;-71,25'],
  ['a title and empty rows', 'Sunday sail\n\nTime, Lat, Lon\n,,\n2026-06-10T18:00:00Z,41.5,-71.25'],
  ['a time without an offset', 'time,lat,lon\n2026-06-10 18:00:00,41.5,-71.25'],
  ['a time with an offset', 'time,lat,lon\n2026-06-10T11:00:00-07:00,41.5,-71.25'],
])('reads a file with %s', (_description, text) => {
  expect(parseTrackCsv(text)).toEqual([EXPECTED_FIX]);
});

it.each([
  ['', 'header columns time, lat, lon'],
  ['time,lat\n', 'no column named lon'],
  ['time,lat,lon\n06/10/2026 18:00,41,-71', 'Line 2: time must be ISO 8601'],
  ['time,lat,lon\n2026-06-10T18:00:00Z,,-71', 'Line 2: lat must be a number'],
  ['time,lat,lon\n2026-06-10T18:00:00Z,-122,37', 'Line 2: lat must be between -90 and 90'],
])('rejects %j with "%s"', (text, expectedMessage) => {
  expect(() => parseTrackCsv(text)).toThrow(expectedMessage);
});
