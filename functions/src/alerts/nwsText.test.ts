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
  ['the hazard section', 'A squall is near.\n\nHazard: Waterspouts.', 'SQUALL', 'Waterspouts.'],
  ['the headline', 'Today: Calm.', 'FOG TODAY... ...GALE TONIGHT', 'Fog today. Gale tonight'],
  ['the text', 'Fog is forming.\n\nSlow down.', undefined, 'Fog is forming. Slow down.'],
])('summarizeDescription returns %s', (_part, description, headline, expected) => {
  expect(summarizeDescription(description, headline)).toBe(expected);
});
