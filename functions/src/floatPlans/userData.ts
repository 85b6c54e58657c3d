import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { getPublicProfile, type User } from '../../../domain/user/user';
import type { ServerContext } from '../core/context';
import { getPlansCollection, queryUserPlans, updatePlan } from './planStore';
import { removeContactFromPlans } from './removeContact';

async function listOwnPlanReferences(
  firestore: Firestore,
  userId: string,
): Promise<DocumentReference[]> {
  const { docs } = await queryUserPlans(firestore, userId).select().get();
  return docs.map(({ ref }) => ref);
}

/** Deletes the plans of `userId`, and removes that user from other owners' plans. */
export async function deleteFloatPlansData(
  context: ServerContext,
  userId: string,
  now: number,
): Promise<void> {
  const references = await listOwnPlanReferences(context.firestore, userId);
  await Promise.all(references.map(reference => reference.delete()));
  await removeContactFromPlans(context, getPlansCollection(context.firestore), userId, now);
}

export async function updateFloatPlansProfileCopies(
  { firestore }: ServerContext,
  user: User,
): Promise<void> {
  const references = await listOwnPlanReferences(firestore, user.id);
  await Promise.all(
    references.map(reference =>
      updatePlan(reference, plan => ({ ...plan, ...getPublicProfile(user) })),
    ),
  );
}
