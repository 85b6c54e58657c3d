import type { CloseInput } from '../../../domain/floatPlans/endpoints';
import { closePlan } from '../../../domain/floatPlans/transitions';
import type { CallRequest, ServerContext } from '../core/context';
import { assertOwner, getPlansCollection, updatePlan } from './planStore';
import { sendChangeMessages } from './sendMessages';

/** Marks an open plan returned or cancelled. Needs no Plus plan. */
export async function closeFloatPlan(
  context: ServerContext,
  { userId, input: { planId, state }, now }: CallRequest<CloseInput>,
): Promise<void> {
  const change = await updatePlan(getPlansCollection(context.firestore).doc(planId), plan => {
    assertOwner(plan, userId);
    return closePlan(plan, state, now);
  });
  await sendChangeMessages(context, change, now);
}
