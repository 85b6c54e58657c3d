import { FirebaseAuthError } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';

import { RefusalError } from '../../../domain/refusal';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { AppleAuthorization } from '../../../domain/user/accountDeletion';
import { deleteAlertsData } from '../alerts/userData';
import { deleteBillingData } from '../billing/userData';
import type { CallRequest, ServerContext } from '../core/context';
import { processDocuments } from '../core/paging';
import { deleteCrewData } from '../crew/userData';
import { deleteFloatPlansData } from '../floatPlans/userData';
import { deletePushData } from '../push/userData';
import { deleteShareLinksData } from '../shareLinks/userData';
import { deleteSosData } from '../sos/userData';
import type { AccountContext } from './dependencies';

const MAX_AUTHENTICATION_AGE_MS = 5 * MINUTE_MS;
/** Longer than an ID token's lifetime. Until then the marker makes the rules refuse the user. */
export const DELETION_MARKER_LIFETIME_MS = 2 * HOUR_MS;

async function deleteLogin({ auth }: ServerContext, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
      throw error;
    }
  }
}

async function stopSignInAndSharing(
  context: ServerContext,
  userId: string,
  now: number,
): Promise<void> {
  await Promise.all([
    deleteLogin(context, userId),
    deleteBillingData(context, userId),
    deleteCrewData(context, userId),
    deleteFloatPlansData(context, userId, now),
    deletePushData(context, userId),
    deleteShareLinksData(context, userId),
    deleteSosData(context, userId),
  ]);
}

/** Stops sign-in and sharing now, and leaves a marker for `purgeDeletedAccounts`. */
export async function deleteAccount(
  context: AccountContext,
  {
    userId,
    input,
    now,
    authenticatedAt = 0,
  }: CallRequest<{ appleAuthorization: AppleAuthorization | null }>,
): Promise<{ hasAppleRevocationFailed: boolean }> {
  if (now - authenticatedAt > MAX_AUTHENTICATION_AGE_MS) {
    throw new RefusalError('reauthentication-required', 'Confirm it’s you, then try again.');
  }

  const { firestore } = context;
  await firestore
    .batch()
    .set(firestore.doc(`accountDeletions/${userId}`), { requestedAt: now })
    .delete(firestore.doc(`users/${userId}`))
    .delete(firestore.doc(`positions/${userId}`))
    .delete(firestore.doc(`boatPhotos/${userId}`))
    .commit();

  let hasAppleRevocationFailed = false;
  if (input.appleAuthorization !== null) {
    await context.revokeAppleToken(input.appleAuthorization).catch(error => {
      logger.error('Failed to revoke an Apple token', error);
      hasAppleRevocationFailed = true;
    });
  }
  await stopSignInAndSharing(context, userId, now);
  return { hasAppleRevocationFailed };
}

/** Repeats every step for each marker, so that a run resumes whatever an earlier one left. */
export function purgeDeletedAccounts(context: ServerContext, now: number): Promise<number> {
  const { firestore } = context;
  return processDocuments(firestore.collection('accountDeletions'), async marker => {
    const userId = marker.id;
    await stopSignInAndSharing(context, userId, now);
    await deleteAlertsData(context, userId);
    await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
    if (now - marker.get('requestedAt') >= DELETION_MARKER_LIFETIME_MS) {
      await marker.ref.delete();
    }
  });
}
