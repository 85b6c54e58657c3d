import { randomUUID } from 'node:crypto';

import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { EMULATOR_ENVIRONMENT } from '../../dev/emulators';
import { createFakePushSender } from '../../dev/fakes/fakePushSender';
import type { User } from '../../domain/user/user';
import type { ServerContext } from '../../functions/src/core/context';
import type { RateLimit } from '../../functions/src/core/rateLimit';
import { buildPushDevice, buildUser, NOW } from './builders';

/** Returns a context on the test file's own emulator project, which is emptied after each test. */
export function setUpServerContext() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const context = { ...getEmulatorAdmin(projectId), pushSender: createFakePushSender() };
  const documentsUrl = `http://${EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`;

  afterEach(async () => {
    context.pushSender.sentMessages.length = 0;
    context.pushSender.failingTokens.clear();
    await fetch(documentsUrl, { method: 'DELETE' });
  });
  afterAll(() => context.firestore.terminate());
  return context;
}

/** Stores a profile and one push device, whose token is `{id}.phone`. */
export async function storeUser({ firestore }: ServerContext, overrides: Partial<User> = {}) {
  const user = buildUser(overrides);
  const device = buildPushDevice(user.id);
  await firestore
    .batch()
    .set(firestore.doc(`users/${user.id}`), user)
    .set(firestore.doc(`users/${user.id}/pushDevices/${device.deviceToken}`), device)
    .commit();
  return user;
}

/** Stores the maximum number of attempts for the user `owner` at `NOW`. */
export function exhaustRateLimit({ firestore }: ServerContext, { name, maxAttempts }: RateLimit) {
  const attemptTimes = Array(maxAttempts).fill(NOW);
  return firestore.doc(`users/owner/rateLimits/${name}`).set({ attemptTimes });
}
