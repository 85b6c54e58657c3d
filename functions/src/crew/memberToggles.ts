import type { MemberInput } from '../../../domain/crew/endpoints';
import { createShareToggle, type SharingRequest } from '../../../domain/crew/sharing';
import { RefusalError } from '../../../domain/refusal';
import type { CallRequest, ServerContext } from '../core/context';
import { assertPlus, requireUser } from '../core/users';
import { getMemberReference, readMember } from './members';
import { writeSharing } from './syncCrewSharing';

function createNotMemberRefusal(): RefusalError {
  return new RefusalError('not-member', 'That person is no longer in your crew.');
}

/** Turning sharing off succeeds on any plan, and also after the member has left. */
export async function setLocationSharing(
  { firestore }: ServerContext,
  { userId, input, now }: CallRequest<MemberInput & SharingRequest>,
): Promise<void> {
  // A phone clock that is ahead must not lengthen the duration.
  const toggle = createShareToggle({ ...input, requestedAt: Math.min(input.requestedAt, now) });

  await firestore.runTransaction(async transaction => {
    const sharer = await requireUser(firestore, userId, transaction);
    if (input.shareLocation) {
      assertPlus(sharer, now);
    }
    const row = await readMember(
      transaction,
      getMemberReference(firestore, userId, input.memberId),
    );
    if (row?.status === 'active') {
      writeSharing(firestore, transaction, { sharer, row: { ...row, ...toggle } }, now);
    } else if (input.shareLocation) {
      throw createNotMemberRefusal();
    }
  });
}

export async function setTrustedContact(
  { firestore }: ServerContext,
  {
    userId,
    input: { memberId, trustedContact },
  }: CallRequest<MemberInput & { trustedContact: boolean }>,
): Promise<void> {
  const reference = getMemberReference(firestore, userId, memberId);
  await firestore.runTransaction(async transaction => {
    if ((await readMember(transaction, reference))?.status === 'active') {
      transaction.update(reference, { trustedContact });
    } else if (trustedContact) {
      throw createNotMemberRefusal();
    }
  });
}
