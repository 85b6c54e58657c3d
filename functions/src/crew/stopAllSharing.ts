import type { Firestore } from 'firebase-admin/firestore';

import { writeVisibility } from '../account/setVisibility';
import type { CallRequest, ServerContext } from '../core/context';
import { requireUser } from '../core/users';
import { revokeAllShareLinks } from '../shareLinks/revokeShareLinks';
import { clearSharing, readSharedRows } from './syncCrewSharing';

function hideFromBoatersAndCrew(firestore: Firestore, userId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    await requireUser(firestore, userId, transaction);
    const sharedRows = await readSharedRows(firestore, transaction, userId);
    await writeVisibility(firestore, transaction, userId, { visibility: 'hidden' });
    for (const row of sharedRows) {
      clearSharing(firestore, transaction, row);
    }
  });
}

export async function stopAllSharing(
  context: ServerContext,
  { userId, now }: CallRequest,
): Promise<void> {
  await Promise.all([
    hideFromBoatersAndCrew(context.firestore, userId),
    revokeAllShareLinks(context, userId, now),
  ]);
}
