import express, { type Express } from 'express';

import { idSchema } from '../../../domain/endpoint';
import { createAddressRateLimit } from '../core/addressRateLimit';
import type { ServerContext } from '../core/context';
import { findBoatPhoto } from './boatPhoto';

export const MAX_PHOTO_REQUESTS_PER_MINUTE = 600;

/** Serves `boatPhotoUrl`, which needs no sign-in. */
export function createBoatPhotoServer(context: ServerContext): Express {
  const server = express().disable('x-powered-by');
  server.use(createAddressRateLimit(MAX_PHOTO_REQUESTS_PER_MINUTE), async (request, response) => {
    const token = idSchema.safeParse(request.query.token).data;
    const jpeg = token && (await findBoatPhoto(context, token));
    if (jpeg) {
      response.type('jpeg').set('Cache-Control', 'private, max-age=86400').send(jpeg);
    } else {
      response.sendStatus(404);
    }
  });
  return server;
}
