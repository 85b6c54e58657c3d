import { buildSubscription } from '../../tests/support/billingBuilders';
import { NOW } from '../../tests/support/builders';
import { DAY_MS } from '../time';
import { describePlan, getPlanStatus } from './planText';
import { calculatePlan, FREE_PLAN } from './subscription';

/** Local time, so that the date is the same in every time zone. */
const periodEndsAt = new Date(2026, 6, 10, 12).getTime();

it.each([
  ['renewing', 'Renews Jul 10', 'active', NOW],
  ['renewing', 'Confirming your renewal', 'active', periodEndsAt],
  ['cancelled', 'Ends Jul 10 and won’t renew', 'active', NOW],
  ['gracePeriod', 'Update your payment by Jul 10', 'paymentDue', NOW],
  ['cancelled', 'Plus ended Jul 10', 'lapsed', periodEndsAt],
  ['cancelled', 'Plus ended Jul 10, 2026', 'lapsed', periodEndsAt + 365 * DAY_MS],
] as const)('describes a %s subscription as "%s"', (state, expectedText, expectedStatus, now) => {
  const plan = calculatePlan([buildSubscription({ state, periodEndsAt })], NOW);

  expect([describePlan(plan, now), getPlanStatus(plan, now)]).toEqual([
    expectedText,
    expectedStatus,
  ]);
});

it('does not report a user who never subscribed as lapsed', () => {
  expect(getPlanStatus(FREE_PLAN, NOW)).toBe('free');
});
