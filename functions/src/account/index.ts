import { onRequest } from 'firebase-functions/https';

import { idSchema } from '../../../domain/endpoint';
import { removeBoatPhotoEndpoint, setBoatPhotoEndpoint } from '../../../domain/user/boatPhoto';
import { setVisibilityEndpoint } from '../../../domain/user/user';
import { createCallable } from '../core/callable';
import type { ServerFeature } from '../core/context';
import { findBoatPhoto, removeBoatPhoto, setBoatPhoto } from './boatPhoto';
import type { AccountContext } from './dependencies';
import { setVisibility } from './setVisibility';

export function createAccountFeature(context: AccountContext): ServerFeature {
  return {
    functions: {
      ...createCallable(context, setVisibilityEndpoint, setVisibility),
      ...createCallable(context, setBoatPhotoEndpoint, setBoatPhoto, { memory: '512MiB' }),
      ...createCallable(context, removeBoatPhotoEndpoint, removeBoatPhoto),
      boatPhoto: onRequest(async (request, response) => {
        const token = idSchema.safeParse(request.query.token).data;
        const jpeg = token && (await findBoatPhoto(context, token));
        if (jpeg) {
          response.type('jpeg').set('Cache-Control', 'private, max-age=86400').send(jpeg);
        } else {
          response.sendStatus(404);
        }
      }),
    },
    jobs: [],
  };
}
