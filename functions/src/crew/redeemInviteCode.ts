import type { CrewInvite } from '../../../domain/crew/crew';
import type { Inviter } from '../../../domain/crew/endpoints';
import { isInviteExpired, type Crew } from '../../../domain/crew/inviteCode';
import { RefusalError } from '../../../domain/refusal';
import { HOUR_MS } from '../../../domain/time';
import type { User } from '../../../domain/user/user';
import type { CallRequest, ServerContext } from '../core/context';
import { consumeRateLimit, type RateLimit } from '../core/rateLimit';
import { requireUser } from '../core/users';
import { findCrewByCode } from './createInviteCode';
import { assertCrewCapacity, createMemberRow, getMemberReference, readMember } from './members';

export const INVITE_CODE_RATE_LIMIT: RateLimit = {
  name: 'inviteCode',
  maxAttempts: 10,
  windowMs: HOUR_MS,
  message: 'You’ve tried too many codes.',
};

function createInviteRow(ownerId: string, member: User, crew: Crew, now: number): CrewInvite {
  return {
    ...createMemberRow(ownerId, member, now),
    status: 'invited',
    boatPhotoUrl: null,
    joinedAt: null,
    inviterId: crew.ownerId,
    inviteExpiresAt: crew.inviteExpiresAt,
  };
}

/** Makes the caller `invited` to the crew that owns `input.code`, and returns its owner. */
export async function redeemInviteCode(
  { firestore }: ServerContext,
  { userId, input, now }: CallRequest<{ code: string }>,
): Promise<Inviter> {
  // A deleted account's token stays valid for an hour and must not store a rate limit.
  await requireUser(firestore, userId);
  // Counting before the lookup also limits concurrent guesses.
  await consumeRateLimit(firestore, userId, INVITE_CODE_RATE_LIMIT, now);

  return firestore.runTransaction(async transaction => {
    const caller = await requireUser(firestore, userId, transaction);
    const crew = await findCrewByCode(firestore, transaction, input.code);
    if (crew === null) {
      throw new RefusalError('code-unknown', 'No crew has that code. Check it and try again.');
    }
    if (crew.ownerId === userId) {
      throw new RefusalError(
        'code-own',
        'That’s your own code. Send it to the person you’re inviting.',
      );
    }
    if (isInviteExpired(crew, now)) {
      throw new RefusalError('code-expired', 'That code has expired. Ask for a new one.');
    }
    const inviter = await requireUser(firestore, crew.ownerId, transaction);
    const inviterRow = getMemberReference(firestore, userId, inviter.id);
    if ((await readMember(transaction, inviterRow))?.status === 'active') {
      throw new RefusalError('already-member', `You’re already in ${inviter.displayName}’s crew.`);
    }
    await assertCrewCapacity(firestore, transaction, { caller, inviter }, now);

    const callerRow = getMemberReference(firestore, inviter.id, userId);
    transaction.set(inviterRow, createInviteRow(userId, inviter, crew, now));
    transaction.set(callerRow, createInviteRow(inviter.id, caller, crew, now));
    return { userId: inviter.id, displayName: inviter.displayName, boatName: inviter.boatName };
  });
}
