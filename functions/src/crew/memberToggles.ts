import type { MemberInput } from '../../../domain/crew/endpoints';
import { createShareToggle, type SharingRequest } from '../../../domain/crew/sharing';
import { RefusalError } from '../../../domain/refusal';
import type { CallRequest, ServerContext } from '../core/context';
import { assertNotSuperseded } from '../core/requestOrder';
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
  // A phone clock that is ahead must neither lengthen the duration nor supersede later requests.
  const shareRequestedAt = Math.min(input.requestedAt, now);
  const toggle = createShareToggle({ ...input, requestedAt: shareRequestedAt });
  const reference = getMemberReference(firestore, userId, input.memberId);

  await firestore.runTransaction(async transaction => {
    const sharer = await requireUser(firestore, userId, transaction);
    const row = await readMember(transaction, reference);
    if (input.shareLocation) {
      assertPlus(sharer, now);
      assertNotSuperseded(input.requestedAt, row?.shareRequestedAt);
    }
    if (row?.status === 'active') {
      transaction.update(reference, { shareRequestedAt });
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
