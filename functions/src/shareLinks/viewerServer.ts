import path from 'node:path';

import compression from 'compression';
import express, { type Express } from 'express';
import { z } from 'zod';

import { LINK_ENDED_MESSAGE } from '../../../domain/shareLinks/shareLink';
import { createAddressRateLimit } from '../core/addressRateLimit';
import type { ShareLinksContext } from './dependencies';
import { buildLinkUrl } from './linkUrl';
import { readViewerUpdate } from './readViewerUpdate';

const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  // react-native-web writes its rules into a style element.
  "style-src 'self' 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const PRIVACY_HEADERS = {
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};
const NO_STORE_HEADERS = { 'Cache-Control': 'no-store' };

/** Enough for 50 open pages behind one IP address. */
export const MAX_POLLS_PER_MINUTE = 600;

const cursorSchema = z.record(z.string(), z.coerce.number().int().nonnegative());

/** The page uses relative URLs, because the function's path prefix differs on the emulator. */
export function createViewerServer(context: ShareLinksContext): Express {
  const viewerDirectory = path.join(context.assetsDirectory, 'viewer');
  const server = express().disable('x-powered-by').enable('strict routing');

  server.use(compression(), (_request, response, next) => {
    response.set(PRIVACY_HEADERS);
    next();
  });
  server.use('/assets/charts', express.static(path.join(context.assetsDirectory, 'charts')));
  server.use('/assets/viewer', express.static(viewerDirectory));

  server.get('/:token/live', (_request, response) => {
    response.set(NO_STORE_HEADERS).sendFile('index.html', { root: viewerDirectory });
  });
  server.use('/:token/updates', createAddressRateLimit(MAX_POLLS_PER_MINUTE));
  server.get('/:token/updates', async ({ params: { token }, query }, response) => {
    response.set(NO_STORE_HEADERS);
    const cursor = cursorSchema.safeParse(query).data;
    if (cursor === undefined) {
      response.status(400).json({ error: 'Each query value must be a non-negative integer' });
      return;
    }
    response.json(await readViewerUpdate(context, { token, cursor, now: Date.now() }));
  });
  // Matches a pasted URL that is truncated after the token or has trailing punctuation.
  server.get('/:token{/:suffix}{/}', ({ params }, response) => {
    response.redirect(buildLinkUrl(context, params.token));
  });
  server.use((_request, response) => {
    response.status(404).type('text').send(LINK_ENDED_MESSAGE);
  });
  return server;
}
