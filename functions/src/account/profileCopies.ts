import type { Firestore } from 'firebase-admin/firestore';

import type { User } from '../../../domain/user/user';
import type { ServerContext } from '../core/context';
import { updateCrewProfileCopies } from '../crew/userData';
import { updateFloatPlansProfileCopies } from '../floatPlans/userData';
import { updateSosProfileCopies } from '../sos/userData';

function updatePositionNames(
  firestore: Firestore,
  { id, displayName, boatName }: User,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const position = await transaction.get(firestore.doc(`positions/${id}`));
    if (position.exists) {
      transaction.update(position.ref, { displayName, boatName });
    }
  });
}

/** Reads the current profile, because the triggers that call this can run out of order. */
export async function updateProfileCopies(context: ServerContext, userId: string): Promise<void> {
  const user = (await context.firestore.doc(`users/${userId}`).get()).data() as User | undefined;
  if (user === undefined) {
    return;
  }
  await Promise.all([
    updatePositionNames(context.firestore, user),
    updateCrewProfileCopies(context, user),
    updateFloatPlansProfileCopies(context, user),
    updateSosProfileCopies(context, user),
  ]);
}
