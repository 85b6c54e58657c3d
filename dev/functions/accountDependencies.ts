import * as logger from 'firebase-functions/logger';

import type { AccountDependencies } from '../../functions/src/account/dependencies';
import { FUNCTIONS_BASE_URL } from '../emulators';

export function createDevAccountDependencies(): AccountDependencies {
  return {
    getFunctionsBaseUrl: () => FUNCTIONS_BASE_URL,
    revokeAppleToken: async () => logger.info('Skipped revocation of a fake Apple authorization'),
    appleSignInSecrets: [],
  };
}
