import type { CloseInput } from '../../../domain/floatPlans/endpoints';
import { isClosed, type FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { createClosedPayload } from '../../../domain/floatPlans/messages';
import { closePlan } from '../../../domain/floatPlans/transitions';
import type { CallRequest, ServerContext } from '../core/context';
import { notifyUsers } from '../push/notifyUsers';
import { assertOwner, getPlansCollection, updatePlan } from './planStore';
import { cancelOverdueRetries } from './sendMessages';

/**
 * Marks an open plan returned or cancelled, on any subscription. A repeated call sends the
 * all-clear that a failed one left out.
 */
export async function closeFloatPlan(
  context: ServerContext,
  { userId, input: { planId, state }, now }: CallRequest<CloseInput>,
): Promise<void> {
  const reference = getPlansCollection(context.firestore).doc(planId);
  await updatePlan(reference, storedPlan => {
    assertOwner(storedPlan, userId);
    return closePlan(storedPlan, state, now);
  });

  const plan = (await reference.get()).data() as FloatPlan | undefined;
  if (plan?.userId === userId && isClosed(plan)) {
    await cancelOverdueRetries(context, plan, now);
    await notifyUsers(context, plan.watcherIds, createClosedPayload(plan), now);
  }
}
