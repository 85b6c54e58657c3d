import { compact } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import { canAddMember, FREE_CREW_LIMIT, type CrewMember } from '../../../domain/crew/crew';
import { SHARE_TOGGLE_OFF, SHARING_MIRROR_OFF } from '../../../domain/crew/sharing';
import { PLUS_REQUIRED, RefusalError } from '../../../domain/refusal';
import { getPublicProfile, type User } from '../../../domain/user/user';

export function getMembersCollection(firestore: Firestore, ownerId: string): CollectionReference {
  return firestore.collection(`crews/${ownerId}/members`);
}

export function getMemberReference(
  firestore: Firestore,
  ownerId: string,
  memberId: string,
): DocumentReference {
  return getMembersCollection(firestore, ownerId).doc(memberId);
}

export async function readMember(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<CrewMember | null> {
  return ((await transaction.get(reference)).data() as CrewMember | undefined) ?? null;
}

/** Runs `query` outside `transaction`, which then locks only the matching rows. */
export async function readMembers(transaction: Transaction, query: Query): Promise<CrewMember[]> {
  const { docs } = await query.select().get();
  return compact(await Promise.all(docs.map(({ ref }) => readMember(transaction, ref))));
}

/** Returns the row of `member` in the crew of `ownerId`, with both toggles off. */
export function createMemberRow(ownerId: string, member: User, now: number): CrewMember {
  return {
    ...getPublicProfile(member),
    ...SHARE_TOGGLE_OFF,
    ...SHARING_MIRROR_OFF,
    crewId: ownerId,
    userId: member.id,
    status: 'active',
    trustedContact: false,
    joinedAt: now,
  };
}

/** Deletes each user's row in the other's crew, atomically. */
export async function deleteMemberRows(
  firestore: Firestore,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  await firestore
    .batch()
    .delete(getMemberReference(firestore, firstUserId, secondUserId))
    .delete(getMemberReference(firestore, secondUserId, firstUserId))
    .commit();
}

/** Refuses when the crew of `caller` or of `inviter` is at the free limit. */
export async function assertCrewCapacity(
  firestore: Firestore,
  transaction: Transaction,
  { caller, inviter }: { caller: User; inviter?: User },
  now: number,
): Promise<void> {
  async function isCrewFull(user: User): Promise<boolean> {
    const activeRows = await transaction.get(
      getMembersCollection(firestore, user.id)
        .where('status', '==', 'active')
        .limit(FREE_CREW_LIMIT),
    );
    return !canAddMember(user, activeRows.size, now);
  }

  if (await isCrewFull(caller)) {
    throw new RefusalError(
      PLUS_REQUIRED,
      `A free crew holds ${FREE_CREW_LIMIT} people. Sternlight Plus has no limit.`,
    );
  }
  if (inviter && (await isCrewFull(inviter))) {
    throw new RefusalError(
      'crew-full',
      `${inviter.displayName}’s crew is full. They can remove someone or get Sternlight Plus.`,
    );
  }
}
