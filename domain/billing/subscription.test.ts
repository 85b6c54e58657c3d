import { buildSubscription, PERIOD_END } from '../../tests/support/billingBuilders';
import { NOW } from '../../tests/support/builders';
import { DAY_MS, HOUR_MS } from '../time';
import { calculateNextCheckTime, calculatePlan, RENEWAL_MARGIN_MS } from './subscription';

describe('calculatePlan', () => {
  it.each([
    ['renewing', 'plus', PERIOD_END + RENEWAL_MARGIN_MS],
    ['cancelled', 'plus', PERIOD_END],
    ['gracePeriod', 'plus', PERIOD_END],
    ['ended', 'free', NOW],
  ] as const)('maps the state %s to the %s plan', (state, plan, planExpiresAt) => {
    expect(calculatePlan([buildSubscription({ state })], NOW)).toMatchObject({
      plan,
      planExpiresAt,
    });
  });

  it('uses the subscription that lasts longest', () => {
    const current = buildSubscription({ store: 'playStore' });

    const plan = calculatePlan([buildSubscription({ state: 'ended' }), current], NOW);

    expect(plan.subscription).toBe(current);
  });
});

describe('calculateNextCheckTime', () => {
  it.each([
    ['a day later in mid-period', 'renewing', NOW, NOW + DAY_MS],
    ['an hour before the period ends', 'renewing', PERIOD_END - 5 * HOUR_MS, PERIOD_END - HOUR_MS],
    ['a day later after an expiry', 'ended', PERIOD_END, PERIOD_END + DAY_MS],
    ['null 60 days after an expiry', 'ended', PERIOD_END + 60 * DAY_MS, null],
  ] as const)('is %s', (_description, state, now, expectedTime) => {
    expect(calculateNextCheckTime(buildSubscription({ state }), now)).toBe(expectedTime);
  });
});
