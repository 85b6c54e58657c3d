import type { PlanIdInput } from '../../../domain/floatPlans/endpoints';
import { isOpen } from '../../../domain/floatPlans/floatPlan';
import { RefusalError } from '../../../domain/refusal';
import type { CallRequest, ServerContext } from '../core/context';
import { assertOwner, getPlansCollection, readPlan } from './planStore';

/** Refuses an open plan, which would leave its contacts without an all-clear. */
export async function deleteFloatPlan(
  { firestore }: ServerContext,
  { userId, input }: CallRequest<PlanIdInput>,
): Promise<void> {
  const reference = getPlansCollection(firestore).doc(input.planId);
  await firestore.runTransaction(async transaction => {
    const plan = await readPlan(transaction, reference);
    if (plan === null) {
      return;
    }
    assertOwner(plan, userId);
    if (isOpen(plan)) {
      throw new RefusalError('plan-open', 'Mark this float plan returned or cancel it first.');
    }
    transaction.delete(reference);
  });
}
