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
  ['a channel daymark', ['3', '3'], ['6'], ['red']],
  ['a junction daymark', ['4', '4', '3', '3'], ['6', '1'], ['green', 'red']],
  ['a checkered daymark', ['1', '3', '1', '1', '3'], ['6', '4'], ['red', 'white', 'red']],
  ['a warning sign', ['11', '1'], ['6'], ['orange', 'white']],
])('reads the colours of %s with a border', (_, COLOUR, COLPAT, expectedColors) => {
  const [{ feature }] = extractAids([buildFeature('DAYMAR', { COLOUR, COLPAT })]);

  expect(feature.colors).toEqual(expectedColors);
});

it('names a light after the lighthouse that carries it', () => {
  const [{ feature }] = extractAids([
    buildFeature('LNDMRK', { OBJNAM: 'Gull Point Light' }),
    buildFeature('LIGHTS'),
  ]);

  expect(feature).toMatchObject({ structure: 'light', name: 'Gull Point Light' });
});

it('shows a lighted mooring buoy as a buoy', () => {
  const [{ feature }] = extractAids([
    buildFeature('MORFAC', { CATMOR: 7, COLOUR: ['1', '5'] }),
    buildFeature('LIGHTS'),
  ]);

  expect(feature).toMatchObject({ structure: 'buoy', colors: ['white', 'blue'] });
});

it.each(['LNDMRK', 'MORFAC'])('does not take an unlighted %s for an aid', objectClass => {
  expect(extractAids([buildFeature(objectClass, { CATMOR: 7 })])).toEqual([]);
});

it('omits a light that is charted as extinguished', () => {
  const [{ feature }] = extractAids([
    buildFeature('BCNSPP'),
    buildFeature('LIGHTS', { STATUS: ['11'] }),
  ]);

  expect(feature.light).toBeNull();
});

it.each([
  ['Gull Channel Lighted Buoy 12A', '12A'],
  ['Gull Rock Buoy GR', 'GR'],
  ['Gull River Daybeacon19', '19'],
  ['Gull Channel Light  13', '13'],
  ['Gull Junction Lighted Buoy "GJ"', 'GJ'],
  ['Gull Shoal Buoy 2; MMSI: 990000001', '2'],
  ['Gull Wreck Buoy WR 2', 'WR 2'],
  ['Gull Channel 19B', '19B'],
  ['Pier 39 Breakwater Light', null],
  ['Gull Harbor Range B Rear Light', null],
])('reads the number of "%s" as %s', (name, expectedNumber) => {
  const [{ feature }] = extractAids([buildFeature('BOYLAT', { OBJNAM: name })]);

  expect(feature.number).toBe(expectedNumber);
});

it('does not take the station ID of a data buoy for its number', () => {
  const [{ feature }] = extractAids([buildFeature('BOYSPP', { OBJNAM: 'Data Buoy Station 217' })]);

  expect(feature.number).toBeNull();
});

it.each([
  ['Fl G 2.5s', [{ LITCHR: 2, SIGGRP: '(1)', COLOUR: ['4'], SIGPER: 2.5 }]],
  ['Mo(A) 8s', [{ LITCHR: 12, SIGGRP: '(A)', COLOUR: ['1'], SIGPER: 8 }]],
  ['F Y', [{ LITCHR: 1, SIGGRP: '()', COLOUR: ['6'] }]],
  ['Q G', [{ LITCHR: 4, SIGGRP: '(1)', COLOUR: ['4'], SIGPER: 1 }]],
  ['Q(3) 10s', [{ LITCHR: 4, SIGGRP: '(3)', SIGPER: 10 }]],
  ['Oc WR', ['1', '3'].map(code => ({ LITCHR: 8, COLOUR: [code] }))],
  ['Fl 5s', [{ LITCHR: 1 }, { LITCHR: 2, SIGPER: 5, VALNMR: 20 }]],
])('writes the characteristic %s', (expectedCharacteristic, lights) => {
  expect(describeLight(lights).characteristic).toBe(expectedCharacteristic);
});
