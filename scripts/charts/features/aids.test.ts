import { buildFeature } from '../../../tests/support/chartFixtures';
import { extractAids } from './aids';
import { describeLight } from './lights';

it('combines the parts at one position into one aid', () => {
  const aids = extractAids([
    buildFeature('BCNLAT', { OBJNAM: 'Gull Channel Light 4' }),
    buildFeature('DAYMAR', { TOPSHP: 24, COLOUR: ['3'] }),
    buildFeature('LIGHTS', { LITCHR: 4, COLOUR: ['3'] }),
    buildFeature('FOGSIG', { CATFOG: 10 }),
  ]);

  expect(aids.map(({ feature }) => feature)).toEqual([
    {
      kind: 'aid',
      structure: 'beacon',
      shape: 'triangle',
      colors: ['red'],
      hasVerticalStripes: false,
      name: 'Gull Channel Light 4',
      number: '4',
      light: { characteristic: 'Q R', color: 'red' },
      fogSignal: 'Horn',
    },
  ]);
});

it('reads the vertical stripes of a safe water buoy', () => {
  const [{ feature }] = extractAids([
    buildFeature('BOYSAW', { COLOUR: ['3', '1'], COLPAT: ['2'] }),
  ]);

  expect(feature).toMatchObject({ colors: ['red', 'white'], hasVerticalStripes: true });
});

it.each([
  ['Gull Channel Lighted Buoy 12A', '12A'],
  ['Gull Rock Buoy GR', 'GR'],
  ['Gull River Daybeacon19', '19'],
  ['Pier 39 Breakwater Light', null],
  ['Gull Harbor Range B Rear Light', null],
])('reads the number of "%s" as %s', (name, expectedNumber) => {
  const [{ feature }] = extractAids([buildFeature('BOYLAT', { OBJNAM: name })]);

  expect(feature.number).toBe(expectedNumber);
});

it.each([
  ['Fl G 2.5s', [{ LITCHR: 2, SIGGRP: '(1)', COLOUR: ['4'], SIGPER: 2.5 }]],
  ['Mo(A) 8s', [{ LITCHR: 12, SIGGRP: '(A)', COLOUR: ['1'], SIGPER: 8 }]],
  ['F Y', [{ LITCHR: 1, SIGGRP: '()', COLOUR: ['6'] }]],
  ['Oc WR', ['1', '3'].map(code => ({ LITCHR: 8, COLOUR: [code] }))],
  ['Fl 5s', [{ LITCHR: 1 }, { LITCHR: 2, SIGPER: 5, VALNMR: 20 }]],
])('writes the characteristic %s', (expectedCharacteristic, lights) => {
  expect(describeLight(lights).characteristic).toBe(expectedCharacteristic);
});
