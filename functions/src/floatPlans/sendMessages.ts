import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import {
  createOverdueEventId,
  listChangeMessages,
  type PlanMessage,
} from '../../../domain/floatPlans/messages';
import type { ServerContext } from '../core/context';
import { cancelPushRetries } from '../push/cancelPushRetries';
import { notifyUsers } from '../push/notifyUsers';
import type { PlanChange } from './planStore';

export async function sendMessages(
  context: ServerContext,
  messages: PlanMessage[],
  now: number,
): Promise<void> {
  await Promise.all(
    messages.map(({ userIds, payload }) => notifyUsers(context, userIds, payload, now)),
  );
}

/** A retried overdue alert would otherwise arrive after the all-clear or the new return time. */
export function cancelOverdueRetries(
  { firestore }: ServerContext,
  plan: FloatPlan,
  now: number,
): Promise<void> {
  return cancelPushRetries(firestore, createOverdueEventId(plan, now));
}

/** Tells the contacts what the owner changed. A null `change` sends nothing. */
export async function sendChangeMessages(
  context: ServerContext,
  change: PlanChange | null,
  now: number,
): Promise<void> {
  if (change === null) {
    return;
  }
  const { previousPlan, plan } = change;
  await sendMessages(context, listChangeMessages(previousPlan, plan), now);
  if (previousPlan.state === 'overdue' && plan.state !== 'overdue') {
    await cancelOverdueRetries(context, previousPlan, now);
  }
}
