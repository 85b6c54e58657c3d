import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { User, VisibilityRequest } from '../../../domain/user/user';
import type { CallRequest, ServerContext } from '../core/context';
import { assertNotSuperseded } from '../core/requestOrder';
import { requireUser } from '../core/users';

/** Changes the profile and the stored position together, so that nearby queries follow at once. */
export async function writeVisibility(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  fields: Pick<User, 'visibility' | 'visibilityRequestedAt'>,
): Promise<void> {
  const position = await transaction.get(firestore.doc(`positions/${userId}`));
  transaction.update(firestore.doc(`users/${userId}`), fields);
  if (position.exists) {
    transaction.update(position.ref, { visibility: fields.visibility });
  }
}

export async function setVisibility(
  { firestore }: ServerContext,
  { userId, input, now }: CallRequest<VisibilityRequest>,
): Promise<void> {
  const { visibility, requestedAt } = input;
  // A phone clock that is ahead must not supersede later requests.
  const visibilityRequestedAt = Math.min(requestedAt, now);

  await firestore.runTransaction(async transaction => {
    const user = await requireUser(firestore, userId, transaction);
    if (visibility === 'visible') {
      assertNotSuperseded(requestedAt, user.visibilityRequestedAt);
    }
    await writeVisibility(firestore, transaction, userId, { visibility, visibilityRequestedAt });
  });
}
