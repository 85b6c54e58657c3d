import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { PlanDetailsInput } from '../../../domain/floatPlans/endpoints';
import {
  isClosed,
  isOpen,
  MAX_DRAFTS,
  OPEN_STATES,
  type FloatPlan,
} from '../../../domain/floatPlans/floatPlan';
import { listChangePushes } from '../../../domain/floatPlans/messages';
import { activatePlan, createDraftPlan, editPlan } from '../../../domain/floatPlans/transitions';
import {
  assertNoErrors,
  listReturnLimitErrors,
  listWatchErrors,
} from '../../../domain/floatPlans/validation';
import { RefusalError } from '../../../domain/refusal';
import type { CallRequest, ServerContext } from '../core/context';
import { assertPlus, requireUser } from '../core/users';
import { runTransactionWithPushes } from '../push/runTransactionWithPushes';
import { assertOwner, getPlansCollection, queryUserPlans, readPlan } from './planStore';

async function assertContactsInCrew(
  firestore: Firestore,
  transaction: Transaction,
  plan: FloatPlan,
): Promise<void> {
  const members = await Promise.all(
    plan.notifyUserIds.map(contactId =>
      transaction.get(firestore.doc(`crews/${plan.userId}/members/${contactId}`)),
    ),
  );
  if (members.some(member => member.get('status') !== 'active')) {
    throw new RefusalError(
      'contact-not-in-crew',
      'One of these contacts is no longer in your crew. Choose your contacts again.',
    );
  }
}

/** An owner has at most one open plan and `MAX_DRAFTS` drafts. */
async function assertWithinPlanLimits(
  firestore: Firestore,
  transaction: Transaction,
  plan: FloatPlan,
): Promise<void> {
  const states = isOpen(plan) ? OPEN_STATES : ['draft'];
  const { docs } = await transaction.get(
    queryUserPlans(firestore, plan.userId).where('state', 'in', states).select(),
  );
  const otherPlanCount = docs.filter(({ id }) => id !== plan.id).length;
  if (isOpen(plan) && otherPlanCount > 0) {
    throw new RefusalError(
      'plan-already-open',
      'You already have an active float plan. Mark it returned or cancel it first.',
    );
  }
  if (otherPlanCount >= MAX_DRAFTS) {
    throw new RefusalError(
      'too-many-drafts',
      `You have ${MAX_DRAFTS} drafts. Delete one to save another.`,
    );
  }
}

function storePlanDetails(
  context: ServerContext,
  { userId, input: { planId, details }, now }: CallRequest<PlanDetailsInput>,
  { shouldActivate }: { shouldActivate: boolean },
): Promise<FloatPlan> {
  const { firestore } = context;
  const reference = getPlansCollection(firestore).doc(planId);
  return runTransactionWithPushes(context, now, async (transaction, queuePushes) => {
    const owner = await requireUser(firestore, userId, transaction);
    assertPlus(owner, now);
    const previousPlan =
      (await readPlan(transaction, reference)) ?? createDraftPlan(planId, owner, details, now);
    assertOwner(previousPlan, userId);
    if (isClosed(previousPlan)) {
      throw new RefusalError('plan-closed', 'This float plan has ended. Start a new one.');
    }

    const editedPlan = editPlan(previousPlan, details, now);
    const plan = shouldActivate ? activatePlan(editedPlan, now) : editedPlan;
    assertNoErrors(
      isOpen(plan)
        ? listWatchErrors(details, previousPlan, now)
        : listReturnLimitErrors(details.expectedReturnAt, now),
    );
    await assertContactsInCrew(firestore, transaction, plan);
    await assertWithinPlanLimits(firestore, transaction, plan);
    transaction.set(reference, plan);
    queuePushes(listChangePushes(previousPlan, plan));
    return plan;
  });
}

/** Creates a draft, or edits a draft or an open plan. */
export function saveFloatPlan(
  context: ServerContext,
  request: CallRequest<PlanDetailsInput>,
): Promise<FloatPlan> {
  return storePlanDetails(context, request, { shouldActivate: false });
}

export function activateFloatPlan(
  context: ServerContext,
  request: CallRequest<PlanDetailsInput>,
): Promise<FloatPlan> {
  return storePlanDetails(context, request, { shouldActivate: true });
}
