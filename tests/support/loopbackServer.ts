import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface RecordedRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** Runs a JSON server on loopback for the test file. `requests` is emptied before each test. */
export function setUpLoopbackServer(
  createResponse: (request: RecordedRequest) => { status?: number; body?: unknown },
) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (message, response) => {
    const request = {
      method: message.method!,
      url: message.url!,
      headers: message.headers,
      body: await text(message),
    };
    requests.push(request);
    const { status = 200, body } = createResponse(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  beforeEach(() => {
    requests.length = 0;
  });
  afterAll(() => server.close().closeAllConnections());
  return {
    requests,
    getOrigin: () => `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  };
}
