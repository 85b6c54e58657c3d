import { formatNwsText, summarizeDescription } from './nwsText';

it.each([
  ['joins wrapped lines', 'West winds\n25 kt.', 'West winds 25 kt.'],
  ['removes the product code', 'SMWABC\n\nA squall.', 'A squall.'],
  ['rewrites section labels', '* WHAT...Fog.\n\nIMPACT...None.', 'What: Fog.\n\nImpact: None.'],
  [
    'separates forecast periods',
    '.TODAY...Fog.\n.TONIGHT...Rain.',
    'Today: Fog.\n\nTonight: Rain.',
  ],
])('formatNwsText %s', (_behaviour, text, expected) => {
  expect(formatNwsText(text)).toBe(expected);
});

it.each([
  ['the hazard section', 'A squall is near.\n\nHazard: Waterspouts.', 'Waterspouts.'],
  ['the first forecast period', 'Forecast.\n\nToday: Fog.\n\nTonight: Rain.', 'Today: Fog.'],
  ['text without sections', 'Fog is forming.\n\nSlow down.', 'Fog is forming. Slow down.'],
])('summarizeDescription returns %s', (_part, description, expected) => {
  expect(summarizeDescription(description)).toBe(expected);
});
