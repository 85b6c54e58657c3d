import { OBSERVATIONS_HEADER } from '../../../dev/feeds/feedFormats';
import { parseObservations } from './parseObservations';

const VALID_ROW = 'TEST1  37.8 -122.4 2026 06 10 17 50 270  6.3 MM 1.5 MM MM 13.3';

function parseRows(rows: string[]) {
  return parseObservations([OBSERVATIONS_HEADER, ...rows].join('\r\n'));
}

it('reads the time as UTC', () => {
  expect(parseRows([VALID_ROW])[0].observedAt).toBe(Date.parse('2026-06-10T17:50Z'));
});

it('reads MM as a missing value', () => {
  expect(parseRows([VALID_ROW])).toMatchObject([{ windSpeedMps: 6.3, gustSpeedMps: null }]);
});

it.each([
  ['truncated', 'TEST2 37.8 -122.4 2026 06'],
  ['out of range', VALID_ROW.replace('37.8', '97.8')],
  ['not numeric', VALID_ROW.replace('6.3', 'calm')],
])('skips a row that is %s', (_fault, row) => {
  expect(parseRows([row, VALID_ROW])).toHaveLength(1);
});

it('names the missing columns of a body in another format', () => {
  expect(() => parseObservations('<html>Maintenance</html>')).toThrow('lacks the columns STN, LAT');
});
