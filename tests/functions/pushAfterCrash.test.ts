import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { acceptCrewInvite } from '../../functions/src/crew/acceptCrewInvite';
import { createInviteCode } from '../../functions/src/crew/createInviteCode';
import { redeemInviteCode } from '../../functions/src/crew/redeemInviteCode';
import { closeFloatPlan } from '../../functions/src/floatPlans/closeFloatPlan';
import { extendFloatPlan } from '../../functions/src/floatPlans/extendFloatPlan';
import { markOverdueFloatPlans } from '../../functions/src/floatPlans/markOverdueFloatPlans';
import { removeFloatPlanContact } from '../../functions/src/floatPlans/removeContact';
import { activateFloatPlan, saveFloatPlan } from '../../functions/src/floatPlans/saveFloatPlan';
import { retryPushDeliveries } from '../../functions/src/push/pushJobs';
import { acknowledgeSos } from '../../functions/src/sos/acknowledgeSos';
import { endSosAlerts, repeatSosFanOut } from '../../functions/src/sos/sosJobs';
import { NOW } from '../support/builders';
import {
  buildActivePlan,
  buildDraftPlan,
  buildPlanDetails,
  OVERDUE_AT,
  RETURN_AT,
} from '../support/floatPlanBuilders';
import { setUpFloatPlanContext } from '../support/floatPlanContext';
import { setUpServerContext, storeUser } from '../support/serverContext';
import { RESOLVED_PUSH_TITLE, setUpSosServer, SOS_PUSH_TITLE } from '../support/sosServer';

jest.mock('firebase-functions/logger');

const NEXT_RUN_AT = NOW + MINUTE_MS;
const CRASH_MESSAGE = 'Process terminated';

function buildRequest(input, userId = 'owner') {
  return { userId, input, now: NOW };
}

/** Commits the next transaction and then throws, so that no code after it runs. */
function crashAfterNextCommit({ firestore }) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async update => {
    await runTransaction(update);
    throw new Error(CRASH_MESSAGE);
  });
}

async function runUntilCrash(context, sendRequest) {
  crashAfterNextCommit(context);
  await expect(sendRequest()).rejects.toThrow(CRASH_MESSAGE);
}

afterEach(() => jest.restoreAllMocks());

describe('after a crash that follows the write of a float plan, the retry job sends', () => {
  const { context, storePlan, listPushTitles } = setUpFloatPlanContext();
  const planId = 'plan';

  beforeEach(() => storePlan(buildActivePlan()));

  it('the activation', async () => {
    await storePlan(buildDraftPlan());
    const request = buildRequest({ planId, details: buildPlanDetails() });
    await runUntilCrash(context, () => activateFloatPlan(context, request));

    await retryPushDeliveries(context, NEXT_RUN_AT);

    expect(listPushTitles('contact')).toEqual(['Sam Carter added you to a float plan']);
  });

  it('the removal of a contact', async () => {
    const details = buildPlanDetails({ notifyUserIds: ['crew'] });
    await runUntilCrash(context, () => saveFloatPlan(context, buildRequest({ planId, details })));

    await retryPushDeliveries(context, NEXT_RUN_AT);

    expect(listPushTitles('contact')).toEqual(['Sam Carter took you off a float plan']);
  });

  it('the new return time', async () => {
    const request = buildRequest({ planId, expectedReturnAt: RETURN_AT + HOUR_MS });
    await runUntilCrash(context, () => extendFloatPlan(context, request));

    await retryPushDeliveries(context, NEXT_RUN_AT);

    expect(listPushTitles('contact')).toEqual(['Sam Carter has a new return time']);
  });

  it('the all-clear', async () => {
    const request = buildRequest({ planId, state: 'returned' });
    await runUntilCrash(context, () => closeFloatPlan(context, request));

    await retryPushDeliveries(context, NEXT_RUN_AT);

    expect(listPushTitles('contact')).toEqual(['All clear: Sam Carter is back']);
  });

  it('the warning that no contact is left', async () => {
    await runUntilCrash(context, () => removeFloatPlanContact(context, 'owner', 'contact', NOW));

    await retryPushDeliveries(context, NEXT_RUN_AT);

    expect(listPushTitles('owner')).toEqual(['Nobody is watching your float plan']);
  });

  it('the overdue alert', async () => {
    crashAfterNextCommit(context);
    await markOverdueFloatPlans(context, OVERDUE_AT);
    expect(listPushTitles('contact')).toEqual([]);

    await retryPushDeliveries(context, OVERDUE_AT + MINUTE_MS);

    expect(listPushTitles('contact')).toEqual(['Sam Carter is overdue']);
  });
});

describe('after a crash that follows the write of a crew, the retry job sends', () => {
  const context = setUpServerContext();

  it('the notice of a new member', async () => {
    await storeUser(context);
    await storeUser(context, { id: 'joiner', displayName: 'Dana Wu' });
    const { inviteCode } = await createInviteCode(context, buildRequest({ shouldReplace: false }));
    await redeemInviteCode(context, buildRequest({ code: inviteCode }, 'joiner'));
    const request = buildRequest({ memberId: 'owner' }, 'joiner');
    await runUntilCrash(context, () => acceptCrewInvite(context, request));

    await retryPushDeliveries(context, NEXT_RUN_AT);

    expect(context.pushSender.sentMessages).toMatchObject([
      { deviceToken: 'owner.phone', payload: { title: 'Dana Wu joined your crew' } },
    ]);
  });
});

describe('after a crash that follows the write of an SOS, a job sends', () => {
  const { context, sendRequest, storeBoater, listPushTitles } = setUpSosServer();

  beforeEach(() => storeBoater('boater', 1));

  it('the alert', async () => {
    await runUntilCrash(context, () => sendRequest());

    await repeatSosFanOut(context, NEXT_RUN_AT);

    expect(listPushTitles('boater')).toEqual([SOS_PUSH_TITLE]);
  });

  it('the acknowledgment', async () => {
    await sendRequest();
    const request = buildRequest({ alertId: 'alert' }, 'boater');
    await runUntilCrash(context, () => acknowledgeSos(context, request));

    await retryPushDeliveries(context, NEXT_RUN_AT);

    expect(listPushTitles('owner')).toEqual(['Sam Carter acknowledged your SOS']);
  });

  it('the resolved notice', async () => {
    await sendRequest();
    await runUntilCrash(context, () => sendRequest({ state: 'resolved' }));

    await endSosAlerts(context, NEXT_RUN_AT);

    expect(listPushTitles('boater')).toEqual([SOS_PUSH_TITLE, RESOLVED_PUSH_TITLE]);
  });
});
