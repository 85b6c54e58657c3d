import type { ReturnTimeInput } from '../../../domain/floatPlans/endpoints';
import { extendPlan } from '../../../domain/floatPlans/transitions';
import { assertNoErrors, listReturnLimitErrors } from '../../../domain/floatPlans/validation';
import type { CallRequest, ServerContext } from '../core/context';
import { assertOwner, getPlansCollection, updatePlan } from './planStore';
import { sendChangeMessages } from './sendMessages';

/** Needs no Plus plan: an open plan outlives a lapse, and a refusal would cause a false alert. */
export async function extendFloatPlan(
  context: ServerContext,
  { userId, input: { planId, expectedReturnAt }, now }: CallRequest<ReturnTimeInput>,
): Promise<void> {
  assertNoErrors(listReturnLimitErrors(expectedReturnAt, now));
  const change = await updatePlan(getPlansCollection(context.firestore).doc(planId), plan => {
    assertOwner(plan, userId);
    return extendPlan(plan, expectedReturnAt, now);
  });
  await sendChangeMessages(context, change, now);
}
