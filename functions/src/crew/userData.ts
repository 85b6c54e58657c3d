import { getPublicProfile, type User } from '../../../domain/user/user';
import type { ServerContext } from '../core/context';
import { deleteMemberRows, getMemberReference, getMembersCollection, readMembers } from './members';

/** Deletes the user's invite code and crew, and their row in every other crew. */
export async function deleteCrewData({ firestore }: ServerContext, userId: string): Promise<void> {
  await firestore.doc(`crews/${userId}`).delete();
  const rows = await getMembersCollection(firestore, userId).get();
  await Promise.all(rows.docs.map(row => deleteMemberRows(firestore, userId, row.id)));
}

export async function updateCrewProfileCopies(
  { firestore }: ServerContext,
  user: User,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const rows = await readMembers(transaction, getMembersCollection(firestore, user.id));
    for (const row of rows) {
      transaction.update(getMemberReference(firestore, row.userId, user.id), {
        ...getPublicProfile(user),
        boatPhotoUrl: row.status === 'active' ? user.boatPhotoUrl : null,
      });
    }
  });
}
