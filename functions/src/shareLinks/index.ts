import { onRequest } from 'firebase-functions/https';

import {
  createShareLinkEndpoint,
  revokeShareLinkEndpoint,
} from '../../../domain/shareLinks/shareLink';
import { createCallable } from '../core/callable';
import type { ServerFeature } from '../core/context';
import { MAX_RATE_LIMITED_INSTANCES } from '../core/instanceRateLimit';
import { createShareLink } from './createShareLink';
import type { ShareLinksContext } from './dependencies';
import { deleteExpiredShareLinks } from './linkStore';
import { VIEWER_FUNCTION_NAME } from './linkUrl';
import { revokeShareLink } from './revokeShareLinks';
import { createViewerServer } from './viewerServer';

export function createShareLinksFeature(context: ShareLinksContext): ServerFeature {
  return {
    functions: {
      ...createCallable(context, createShareLinkEndpoint, createShareLink),
      ...createCallable(context, revokeShareLinkEndpoint, revokeShareLink),
      [VIEWER_FUNCTION_NAME]: onRequest(
        { maxInstances: MAX_RATE_LIMITED_INSTANCES },
        createViewerServer(context),
      ),
    },
    jobs: [
      {
        name: 'deleteExpiredShareLinks',
        intervalMinutes: 60,
        run: now => deleteExpiredShareLinks(context, now),
      },
    ],
  };
}
