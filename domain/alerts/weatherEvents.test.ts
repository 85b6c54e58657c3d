import { classifyWeatherEvent } from './weatherEvents';

it.each([
  ['Special Marine Warning', 'severe'],
  ['Gale Warning', 'severe'],
  ['Storm Warning', 'severe'],
  ['Hurricane Force Wind Warning', 'severe'],
  ['Heavy Freezing Spray Warning', 'severe'],
  ['Severe Thunderstorm Warning', 'severe'],
  ['Tornado Warning', 'severe'],
  ['Small Craft Advisory', 'warning'],
  ['Lake Wind Advisory', 'warning'],
  ['Dense Fog Advisory', 'warning'],
  ['Tornado Watch', 'warning'],
  ['Unlisted Warning', 'warning'],
  ['Gale Watch', 'info'],
  ['Marine Weather Statement', 'info'],
  ['Red Flag Warning', null],
  ['Winter Storm Warning', null],
])('classifies a %s as %s', (eventName, expected) => {
  expect(classifyWeatherEvent(eventName)).toBe(expected);
});
