import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCredential,
  signOut,
  type AuthCredential,
  type User as AuthUser,
} from 'firebase/auth';
import pTimeout from 'p-timeout';

import { isRefusal } from '../../domain/refusal';
import { SECOND_MS } from '../../domain/time';
import type { SocialCredential } from '../services/socialSignIn';
import type { Unsubscribe } from '../utils/subscription';
import { classifyAuthError } from './authErrors';
import type { FirebaseServices } from './firebase';

const AUTH_TIMEOUT_MS = 20 * SECOND_MS;

export type Credential =
  SocialCredential | { provider: 'password'; email: string; password: string };

export interface Account {
  id: string;
  email: string | null;
  /** The name that a social provider supplied. */
  suggestedName: string | null;
  /** The provider to re-authenticate with. */
  provider: Credential['provider'];
}

async function awaitAuthRequest(request: Promise<unknown>): Promise<void> {
  try {
    await pTimeout(request, { milliseconds: AUTH_TIMEOUT_MS });
  } catch (error) {
    throw classifyAuthError(error);
  }
}

function createAuthCredential(credential: Credential): AuthCredential {
  switch (credential.provider) {
    case 'password':
      return EmailAuthProvider.credential(credential.email, credential.password);
    case 'google':
      return GoogleAuthProvider.credential(credential.idToken);
    case 'apple':
      return new OAuthProvider('apple.com').credential({
        idToken: credential.idToken,
        rawNonce: credential.rawNonce,
      });
  }
}

function createAccount({ uid, email, displayName, providerData }: AuthUser): Account {
  // Apple comes first: deleting the account needs its authorization code.
  const socialProvider = (['apple', 'google'] as const).find(provider =>
    providerData.some(({ providerId }) => providerId === `${provider}.com`),
  );
  return { id: uid, email, suggestedName: displayName, provider: socialProvider ?? 'password' };
}

export function subscribeToAccount(
  { auth }: FirebaseServices,
  onChange: (account: Account | null) => void,
): Unsubscribe {
  return onAuthStateChanged(auth, user => onChange(user && createAccount(user)));
}

export function signInWith({ auth }: FirebaseServices, credential: Credential): Promise<void> {
  return awaitAuthRequest(signInWithCredential(auth, createAuthCredential(credential)));
}

export function registerAccount(
  { auth }: FirebaseServices,
  email: string,
  password: string,
): Promise<void> {
  return awaitAuthRequest(createUserWithEmailAndPassword(auth, email, password));
}

/** Resolves for an unknown `email` too, so that the result does not reveal who has an account. */
export async function requestPasswordReset(
  { auth }: FirebaseServices,
  email: string,
): Promise<void> {
  try {
    await awaitAuthRequest(sendPasswordResetEmail(auth, email));
  } catch (error) {
    if (!isRefusal(error, 'auth/user-not-found')) {
      throw error;
    }
  }
}

export async function reauthenticateWith(
  { auth }: FirebaseServices,
  credential: Credential,
): Promise<void> {
  if (auth.currentUser === null) {
    throw new Error('reauthenticateWith requires auth.currentUser, which is null');
  }
  await awaitAuthRequest(
    reauthenticateWithCredential(auth.currentUser, createAuthCredential(credential)),
  );
}

export function endAuthSession({ auth }: FirebaseServices): Promise<void> {
  return signOut(auth);
}
