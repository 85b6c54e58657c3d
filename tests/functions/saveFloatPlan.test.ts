import { range } from 'es-toolkit';

import type { FloatPlanDetails } from '../../domain/floatPlans/details';
import { MAX_DRAFTS } from '../../domain/floatPlans/floatPlan';
import { PLUS_REQUIRED } from '../../domain/refusal';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { activateFloatPlan, saveFloatPlan } from '../../functions/src/floatPlans/saveFloatPlan';
import { LAPSED_PLAN, NOW } from '../support/builders';
import {
  buildActivePlan,
  buildDraftPlan,
  buildPlanDetails,
  OVERDUE_AT,
  RETURN_AT,
  WARNING_AT,
} from '../support/floatPlanBuilders';
import { setUpFloatPlanContext } from '../support/floatPlanContext';
import { storeUser } from '../support/serverContext';

const { context, storePlan, readPlan, listPushTitles } = setUpFloatPlanContext();

function buildRequest(details: Partial<FloatPlanDetails> = {}, planId = 'plan') {
  return { userId: 'owner', input: { planId, details: buildPlanDetails(details) }, now: NOW };
}

describe.each([
  ['saveFloatPlan', saveFloatPlan],
  ['activateFloatPlan', activateFloatPlan],
])('%s', (_name, handler) => {
  it.each([
    ['free', {}],
    ['lapsed', LAPSED_PLAN],
  ])('refuses a %s user', async (_description, subscription) => {
    await storeUser(context, subscription);

    await expect(handler(context, buildRequest())).rejects.toMatchObject({ reason: PLUS_REQUIRED });
  });

  it('refuses a contact who is not in the crew', async () => {
    await expect(handler(context, buildRequest({ notifyUserIds: ['stranger'] }))).rejects.toThrow(
      'no longer in your crew',
    );
  });

  it('refuses the plan of another owner', async () => {
    await storePlan(buildDraftPlan({ userId: 'crew' }));

    await expect(handler(context, buildRequest())).rejects.toThrow('Only the skipper');
  });

  it('does not reopen a closed plan', async () => {
    await storePlan(buildActivePlan({ state: 'returned' }));

    await expect(handler(context, buildRequest())).rejects.toThrow('has ended');
  });

  it('refuses a return time more than 90 days ahead', async () => {
    await expect(
      handler(context, buildRequest({ expectedReturnAt: NOW + 91 * DAY_MS })),
    ).rejects.toThrow('within 90 days');
  });
});

describe('saving a draft', () => {
  it('stores it without watchers', async () => {
    await saveFloatPlan(context, buildRequest());

    expect(await readPlan()).toMatchObject({
      ...buildPlanDetails(),
      state: 'draft',
      watcherIds: [],
    });
  });

  it('notifies nobody', async () => {
    await saveFloatPlan(context, buildRequest());

    expect(context.pushSender.sentMessages).toEqual([]);
  });

  it('needs no contact', async () => {
    const plan = await saveFloatPlan(context, buildRequest({ notifyUserIds: [] }));

    expect(plan.state).toBe('draft');
  });

  it('refuses one more than MAX_DRAFTS', async () => {
    await Promise.all(
      range(MAX_DRAFTS).map(index => storePlan(buildDraftPlan({ id: `draft-${index}` }))),
    );

    await expect(saveFloatPlan(context, buildRequest())).rejects.toThrow('You have 20 drafts');
  });
});

describe('activating', () => {
  it('starts the watch', async () => {
    await activateFloatPlan(context, buildRequest());

    expect(await readPlan()).toMatchObject({
      state: 'active',
      watcherIds: ['contact'],
      nextCheckAt: WARNING_AT,
    });
  });

  it('notifies a contact once when the request is repeated', async () => {
    await activateFloatPlan(context, buildRequest());
    await activateFloatPlan(context, { ...buildRequest(), now: NOW + 1 });

    expect(listPushTitles('contact')).toEqual(['Sam Carter added you to a float plan']);
  });

  it('refuses a return time that is not in the future', async () => {
    await expect(
      activateFloatPlan(context, buildRequest({ expectedReturnAt: NOW })),
    ).rejects.toThrow('in the future');
  });

  it('refuses a plan without contacts', async () => {
    await expect(activateFloatPlan(context, buildRequest({ notifyUserIds: [] }))).rejects.toThrow(
      'at least one contact',
    );
  });

  it('refuses a second open plan', async () => {
    await storePlan(buildActivePlan());

    await expect(activateFloatPlan(context, buildRequest({}, 'second'))).rejects.toThrow(
      'already have an active',
    );
  });
});

describe('editing an open plan', () => {
  beforeEach(() => storePlan(buildActivePlan({ receiptUserIds: ['contact'] })));

  it('keeps the receipts when the return time is unchanged', async () => {
    const plan = await saveFloatPlan(context, buildRequest({ notes: 'Lunch at anchor' }));

    expect(plan.receiptUserIds).toEqual(['contact']);
  });

  it('restarts the watch for a changed return time', async () => {
    const plan = await saveFloatPlan(
      context,
      buildRequest({ expectedReturnAt: RETURN_AT - HOUR_MS }),
    );

    expect(plan).toMatchObject({ nextCheckAt: WARNING_AT - HOUR_MS, receiptUserIds: [] });
  });

  it.each([
    ['crew', 'Sam Carter added you to a float plan'],
    ['contact', 'Sam Carter took you off a float plan'],
  ])('tells %s when the contact is replaced', async (userId, expectedTitle) => {
    await saveFloatPlan(context, buildRequest({ notifyUserIds: ['crew'] }));

    expect(listPushTitles(userId)).toEqual([expectedTitle]);
  });

  it('refuses to remove the last contact', async () => {
    await expect(saveFloatPlan(context, buildRequest({ notifyUserIds: [] }))).rejects.toThrow(
      'at least one contact',
    );
  });

  it('leaves an overdue plan overdue when the return time is unchanged', async () => {
    await storePlan(buildActivePlan({ state: 'overdue' }));

    const plan = await saveFloatPlan(context, {
      ...buildRequest({ notes: 'No wind' }),
      now: OVERDUE_AT,
    });

    expect(plan.state).toBe('overdue');
  });
});
