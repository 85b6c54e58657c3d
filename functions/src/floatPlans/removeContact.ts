import type { Query } from 'firebase-admin/firestore';

import { listNoContactsPushes } from '../../../domain/floatPlans/messages';
import { removePlanContact } from '../../../domain/floatPlans/transitions';
import type { ServerContext } from '../core/context';
import { queryUserPlans, updatePlanWithPushes } from './planStore';

/** Removes `contactId` from each of `plans`, and warns the owner of an open plan left with no contact. */
export async function removeContactFromPlans(
  context: ServerContext,
  plans: Query,
  contactId: string,
  now: number,
): Promise<void> {
  const { docs } = await plans.where('notifyUserIds', 'array-contains', contactId).select().get();
  await Promise.all(
    docs.map(({ id }) =>
      updatePlanWithPushes(context, id, now, {
        transform: plan => removePlanContact(plan, contactId),
        listPushes: (_previousPlan, plan) => listNoContactsPushes(plan, now),
      }),
    ),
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
