export type SocialProvider = 'apple' | 'google';

export type SocialCredential =
  | { provider: 'google'; idToken: string }
  | {
      provider: 'apple';
      idToken: string;
      rawNonce: string;
      authorizationCode: string;
      /** Apple's ID token has no name. It supplies one at the first authorization; later it is empty. */
      fullName: string;
    };

export interface SocialSignInService {
  /** Shows the provider's native prompt. Resolves to null when the user cancels it. */
  requestCredential(provider: SocialProvider): Promise<SocialCredential | null>;
}
