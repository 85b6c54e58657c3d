import { listChangeMessages, type PlanMessage } from '../../../domain/floatPlans/messages';
import type { ServerContext } from '../core/context';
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

/** Tells the contacts what the owner changed. A null `change` sends nothing. */
export async function sendChangeMessages(
  context: ServerContext,
  change: PlanChange | null,
  now: number,
): Promise<void> {
  if (change !== null) {
    await sendMessages(context, listChangeMessages(change.previousPlan, change.plan), now);
  }
}
