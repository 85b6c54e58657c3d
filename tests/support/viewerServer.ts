import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';

import type { ServerContext } from '../../functions/src/core/context';
import { VIEWER_FUNCTION_NAME } from '../../functions/src/shareLinks/linkUrl';
import { createViewerServer } from '../../functions/src/shareLinks/viewerServer';

/** Serves the viewer function on loopback, under the path that it has when deployed. */
export async function startViewerServer(context: ServerContext, assetsDirectory: string) {
  const application = express();
  const server = application.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  application.use(
    `/${VIEWER_FUNCTION_NAME}`,
    createViewerServer({ ...context, assetsDirectory, getFunctionsBaseUrl: () => origin }),
  );
  return {
    functionUrl: `${origin}/${VIEWER_FUNCTION_NAME}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
