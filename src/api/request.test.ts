import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { setUpLoopbackServer } from '../../tests/support/loopbackServer';
import { requestAccountDeletion } from './accountApi';
import { ConnectionError, ServerError } from './errors';
import type { FirebaseServices } from './firebase';
import { callFunction } from './request';

const createResponse = jest.fn();
const server = setUpLoopbackServer(createResponse);
const app = initializeApp({ projectId: 'demo-request' });

function createClient(userId: string | null) {
  const functions = getFunctions(app, server.getOrigin());
  const firebase = { auth: {}, functions } as FirebaseServices;
  setCurrentUser(firebase, userId);
  return firebase;
}

function setCurrentUser({ auth }: FirebaseServices, userId: string | null) {
  Object.assign(auth, { currentUser: userId === null ? null : { uid: userId } });
}

afterEach(() => jest.restoreAllMocks());

it.each([404, 429, 500, 503])('classifies HTTP status %i as a server error', async status => {
  createResponse.mockReturnValue({ status });

  await expect(callFunction(createClient('owner'), 'test', {})).rejects.toBeInstanceOf(ServerError);
});

it('does not classify a network failure as a server error', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await expect(callFunction(createClient('owner'), 'test', {})).rejects.toMatchObject({
    name: 'ConnectionError',
  });
});

describe('when the account changes during a request', () => {
  const result = { hasAppleRevocationFailed: false };

  beforeEach(() => createResponse.mockReturnValue({ body: { result } }));

  it.each([null, 'stranger'])('discards the response if the user is now %s', async userId => {
    const firebase = createClient('owner');

    const request = callFunction(firebase, 'test', {});
    setCurrentUser(firebase, userId);

    await expect(request).rejects.toBeInstanceOf(ConnectionError);
  });

  it('returns the response if the stored session was still loading', async () => {
    const firebase = createClient(null);

    const request = callFunction(firebase, 'test', {});
    setCurrentUser(firebase, 'owner');

    await expect(request).resolves.toEqual(result);
  });

  it('returns the response of the account deletion that ended the session', async () => {
    const firebase = createClient('owner');

    const request = requestAccountDeletion(firebase, null);
    setCurrentUser(firebase, null);

    await expect(request).resolves.toEqual(result);
  });
});
