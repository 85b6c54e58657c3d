import type { ReturnTimeInput } from '../../../domain/floatPlans/endpoints';
import { listChangePushes } from '../../../domain/floatPlans/messages';
import { extendPlan } from '../../../domain/floatPlans/transitions';
import { assertNoErrors, listReturnLimitErrors } from '../../../domain/floatPlans/validation';
import type { CallRequest, ServerContext } from '../core/context';
import { assertOwner, updatePlanWithPushes } from './planStore';

/** Needs no Plus plan: an open plan outlives a lapse, and a refusal would cause a false alert. */
export async function extendFloatPlan(
  context: ServerContext,
  { userId, input: { planId, expectedReturnAt }, now }: CallRequest<ReturnTimeInput>,
): Promise<void> {
  assertNoErrors(listReturnLimitErrors(expectedReturnAt, now));
  await updatePlanWithPushes(context, planId, now, {
    transform: plan => {
      assertOwner(plan, userId);
      return extendPlan(plan, expectedReturnAt, now);
    },
    listPushes: listChangePushes,
  });
}
