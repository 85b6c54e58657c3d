import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import Config from 'react-native-config';

import { setPlatform } from '../../../tests/support/nativePlatform';
import { nativeSocialSignIn } from './nativeSocialSignIn';

jest.mock('react-native-config', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
    Error: { CANCELED: '1001' },
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    ResponseType: { ALL: 'ALL' },
    Scope: { ALL: 'ALL' },
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
  },
}));

const { requestCredential } = nativeSocialSignIn;
const APPLE_CREDENTIAL = {
  provider: 'apple',
  idToken: 'token',
  rawNonce: 'nonce',
  authorizationCode: 'code',
  fullName: 'Sam Carter',
};

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('ios');
  Object.assign(Config, {
    GOOGLE_WEB_CLIENT_ID: 'web-client',
    GOOGLE_IOS_CLIENT_ID: 'ios-client',
    APPLE_SERVICES_ID: 'app.sternlight.signin',
    APPLE_REDIRECT_URL: 'https://sternlight.test/apple',
  });
});

describe('Google', () => {
  beforeEach(() => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
  });

  it('returns the ID token', async () => {
    expect(await requestCredential('google')).toEqual({ provider: 'google', idToken: 'token' });
  });

  it("ends Google's session, so that the next sign-in shows the account chooser", async () => {
    await requestCredential('google');

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('returns null on cancel', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestCredential('google')).toBeNull();
  });

  it('rejects a response without an ID token', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

    await expect(requestCredential('google')).rejects.toThrow('idToken');
  });

  it('names a setting that is empty', async () => {
    Config.GOOGLE_IOS_CLIENT_ID = '';

    await expect(requestCredential('google')).rejects.toThrow('GOOGLE_IOS_CLIENT_ID is not set');
  });
});

describe('Apple on iOS', () => {
  it('returns the token, raw nonce, authorization code and name', async () => {
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'token',
      nonce: 'nonce',
      authorizationCode: 'code',
      fullName: { givenName: 'Sam', familyName: 'Carter' },
    });

    expect(await requestCredential('apple')).toEqual(APPLE_CREDENTIAL);
  });

  it('returns null on cancel', async () => {
    appleAuth.performRequest.mockRejectedValue(Object.assign(new Error(), { code: '1001' }));

    expect(await requestCredential('apple')).toBeNull();
  });

  it('rejects with any other error', async () => {
    const error = Object.assign(new Error('Authorization failed'), { code: '1004' });
    appleAuth.performRequest.mockRejectedValue(error);

    await expect(requestCredential('apple')).rejects.toBe(error);
  });
});

describe('Apple on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('returns the token, raw nonce, authorization code and name', async () => {
    appleAuthAndroid.signIn.mockResolvedValue({
      id_token: 'token',
      nonce: 'nonce',
      code: 'code',
      user: { name: { firstName: 'Sam', lastName: 'Carter' } },
    });

    expect(await requestCredential('apple')).toEqual(APPLE_CREDENTIAL);
  });

  it('returns null on cancel', async () => {
    appleAuthAndroid.signIn.mockRejectedValue(new Error('E_SIGNIN_CANCELLED_ERROR'));

    expect(await requestCredential('apple')).toBeNull();
  });
});
