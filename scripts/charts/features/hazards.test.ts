import { buildFeature } from '../../../tests/support/chartFixtures';
import { extractHazards } from './hazards';

it('describes a wreck with its depth in feet', () => {
  const [{ feature }] = extractHazards([
    buildFeature('WRECKS', { CATWRK: 2, WATLEV: 3, VALSOU: 3 }),
  ]);

  expect(feature).toMatchObject({
    type: 'wreck',
    depthFt: 9,
    description: 'Dangerous wreck. Always under water.',
  });
});

it('gives no depth to a hazard without a sounding', () => {
  expect(extractHazards([buildFeature('OBSTRN')])[0].feature.depthFt).toBeNull();
});

it('ranks a hazard of unknown depth before a shallow one', () => {
  const [unknownRock, shallowRock] = extractHazards([
    buildFeature('UWTROC'),
    buildFeature('UWTROC', { VALSOU: 0.5 }),
  ]);

  expect(unknownRock.rank).toBeLessThan(shallowRock.rank);
});

it('shows land that is charted as a point as a rock', () => {
  expect(extractHazards([buildFeature('LNDARE')])[0].feature.type).toBe('rock');
});
