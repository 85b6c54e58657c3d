import { buildFeature } from '../../../tests/support/chartFixtures';
import { extractPlaceNames } from './placeNames';

it.each([
  ['BUAARE', 'Bay Point', 'town'],
  ['SEAARE', 'Gull Bay', 'bay'],
  ['SEAARE', 'Gull Cove', 'cove'],
  ['SEAARE', 'Gull Bay Channel', 'channel'],
  ['LNDARE', 'Gull Key', 'island'],
  ['LNDRGN', 'Point Gull', 'point'],
  ['SMCFAC', 'Gull Landing', 'marina'],
])('classifies the %s "%s" as %s', (objectClass, name, expectedKind) => {
  const [{ feature }] = extractPlaceNames([buildFeature(objectClass, { OBJNAM: name })], 16);

  expect(feature.placeKind).toBe(expectedKind);
});

it('does not take a numbered anchorage for a place', () => {
  const anchorage = buildFeature('SEAARE', { OBJNAM: 'Gull Bay Anchorage Number 5' });

  expect(extractPlaceNames([anchorage], 16)).toEqual([]);
});
