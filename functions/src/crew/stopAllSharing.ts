import { applyVisibility } from '../account/setVisibility';
import type { CallRequest, ServerContext } from '../core/context';
import { revokeAllShareLinks } from '../shareLinks/revokeShareLinks';
import { clearSharing, readSharedRows } from './syncCrewSharing';

async function stopCrewSharing({ firestore }: ServerContext, userId: string): Promise<void> {
  await firestore.runTransaction(async transaction => {
    for (const row of await readSharedRows(firestore, transaction, userId)) {
      clearSharing(firestore, transaction, row);
    }
  });
}

export async function stopAllSharing(
  context: ServerContext,
  { userId, now }: CallRequest,
): Promise<void> {
  await Promise.all([
    applyVisibility(context, userId, 'hidden'),
    stopCrewSharing(context, userId),
    revokeAllShareLinks(context, userId, now),
  ]);
}
