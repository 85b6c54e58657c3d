import type { AppleAuthorization } from '../../../domain/user/accountDeletion';
import type { ServerContext } from '../core/context';
import { getFunctionsBaseUrl, requireSetting } from '../core/settings';
import { APPLE_ID_ORIGIN, revokeAppleAuthorization } from './appleTokenRevoker';

const PRIVATE_KEY_SECRET = 'APPLE_SIGN_IN_PRIVATE_KEY';

export interface AccountDependencies {
  getFunctionsBaseUrl: () => string;
  revokeAppleToken: (authorization: AppleAuthorization) => Promise<void>;
  /** Secret Manager names that `revokeAppleToken` reads. */
  appleSignInSecrets: string[];
}

export type AccountContext = ServerContext & AccountDependencies;

export function createAccountDependencies(): AccountDependencies {
  return {
    getFunctionsBaseUrl,
    appleSignInSecrets: [PRIVATE_KEY_SECRET],
    revokeAppleToken: authorization =>
      revokeAppleAuthorization(
        {
          baseUrl: APPLE_ID_ORIGIN,
          teamId: requireSetting('APPLE_TEAM_ID'),
          keyId: requireSetting('APPLE_SIGN_IN_KEY_ID'),
          privateKey: requireSetting(PRIVATE_KEY_SECRET),
          bundleId: requireSetting('APPLE_BUNDLE_ID'),
          serviceId: requireSetting('APPLE_SERVICES_ID'),
          redirectUri: requireSetting('APPLE_REDIRECT_URL'),
        },
        authorization,
      ),
  };
}
