import { randomInt } from 'node:crypto';

import type { Firestore, Transaction } from 'firebase-admin/firestore';

import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_CODE_LIFETIME_MS,
  isInviteExpired,
  type Crew,
} from '../../../domain/crew/inviteCode';
import type { CallRequest, ServerContext } from '../core/context';
import { requireUser } from '../core/users';
import { assertCrewCapacity, getMemberReference, getMembersCollection } from './members';

export async function findCrewByCode(
  firestore: Firestore,
  transaction: Transaction,
  inviteCode: string,
): Promise<Crew | null> {
  const query = firestore.collection('crews').where('inviteCode', '==', inviteCode).limit(1);
  const { docs } = await transaction.get(query);
  return docs.length === 0 ? null : (docs[0].data() as Crew);
}

async function generateUnusedCode(firestore: Firestore, transaction: Transaction): Promise<string> {
  while (true) {
    const code = Array.from(
      { length: INVITE_CODE_LENGTH },
      () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
    ).join('');
    if ((await findCrewByCode(firestore, transaction, code)) === null) {
      return code;
    }
  }
}

/** A new code also cancels the invites of everyone who entered the old one and did not accept. */
export function createInviteCode(
  { firestore }: ServerContext,
  { userId, input, now }: CallRequest<{ shouldReplace: boolean }>,
): Promise<Crew> {
  return firestore.runTransaction(async transaction => {
    const caller = await requireUser(firestore, userId, transaction);
    await assertCrewCapacity(firestore, transaction, { caller }, now);
    const reference = firestore.doc(`crews/${userId}`);
    const storedCrew = (await transaction.get(reference)).data() as Crew | undefined;
    if (storedCrew && !input.shouldReplace && !isInviteExpired(storedCrew, now)) {
      return storedCrew;
    }

    const crew: Crew = {
      id: userId,
      ownerId: userId,
      inviteCode: await generateUnusedCode(firestore, transaction),
      inviteExpiresAt: now + INVITE_CODE_LIFETIME_MS,
      createdAt: storedCrew?.createdAt ?? now,
    };
    const sentInvites = await transaction.get(
      getMembersCollection(firestore, userId).where('inviterId', '==', userId),
    );
    for (const invite of sentInvites.docs) {
      transaction.delete(invite.ref).delete(getMemberReference(firestore, invite.id, userId));
    }
    transaction.set(reference, crew);
    return crew;
  });
}
