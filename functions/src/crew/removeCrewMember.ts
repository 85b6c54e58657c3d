import type { MemberInput } from '../../../domain/crew/endpoints';
import type { CallRequest, ServerContext } from '../core/context';
import { removeFloatPlanContact } from '../floatPlans/removeContact';
import { deleteMemberRows } from './members';

/** Ends a membership or an invite in both directions. A repeated call completes a failed one. */
export async function removeCrewMember(
  context: ServerContext,
  { userId, input: { memberId }, now }: CallRequest<MemberInput>,
): Promise<void> {
  await deleteMemberRows(context.firestore, userId, memberId);
  await removeFloatPlanContact(context, userId, memberId, now);
  await removeFloatPlanContact(context, memberId, userId, now);
}
