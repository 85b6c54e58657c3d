import type { ServerDependencies } from '../../functions/src/createFunctions';
import { createPlacesDependencies } from '../../functions/src/places/dependencies';
import { createFirestorePushSender } from '../../functions/src/push/firestorePushSender';
import { getEmulatorAdmin } from '../emulatorAdmin';
import { createDevAccountDependencies } from './accountDependencies';
import { createDevAlertsDependencies } from './alertsDependencies';
import { createDevBillingDependencies } from './billingDependencies';
import { createDevShareLinksDependencies } from './shareLinksDependencies';

/** The production push sender and gazetteer, with fakes for every external service. */
export function createDevDependencies(): ServerDependencies {
  const { auth, firestore } = getEmulatorAdmin();
  return {
    auth,
    firestore,
    pushSender: createFirestorePushSender(firestore),
    ...createDevAccountDependencies(),
    ...createDevAlertsDependencies(),
    ...createDevBillingDependencies(),
    ...createPlacesDependencies(),
    ...createDevShareLinksDependencies(),
  };
}
