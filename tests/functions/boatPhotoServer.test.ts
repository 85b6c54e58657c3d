import { once } from 'node:events';

import { range } from 'es-toolkit';
import pMap from 'p-map';

import {
  createBoatPhotoServer,
  MAX_PHOTO_REQUESTS_PER_MINUTE,
} from '../../functions/src/account/boatPhotoServer';
import { NOW } from '../support/builders';
import { setUpServerContext } from '../support/serverContext';

const context = setUpServerContext();
let server;

function fetchPhoto(token) {
  return fetch(`http://127.0.0.1:${server.address().port}/?token=${token}`);
}

beforeEach(async () => {
  server = createBoatPhotoServer(context).listen(0, '127.0.0.1');
  await once(server, 'listening');
  await context.firestore
    .doc('boatPhotos/owner')
    .set({ token: 'token', jpeg: Buffer.from('JPEG') });
});

afterEach(() => {
  server.close().closeAllConnections();
  jest.restoreAllMocks();
});

it('serves the photo of a token', async () => {
  expect(await (await fetchPhoto('token')).text()).toBe('JPEG');
});

it.each(['unknown', ''])('returns 404 for the token "%s"', async token => {
  expect((await fetchPhoto(token)).status).toBe(404);
});

it('returns 429 past the rate limit', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  await pMap(range(MAX_PHOTO_REQUESTS_PER_MINUTE), () => fetchPhoto(''), { concurrency: 4 });

  expect((await fetchPhoto('token')).status).toBe(429);
});
