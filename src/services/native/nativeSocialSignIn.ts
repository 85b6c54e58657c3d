import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { compact } from 'es-toolkit';
import { Platform } from 'react-native';

import type { SocialCredential, SocialSignInService } from '../socialSignIn';
import { getSetting } from './settings';

function requireField(name: string, value: string | null | undefined): string {
  if (!value) {
    throw new Error(`The sign-in response has no ${name}`);
  }
  return value;
}

async function requestGoogleCredential(): Promise<SocialCredential | null> {
  GoogleSignin.configure({
    webClientId: getSetting('GOOGLE_WEB_CLIENT_ID'),
    ...(Platform.OS === 'ios' && { iosClientId: getSetting('GOOGLE_IOS_CLIENT_ID') }),
  });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // Firebase holds the session. Google's own would skip the account chooser at the next sign-in.
  await GoogleSignin.signOut();
  return { provider: 'google', idToken: requireField('idToken', response.data.idToken) };
}

// On both platforms, the library generates a nonce, sends its SHA-256 and returns the raw value.
async function requestAppleCredentialOnIos(): Promise<SocialCredential> {
  const response = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
  });
  return {
    provider: 'apple',
    idToken: requireField('identityToken', response.identityToken),
    rawNonce: response.nonce,
    authorizationCode: requireField('authorizationCode', response.authorizationCode),
    fullName: compact([response.fullName?.givenName, response.fullName?.familyName]).join(' '),
  };
}

async function requestAppleCredentialOnAndroid(): Promise<SocialCredential> {
  appleAuthAndroid.configure({
    clientId: getSetting('APPLE_SERVICES_ID'),
    redirectUri: getSetting('APPLE_REDIRECT_URL'),
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
  });
  const response = await appleAuthAndroid.signIn();
  return {
    provider: 'apple',
    idToken: requireField('id_token', response.id_token),
    rawNonce: requireField('nonce', response.nonce),
    authorizationCode: response.code,
    fullName: compact([response.user?.name?.firstName, response.user?.name?.lastName]).join(' '),
  };
}

function isAppleCancellation(error: Error & { code?: string }): boolean {
  return Platform.OS === 'ios'
    ? error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

async function requestAppleCredential(): Promise<SocialCredential | null> {
  try {
    return Platform.OS === 'ios'
      ? await requestAppleCredentialOnIos()
      : await requestAppleCredentialOnAndroid();
  } catch (error) {
    if (error instanceof Error && isAppleCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export const nativeSocialSignIn: SocialSignInService = {
  requestCredential: provider =>
    provider === 'google' ? requestGoogleCredential() : requestAppleCredential(),
};
