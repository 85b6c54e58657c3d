import { closePlan, extendPlan } from '../../domain/floatPlans/transitions';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { closeFloatPlan } from '../../functions/src/floatPlans/closeFloatPlan';
import { markOverdueFloatPlans } from '../../functions/src/floatPlans/markOverdueFloatPlans';
import { retryPushDeliveries } from '../../functions/src/push/pushJobs';
import { buildFix, buildPosition, LAPSED_PLAN, NOW } from '../support/builders';
import {
  buildActivePlan,
  buildDraftPlan,
  OVERDUE_AT,
  RETURN_AT,
  WARNING_AT,
} from '../support/floatPlanBuilders';
import { setUpFloatPlanContext } from '../support/floatPlanContext';
import { storeUser } from '../support/serverContext';

jest.mock('firebase-functions/logger');

const { context, storePlan, readPlan, listPushTitles } = setUpFloatPlanContext();
const WARNING_TITLE = 'You’re due back at 3:00 PM PDT';
const OVERDUE_TITLE = 'Sam Carter is overdue';
const REMINDER_TITLE = 'Sam Carter is still overdue';
/** Alerting this plan's contacts throws. */
const CORRUPT_PLAN = buildActivePlan({ watcherIds: 7 as never });

async function runJobAt(...times: number[]) {
  for (const now of times) {
    await markOverdueFloatPlans(context, now);
  }
}

beforeEach(() => storePlan(buildActivePlan()));

it('does not warn the owner before the warning time', async () => {
  await runJobAt(WARNING_AT - 1);

  expect(listPushTitles('owner')).toEqual([]);
});

it('warns the owner 15 minutes before the return time', async () => {
  await runJobAt(WARNING_AT);

  expect(listPushTitles('owner')).toEqual([WARNING_TITLE]);
});

it('does not repeat the warning', async () => {
  await runJobAt(WARNING_AT, RETURN_AT);

  expect(listPushTitles('owner')).toEqual([WARNING_TITLE]);
});

it('does not alert a contact before the overdue time', async () => {
  await runJobAt(OVERDUE_AT - 1);

  expect(listPushTitles('contact')).toEqual([]);
});

it('marks the plan overdue 15 minutes after the return time', async () => {
  await runJobAt(OVERDUE_AT - 1, OVERDUE_AT);

  expect((await readPlan()).state).toBe('overdue');
});

it('does not alert a crew member who is not a contact', async () => {
  await runJobAt(OVERDUE_AT);

  expect(listPushTitles('crew')).toEqual([]);
});

it('reminds a contact every hour', async () => {
  await runJobAt(...[0, 30, 59, 60, 90, 120].map(minutes => OVERDUE_AT + minutes * MINUTE_MS));

  expect(listPushTitles('contact')).toEqual([OVERDUE_TITLE, REMINDER_TITLE, REMINDER_TITLE]);
});

it('sends one alert when runs overlap', async () => {
  await Promise.all([runJobAt(OVERDUE_AT), runJobAt(OVERDUE_AT + 1)]);

  expect(listPushTitles('contact')).toEqual([OVERDUE_TITLE]);
});

it('sends one alert after three hours of missed runs', async () => {
  await runJobAt(OVERDUE_AT + 3 * HOUR_MS, OVERDUE_AT + 3.5 * HOUR_MS);

  expect(listPushTitles('contact')).toEqual([OVERDUE_TITLE]);
});

it('sends the alert that the previous run failed to store', async () => {
  await storePlan(CORRUPT_PLAN);
  await runJobAt(OVERDUE_AT);
  await storePlan({ ...(await readPlan()), watcherIds: ['contact'] });

  await runJobAt(OVERDUE_AT + MINUTE_MS);

  expect(listPushTitles('contact')).toEqual([OVERDUE_TITLE]);
});

