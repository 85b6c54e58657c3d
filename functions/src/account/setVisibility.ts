import type { Visibility } from '../../../domain/user/user';
import type { CallRequest, ServerContext } from '../core/context';
import { requireUser } from '../core/users';

/** Changes the profile and the stored position together, so that nearby queries follow at once. */
export async function applyVisibility(
  { firestore }: ServerContext,
  userId: string,
  visibility: Visibility,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    await requireUser(firestore, userId, transaction);
    const position = await transaction.get(firestore.doc(`positions/${userId}`));
    transaction.update(firestore.doc(`users/${userId}`), { visibility });
    if (position.exists) {
      transaction.update(position.ref, { visibility });
    }
  });
}

export function setVisibility(
  context: ServerContext,
  { userId, input }: CallRequest<{ visibility: Visibility }>,
): Promise<void> {
  return applyVisibility(context, userId, input.visibility);
}
