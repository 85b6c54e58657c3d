import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { PLUS_REQUIRED, RefusalError } from '../../../domain/refusal';
import { hasPlus, type User } from '../../../domain/user/user';

/** Reads `users/{userId}`, inside `transaction` when given. Refuses when it does not exist. */
export async function requireUser(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const reference = firestore.doc(`users/${userId}`);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  if (!snapshot.exists) {
    throw new RefusalError('profile-missing', 'This account has no profile. Sign in again.');
  }
  return snapshot.data() as User;
}

export function assertPlus(user: User, now: number): void {
  if (!hasPlus(user, now)) {
    throw new RefusalError(PLUS_REQUIRED, 'This needs Sternlight Plus.');
  }
}
