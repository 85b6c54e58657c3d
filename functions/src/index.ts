import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccountDependencies } from './account/dependencies';
import { createAlertsDependencies } from './alerts/dependencies';
import { createBillingDependencies } from './billing/dependencies';
import { createFunctions } from './createFunctions';
import { createPlacesDependencies } from './places/dependencies';
import { createFirestorePushSender } from './push/firestorePushSender';
import { createShareLinksDependencies } from './shareLinks/dependencies';

const app = initializeApp();
const firestore = getFirestore(app);

module.exports = createFunctions({
  firestore,
  auth: getAuth(app),
  pushSender: createFirestorePushSender(firestore),
  ...createAccountDependencies(),
  ...createAlertsDependencies(),
  ...createBillingDependencies(),
  ...createPlacesDependencies(),
  ...createShareLinksDependencies(),
});
