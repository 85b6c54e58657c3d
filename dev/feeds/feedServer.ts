import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export const FEED_HOST = '127.0.0.1';

/** Text is sent as it is and an object as JSON. Undefined gives status 404. */
export type FeedBody = string | object | undefined;

export interface FeedServer {
  origin: string;
  close(): Promise<void>;
}

/** Serves feeds on loopback. The default `port` lets the system choose a free one. */
export async function startFeedServer(
  getBody: (path: string) => FeedBody | Promise<FeedBody>,
  port = 0,
): Promise<FeedServer> {
  const server = createServer(async (request, response) => {
    const body = await getBody(request.url ?? '/');
    response.statusCode = body === undefined ? 404 : 200;
    response.end(typeof body === 'object' ? JSON.stringify(body) : body);
  });
  await once(server.listen(port, FEED_HOST), 'listening');
  return {
    origin: `http://${FEED_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
