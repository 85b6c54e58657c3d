import { memoize } from 'es-toolkit';

import { isInvite } from '../../../domain/crew/crew';
import { isInviteExpired } from '../../../domain/crew/inviteCode';
import type { ServerContext } from '../core/context';
import { processDocuments } from '../core/paging';
import { getMemberReference, readMember } from './members';
import { syncCrewSharing } from './syncCrewSharing';

/**
 * Ends sharing whose end time or plan has expired. Rules evaluate `request.time` only when a
 * listener opens, so the stored mirror must change for an open listener to lose access.
 */
export async function endExpiredCrewSharing(context: ServerContext, now: number): Promise<void> {
  const { firestore } = context;
  // Several rows can name one sharer, whose single transaction covers them all.
  const syncSharer = memoize((sharerId: string) => syncCrewSharing(context, sharerId, now));

  await processDocuments(
    firestore.collectionGroup('members').where('sharingEndsAt', '<=', now),
    viewerRow => syncSharer(viewerRow.id),
  );
  // A plan that was shortened after the last sync expires before its `sharingEndsAt`.
  await processDocuments(
    firestore.collection('users').where('plan', '==', 'plus').where('planExpiresAt', '<=', now),
    user => syncSharer(user.id),
  );
}

export async function deleteExpiredCrewInvites(
  { firestore }: ServerContext,
  now: number,
): Promise<void> {
  await processDocuments(
    firestore.collectionGroup('members').where('inviteExpiresAt', '<=', now),
    row =>
      firestore.runTransaction(async transaction => {
        // The row may have been renewed or deleted since the query.
        const invite = await readMember(transaction, row.ref);
        if (invite && isInvite(invite) && isInviteExpired(invite, now)) {
          transaction.delete(row.ref);
          transaction.delete(getMemberReference(firestore, invite.userId, invite.crewId));
        }
      }),
  );
}
