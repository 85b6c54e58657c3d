import type { ReturnTimeInput } from '../../../domain/floatPlans/endpoints';
import { isAwaitingReceipt } from '../../../domain/floatPlans/floatPlan';
import type { CallRequest, ServerContext } from '../core/context';
import { getPlansCollection, updatePlan } from './planStore';

/** Ignores a receipt for another return time, or from a user who is not a contact. */
export async function confirmFloatPlanReceipt(
  { firestore }: ServerContext,
  { userId, input: { planId, expectedReturnAt } }: CallRequest<ReturnTimeInput>,
): Promise<void> {
  await updatePlan(getPlansCollection(firestore).doc(planId), plan =>
    isAwaitingReceipt(plan, userId) && plan.expectedReturnAt === expectedReturnAt
      ? { ...plan, receiptUserIds: [...plan.receiptUserIds, userId] }
      : plan,
  );
}
