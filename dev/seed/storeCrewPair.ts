import type { Firestore } from 'firebase-admin/firestore';

import type { CrewMember } from '../../domain/crew/crew';
import { createSharingMirror } from '../../domain/crew/sharing';
import { getPublicProfile, type User } from '../../domain/user/user';

/** One user of a crew pair, with that user's toggles for the other. */
export interface CrewSide extends Partial<
  Pick<CrewMember, 'shareLocation' | 'shareUntil' | 'trustedContact'>
> {
  user: User;
}

function createMemberRow(owner: CrewSide, member: CrewSide, now: number): CrewMember {
  return {
    ...getPublicProfile(member.user),
    crewId: owner.user.id,
    userId: member.user.id,
    status: 'active',
    shareLocation: owner.shareLocation ?? false,
    shareUntil: owner.shareUntil ?? null,
    trustedContact: owner.trustedContact ?? false,
    ...createSharingMirror(
      member.user,
      { shareLocation: member.shareLocation ?? false, shareUntil: member.shareUntil ?? null },
      now,
    ),
    joinedAt: now,
  };
}

/** Makes both users active members of each other's crew. */
export async function storeCrewPair(
  firestore: Firestore,
  first: CrewSide,
  second: CrewSide,
): Promise<void> {
  const now = Date.now();
  const batch = firestore.batch();
  for (const row of [createMemberRow(first, second, now), createMemberRow(second, first, now)]) {
    batch.set(firestore.doc(`crews/${row.crewId}/members/${row.userId}`), row);
  }
  await batch.commit();
}
