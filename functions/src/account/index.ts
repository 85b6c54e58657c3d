import { isEqual } from 'es-toolkit';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';

import { deleteAccountEndpoint } from '../../../domain/user/accountDeletion';
import { removeBoatPhotoEndpoint, setBoatPhotoEndpoint } from '../../../domain/user/boatPhoto';
import { getPublicProfile, setVisibilityEndpoint, type User } from '../../../domain/user/user';
import { createCallable } from '../core/callable';
import type { ServerFeature } from '../core/context';
import { MAX_RATE_LIMITED_INSTANCES } from '../core/instanceRateLimit';
import { removeBoatPhoto, setBoatPhoto } from './boatPhoto';
import { createBoatPhotoServer } from './boatPhotoServer';
import { deleteAccount, purgeDeletedAccounts } from './deleteAccount';
import type { AccountContext } from './dependencies';
import { updateProfileCopies } from './profileCopies';
import { setVisibility } from './setVisibility';

export function createAccountFeature(context: AccountContext): ServerFeature {
  return {
    functions: {
      ...createCallable(context, setVisibilityEndpoint, setVisibility),
      ...createCallable(context, setBoatPhotoEndpoint, setBoatPhoto, { memory: '512MiB' }),
      ...createCallable(context, removeBoatPhotoEndpoint, removeBoatPhoto),
      ...createCallable(context, deleteAccountEndpoint, deleteAccount, {
        secrets: context.appleSignInSecrets,
      }),
      updateProfileCopies: onDocumentUpdated(
        { document: 'users/{userId}', retry: true },
        async ({ data, params }) => {
          const previousProfile = getPublicProfile(data?.before.data() as User);
          const currentProfile = getPublicProfile(data?.after.data() as User);
          if (!isEqual(previousProfile, currentProfile)) {
            await updateProfileCopies(context, params.userId);
          }
        },
      ),
      boatPhoto: onRequest(
        { maxInstances: MAX_RATE_LIMITED_INSTANCES },
        createBoatPhotoServer(context),
      ),
    },
    jobs: [
      {
        name: 'purgeDeletedAccounts',
        intervalMinutes: 60,
        run: now => purgeDeletedAccounts(context, now),
      },
    ],
  };
}
