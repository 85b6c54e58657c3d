import type { SocialSignInService } from '../../src/services/socialSignIn';

const FULL_NAME = 'Alex Rivera';

/** The Auth emulator accepts a JSON object of claims in place of a signed ID token. */
export const fakeSocialSignIn: SocialSignInService = {
  async requestCredential(provider) {
    const idToken = JSON.stringify({
      sub: `${provider}-user`,
      email: `${provider}@sternlight.test`,
      email_verified: true,
      ...(provider === 'google' && { name: FULL_NAME }),
    });
    return provider === 'google'
      ? { provider, idToken }
      : {
          provider,
          idToken,
          rawNonce: 'nonce',
          authorizationCode: 'authorization-code',
          fullName: FULL_NAME,
        };
  },
};
