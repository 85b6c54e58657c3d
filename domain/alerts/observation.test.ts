import { BAY, buildObservation } from '../../tests/support/alertBuilders';
import { NOW } from '../../tests/support/builders';
import { joinMeasurement } from '../format/measurements';
import { HOUR_MS } from '../time';
import {
  findNearestConditions,
  formatTemperature,
  formatWaveHeight,
  formatWind,
} from './observation';

it('takes each quantity from the nearest station that measures it', () => {
  const pier = buildObservation({ stationId: 'PIER' });
  const buoy = buildObservation({ stationId: 'BUOY', lat: BAY.lat + 0.1, waveHeightM: 1.5 });

  expect(findNearestConditions([buoy, pier], BAY, NOW)).toEqual({
    wind: pier,
    waves: buoy,
    water: null,
  });
});

it.each([
  ['more than 3 hours old', { observedAt: NOW - 3 * HOUR_MS - 1 }],
  ['more than 25 miles away', { lat: BAY.lat + 0.37 }],
])('ignores an observation that is %s', (_condition, overrides) => {
  expect(findNearestConditions([buildObservation(overrides)], BAY, NOW).wind).toBeNull();
});

it.each([
  ['14 mph W', formatWind(6.3, 270)],
  ['0 mph', formatWind(0, 0)],
  ['—', formatWind(null)],
  ['4.9 ft', formatWaveHeight(1.5)],
  ['56 °F', formatTemperature(13.3)],
])('formats %s', (expected, measurement) => {
  expect(joinMeasurement(measurement)).toBe(expected);
});
