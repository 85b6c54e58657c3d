import { FirebaseError } from 'firebase/app';

import { RefusalError } from '../../domain/refusal';
import { ConnectionError } from './errors';

const WRONG_CREDENTIALS_MESSAGE = 'That email and password don’t match. Check them and try again.';

const REFUSAL_MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'That email address isn’t valid.',
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/account-exists-with-different-credential':
    'That email already has an account. Sign in the way you did before.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, or reset your password.',
  'auth/user-disabled': 'This account has been closed.',
  'auth/user-mismatch': 'That is a different account. Use the one you signed in with.',
};

export function classifyAuthError(error: unknown): RefusalError | ConnectionError {
  if (!(error instanceof FirebaseError) || error.code === 'auth/network-request-failed') {
    return new ConnectionError(error);
  }
  return new RefusalError(
    error.code,
    REFUSAL_MESSAGES[error.code] ?? `Sign-in was refused (${error.code}).`,
  );
}
