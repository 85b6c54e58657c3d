import type { CloseInput } from '../../../domain/floatPlans/endpoints';
import { listChangePushes } from '../../../domain/floatPlans/messages';
import { closePlan } from '../../../domain/floatPlans/transitions';
import type { CallRequest, ServerContext } from '../core/context';
import { assertOwner, updatePlanWithPushes } from './planStore';

/** Marks an open plan returned or cancelled, on any subscription. */
export function closeFloatPlan(
  context: ServerContext,
  { userId, input: { planId, state }, now }: CallRequest<CloseInput>,
): Promise<void> {
  return updatePlanWithPushes(context, planId, now, {
    transform: plan => {
      assertOwner(plan, userId);
      return closePlan(plan, state, now);
    },
    listPushes: listChangePushes,
  });
}