describe('an alert that the push gateway rejected', () => {
  const retryAt = OVERDUE_AT + 2 * MINUTE_MS;

  beforeEach(async () => {
    context.pushSender.failingTokens.add('contact.phone');
    await runJobAt(OVERDUE_AT);
    context.pushSender.failingTokens.clear();
  });

  it('is retried', async () => {
    await retryPushDeliveries(context, retryAt);

    expect(listPushTitles('contact')).toEqual([OVERDUE_TITLE]);
  });

  it('is retried after an alert about another plan', async () => {
    await storePlan(buildActivePlan({ id: 'other', userId: 'crew', displayName: 'Maya Reyes' }));
    await runJobAt(OVERDUE_AT + MINUTE_MS);

    await retryPushDeliveries(context, retryAt);

    expect(listPushTitles('contact')).toEqual(['Maya Reyes is overdue', OVERDUE_TITLE]);
  });

  it('is not retried after the all-clear', async () => {
    const input = { planId: 'plan', state: 'returned' } as const;
    await closeFloatPlan(context, { userId: 'owner', input, now: OVERDUE_AT + 1 });

    await retryPushDeliveries(context, retryAt);

    expect(listPushTitles('contact')).toEqual(['All clear: Sam Carter is back']);
  });
});

it('alerts about other plans when one is corrupt', async () => {
  await storePlan({ ...CORRUPT_PLAN, id: 'corrupt' });

  await runJobAt(OVERDUE_AT);

  expect(listPushTitles('contact')).toEqual([OVERDUE_TITLE]);
});

describe('when an overdue plan is extended and becomes overdue again', () => {
  beforeEach(async () => {
    await runJobAt(WARNING_AT, OVERDUE_AT);
    await storePlan(extendPlan(await readPlan(), RETURN_AT + HOUR_MS, OVERDUE_AT));
    await runJobAt(WARNING_AT + HOUR_MS, OVERDUE_AT + HOUR_MS);
  });

  it('warns the owner again', () => {
    expect(listPushTitles('owner').slice(2)).toEqual([
      'You’re due back at 4:00 PM PDT',
      'Your float plan is overdue',
    ]);
  });

  it('alerts the contact again', () => {
    expect(listPushTitles('contact')).toEqual([OVERDUE_TITLE, OVERDUE_TITLE]);
  });
});

it('keeps watching after the owner’s subscription lapses', async () => {
  await storeUser(context, LAPSED_PLAN);

  await runJobAt(OVERDUE_AT);

  expect(listPushTitles('contact')).toEqual([OVERDUE_TITLE]);
});

it.each([
  buildDraftPlan(),
  closePlan(buildActivePlan(), 'returned', NOW),
  closePlan(buildActivePlan(), 'cancelled', NOW),
])('sends nothing for a $state plan', async plan => {
  await storePlan(plan);

  await runJobAt(OVERDUE_AT, OVERDUE_AT + DAY_MS);

  expect(context.pushSender.sentMessages).toEqual([]);
});

it('ends the contacts’ access a day after closing', async () => {
  await storePlan(closePlan(buildActivePlan(), 'returned', NOW));

  await runJobAt(NOW + DAY_MS);

  expect(await readPlan()).toMatchObject({ watcherIds: [], nextCheckAt: null });
});

describe('the last position', () => {
  const positionReference = context.firestore.doc('positions/owner');

  beforeEach(() => positionReference.set(buildPosition({ visibility: 'hidden' })));

  it('is not copied before the plan is overdue', async () => {
    await runJobAt(OVERDUE_AT - 1);

    expect((await readPlan()).lastPosition).toBeNull();
  });

  it('is copied when the plan becomes overdue, even for a hidden owner', async () => {
    await runJobAt(OVERDUE_AT);

    expect((await readPlan()).lastPosition).toEqual(buildFix());
  });

  it('is refreshed after 5 minutes', async () => {
    await runJobAt(OVERDUE_AT);
    await positionReference.update({ lat: 37.9 });

    await runJobAt(OVERDUE_AT + 5 * MINUTE_MS);

    expect((await readPlan()).lastPosition?.lat).toBe(37.9);
  });
});
