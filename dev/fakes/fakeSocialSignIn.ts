import type { SocialSignInService } from '../../src/services/socialSignIn';

/** The Auth emulator accepts a JSON object of claims in place of a signed ID token. */
export const fakeSocialSignIn: SocialSignInService = {
  async requestCredential(provider) {
    const idToken = JSON.stringify({
      sub: `${provider}-user`,
      email: `${provider}@sternlight.test`,
      email_verified: true,
      name: 'Alex Rivera',
    });
    return provider === 'google'
      ? { provider, idToken }
      : { provider, idToken, rawNonce: 'nonce', authorizationCode: 'authorization-code' };
  },
};
