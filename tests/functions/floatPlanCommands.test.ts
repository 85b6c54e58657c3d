import type { ClosedState } from '../../domain/floatPlans/floatPlan';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { closeFloatPlan } from '../../functions/src/floatPlans/closeFloatPlan';
import { confirmFloatPlanReceipt } from '../../functions/src/floatPlans/confirmReceipt';
import { deleteFloatPlan } from '../../functions/src/floatPlans/deleteFloatPlan';
import { extendFloatPlan } from '../../functions/src/floatPlans/extendFloatPlan';
import { retryPushDeliveries } from '../../functions/src/push/pushJobs';
import { buildFix, LAPSED_PLAN, NOW } from '../support/builders';
import {
  buildActivePlan,
  buildDraftPlan,
  OVERDUE_AT,
  RETURN_AT,
} from '../support/floatPlanBuilders';
import { setUpFloatPlanContext } from '../support/floatPlanContext';
import { storeUser } from '../support/serverContext';

jest.mock('firebase-functions/logger');

const { context, storePlan, readPlan, listPushTitles } = setUpFloatPlanContext();
const OVERDUE_PLAN = buildActivePlan({ state: 'overdue', lastPosition: buildFix() });
const planId = 'plan';

function requestClose({ userId = 'owner', state = 'returned' as ClosedState, now = NOW } = {}) {
  return closeFloatPlan(context, { userId, input: { planId, state }, now });
}

function requestExtension({
  userId = 'owner',
  expectedReturnAt = RETURN_AT + HOUR_MS,
  now = NOW,
} = {}) {
  return extendFloatPlan(context, { userId, input: { planId, expectedReturnAt }, now });
}

function requestDeletion({ userId = 'owner' } = {}) {
  return deleteFloatPlan(context, { userId, input: { planId }, now: NOW });
}

function sendReceipt({ userId = 'contact', expectedReturnAt = RETURN_AT } = {}) {
  return confirmFloatPlanReceipt(context, {
    userId,
    input: { planId, expectedReturnAt },
    now: NOW,
  });
}

beforeEach(() => storePlan(buildActivePlan()));

it.each([
  ['close', requestClose],
  ['extend', requestExtension],
  ['delete', requestDeletion],
])('refuses a contact’s request to %s the plan', async (_action, sendRequest) => {
  await expect(sendRequest({ userId: 'contact' })).rejects.toThrow('Only the skipper');
});

describe('closeFloatPlan', () => {
  it('sends one all-clear when the request is repeated', async () => {
    await requestClose();
    await requestClose({ now: NOW + 1 });

    expect(listPushTitles('contact')).toEqual(['All clear: Sam Carter is back']);
  });

  it('leaves the plan open when the all-clear cannot be stored', async () => {
    jest.spyOn(context.firestore, 'collectionGroup').mockImplementationOnce(() => {
      throw new Error('Deadline exceeded');
    });

    await expect(requestClose()).rejects.toThrow('Deadline exceeded');

    expect((await readPlan()).state).toBe('active');
  });

  it('does not report a cancellation as a return', async () => {
    await requestClose({ state: 'cancelled' });

    expect(listPushTitles('contact')).toEqual(['Sam Carter canceled a float plan']);
  });

  it('clears the last position', async () => {
    await storePlan(OVERDUE_PLAN);

    await requestClose();

    expect((await readPlan()).lastPosition).toBeNull();
  });

  it('works after a lapse', async () => {
    await storeUser(context, LAPSED_PLAN);

    await requestClose();

    expect((await readPlan()).state).toBe('returned');
  });
});

describe('extendFloatPlan', () => {
  it('notifies a contact once when the request is repeated', async () => {
    await requestExtension();
    await requestExtension({ now: NOW + 1 });

    expect(listPushTitles('contact')).toEqual(['Sam Carter has a new return time']);
  });

  it('does not retry a failed push after that of a later extension', async () => {
    context.pushSender.failingTokens.add('contact.phone');
    await requestExtension();
    context.pushSender.failingTokens.clear();
    await requestExtension({ expectedReturnAt: RETURN_AT + 2 * HOUR_MS, now: NOW + 1 });

    await retryPushDeliveries(context, NOW + MINUTE_MS);

    expect(context.pushSender.sentMessages).toMatchObject([
      { payload: { body: expect.stringContaining('5:00 PM') } },
    ]);
  });

  it('ignores a delayed request for an earlier time', async () => {
    await requestExtension({ expectedReturnAt: RETURN_AT - HOUR_MS });

    expect((await readPlan()).expectedReturnAt).toBe(RETURN_AT);
  });

  it('ends the overdue state', async () => {
    await storePlan(OVERDUE_PLAN);

    await requestExtension({ now: OVERDUE_AT });

    expect(await readPlan()).toMatchObject({ state: 'active', lastPosition: null });
  });

  it('keeps the overdue state when the new time is also overdue', async () => {
    await storePlan(OVERDUE_PLAN);

    await requestExtension({ now: OVERDUE_AT + HOUR_MS });

    expect(await readPlan()).toMatchObject({ state: 'overdue', lastPosition: buildFix() });
  });

  it('does not reopen a closed plan', async () => {
    await requestClose();

    await requestExtension();

    expect((await readPlan()).state).toBe('returned');
  });

  it('works after a lapse', async () => {
    await storeUser(context, LAPSED_PLAN);

    await requestExtension();

    expect((await readPlan()).expectedReturnAt).toBe(RETURN_AT + HOUR_MS);
  });
});

describe('deleteFloatPlan', () => {
  it('deletes a draft, also when the request is repeated', async () => {
    await storePlan(buildDraftPlan());

    await requestDeletion();
    await requestDeletion();

    expect(await readPlan()).toBeUndefined();
  });

  it('refuses an open plan', async () => {
    await expect(requestDeletion()).rejects.toMatchObject({ reason: 'plan-open' });
  });
});

describe('confirmFloatPlanReceipt', () => {
  it('records a contact once', async () => {
    await sendReceipt();
    await sendReceipt();

    expect((await readPlan()).receiptUserIds).toEqual(['contact']);
  });

  it.each([
    ['from a user who is not a contact', { userId: 'crew' }],
    ['for another return time', { expectedReturnAt: NOW }],
  ])('ignores a receipt %s', async (_description, receipt) => {
    await sendReceipt(receipt);

    expect((await readPlan()).receiptUserIds).toEqual([]);
  });
});
