import type { Query } from 'firebase-admin/firestore';

import { isOpen } from '../../../domain/floatPlans/floatPlan';
import { createNoContactsPayload } from '../../../domain/floatPlans/messages';
import { removePlanContact } from '../../../domain/floatPlans/transitions';
import type { ServerContext } from '../core/context';
import { notifyUsers } from '../push/notifyUsers';
import { queryUserPlans, updatePlan } from './planStore';

/** Removes `contactId` from each of `plans`, and warns the owner of an open plan left with no contact. */
export async function removeContactFromPlans(
  context: ServerContext,
  plans: Query,
  contactId: string,
  now: number,
): Promise<void> {
  const { docs } = await plans.where('notifyUserIds', 'array-contains', contactId).select().get();
  await Promise.all(
    docs.map(async ({ ref }) => {
      const change = await updatePlan(ref, plan => removePlanContact(plan, contactId));
      if (change !== null && isOpen(change.plan) && change.plan.notifyUserIds.length === 0) {
        await notifyUsers(
          context,
          [change.plan.userId],
          createNoContactsPayload(change.plan, now),
          now,
        );
      }
    }),
  );
}

/** Removes `contactId` from every plan of `ownerId`. */
export function removeFloatPlanContact(
  context: ServerContext,
  ownerId: string,
  contactId: string,
  now: number,
): Promise<void> {
  const ownerPlans = queryUserPlans(context.firestore, ownerId);
  return removeContactFromPlans(context, ownerPlans, contactId, now);
}
