import { isInvite, isReceivedInvite } from '../../../domain/crew/crew';
import type { MemberInput } from '../../../domain/crew/endpoints';
import { isInviteExpired } from '../../../domain/crew/inviteCode';
import type { PushPayload } from '../../../domain/push/push';
import { RefusalError } from '../../../domain/refusal';
import { DAY_MS } from '../../../domain/time';
import type { User } from '../../../domain/user/user';
import type { CallRequest, ServerContext } from '../core/context';
import { requireUser } from '../core/users';
import { runTransactionWithPushes } from '../push/runTransactionWithPushes';
import { assertCrewCapacity, createMemberRow, getMemberReference, readMember } from './members';

function createJoinedPayload(member: User, now: number): PushPayload {
  return {
    eventId: `crew-joined-${member.id}-${now}`,
    channel: 'updates',
    title: `${member.displayName} joined your crew`,
    body: 'Choose whether they see your location and get your private SOS.',
    target: { type: 'crew', id: member.id },
    expiresAt: now + DAY_MS,
    subjectUserId: member.id,
  };
}

/** Makes the caller and the inviter `input.memberId` active in each other's crew. */
export async function acceptCrewInvite(
  context: ServerContext,
  { userId, input: { memberId: inviterId }, now }: CallRequest<MemberInput>,
): Promise<void> {
  const { firestore } = context;
  const inviterRow = getMemberReference(firestore, userId, inviterId);
  const callerRow = getMemberReference(firestore, inviterId, userId);

  await runTransactionWithPushes(context, now, async (transaction, queuePushes) => {
    const invite = await readMember(transaction, inviterRow);
    if (invite?.status === 'active') {
      return;
    }
    if (!invite || !isInvite(invite) || !isReceivedInvite(invite) || isInviteExpired(invite, now)) {
      throw new RefusalError('invite-ended', 'This invite has ended. Ask for a new code.');
    }
    const caller = await requireUser(firestore, userId, transaction);
    const inviter = await requireUser(firestore, inviterId, transaction);
    await assertCrewCapacity(firestore, transaction, { caller, inviter }, now);

    transaction.set(inviterRow, createMemberRow(userId, inviter, now));
    transaction.set(callerRow, createMemberRow(inviterId, caller, now));
    queuePushes([{ userIds: [inviterId], payload: createJoinedPayload(caller, now) }]);
  });
}
