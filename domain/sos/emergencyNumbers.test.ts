import { getEmergencyNumber } from './emergencyNumbers';

it.each([
  ['US', '911'],
  ['gb', '999'],
  ['AU', '000'],
  ['NZ', '111'],
  ['FR', '112'],
  ['', '112'],
])('maps country code "%s" to %s', (countryCode, expectedNumber) => {
  expect(getEmergencyNumber(countryCode)).toBe(expectedNumber);
});
