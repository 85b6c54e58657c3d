import { setImmediate as waitForPendingTasks } from 'node:timers/promises';

import { range } from 'es-toolkit';

import { MINUTE_MS } from '../../domain/time';
import { MAX_DEVICES_PER_QUERY } from '../../functions/src/push/deviceTokens';
import { createFirestorePushSender } from '../../functions/src/push/firestorePushSender';
import { notifyUsers } from '../../functions/src/push/notifyUsers';
import { deleteExpiredPushes, retryPushDeliveries } from '../../functions/src/push/pushJobs';
import { deletePushData } from '../../functions/src/push/userData';
import { buildPushDevice, NOW } from '../support/builders';
import { setUpServerContext, storeUser } from '../support/serverContext';
import { buildPushPayload } from '../support/sosBuilders';

jest.mock('firebase-functions/logger');

const context = setUpServerContext();
const { firestore, pushSender } = context;
const PAYLOAD = buildPushPayload();

function listSentTokens() {
  return pushSender.sentMessages.map(({ deviceToken }) => deviceToken).sort();
}

async function countDocuments(collectionId: string) {
  return (await firestore.collectionGroup(collectionId).get()).size;
}

beforeEach(() => storeUser(context, { id: 'dana' }));

describe('notifyUsers', () => {
  it('sends to every device of a user', async () => {
    await firestore
      .doc('users/dana/pushDevices/dana.tablet')
      .set(buildPushDevice('dana', 'tablet'));

    await notifyUsers(context, ['dana'], PAYLOAD, NOW);

    expect(listSentTokens()).toEqual(['dana.phone', 'dana.tablet']);
  });

  it('reaches more users than one query accepts', async () => {
    const userIds = range(31).map(index => `user${index}`);
    await Promise.all(userIds.map(id => storeUser(context, { id })));

    await notifyUsers(context, userIds, PAYLOAD, NOW);

    expect(listSentTokens()).toEqual(userIds.map(id => `${id}.phone`).sort());
  });

  describe('when one user has more devices than the limit', () => {
    beforeEach(async () => {
      const batch = firestore.batch();
      for (const index of range(MAX_DEVICES_PER_QUERY)) {
        const device = buildPushDevice('dana', `tablet${index}`);
        batch.set(firestore.doc(`users/dana/pushDevices/${device.deviceToken}`), device);
      }
      await Promise.all([batch.commit(), storeUser(context, { id: 'lee' })]);

      await notifyUsers(context, ['dana', 'lee'], PAYLOAD, NOW);
    });

    it('limits the sends to that user', () => {
      const tokens = listSentTokens().filter(token => token.startsWith('dana.'));

      expect(tokens).toHaveLength(MAX_DEVICES_PER_QUERY);
    });

    it('still reaches the other users', () => expect(listSentTokens()).toContain('lee.phone'));
  });

  it('sends a repeated event once', async () => {
    await notifyUsers(context, ['dana'], PAYLOAD, NOW);
    await notifyUsers(context, ['dana'], PAYLOAD, NOW + MINUTE_MS);

    expect(listSentTokens()).toEqual(['dana.phone']);
  });

  it('sends to a device while the send to another is pending', async () => {
    await storeUser(context, { id: 'lee' });
    const events: string[] = [];
    async function sendPush() {
      events.push('started');
      await waitForPendingTasks();
      events.push('completed');
    }

    await notifyUsers(
      { ...context, pushSender: { send: sendPush } },
      ['dana', 'lee'],
      PAYLOAD,
      NOW,
    );

    expect(events).toEqual(['started', 'started', 'completed', 'completed']);
  });

  it('sends to a device when the send to another fails', async () => {
    await storeUser(context, { id: 'lee' });
    pushSender.failingTokens.add('dana.phone');

    await notifyUsers(context, ['dana', 'lee'], PAYLOAD, NOW);

    expect(listSentTokens()).toEqual(['lee.phone']);
  });
});

describe('a failed send', () => {
  beforeEach(async () => {
    pushSender.failingTokens.add('dana.phone');
    await notifyUsers(context, ['dana'], PAYLOAD, NOW);
    pushSender.failingTokens.clear();
  });

  it('is retried after a retry fails', async () => {
    pushSender.failingTokens.add('dana.phone');
    await retryPushDeliveries(context, NOW + MINUTE_MS);
    pushSender.failingTokens.clear();

    await retryPushDeliveries(context, NOW + 2 * MINUTE_MS);

    expect(pushSender.sentMessages).toEqual([{ deviceToken: 'dana.phone', payload: PAYLOAD }]);
  });

  it('is not retried after a retry succeeds', async () => {
    await retryPushDeliveries(context, NOW + MINUTE_MS);

    await retryPushDeliveries(context, NOW + 2 * MINUTE_MS);

    expect(listSentTokens()).toEqual(['dana.phone']);
  });

  it('is sent once by overlapping runs', async () => {
    await Promise.all(range(2).map(() => retryPushDeliveries(context, NOW + MINUTE_MS)));

    expect(listSentTokens()).toEqual(['dana.phone']);
  });

  it('is not retried after it expires', async () => {
    await retryPushDeliveries(context, PAYLOAD.expiresAt);

    expect(listSentTokens()).toEqual([]);
  });

  it('is not retried after the device is unregistered', async () => {
    await firestore.doc('users/dana/pushDevices/dana.phone').delete();

    await retryPushDeliveries(context, NOW + MINUTE_MS);

    expect(listSentTokens()).toEqual([]);
  });
});

describe.each(['pushMessages', 'pushDeliveries'])('a document in %s', collectionId => {
  beforeEach(() => {
    const productionContext = { ...context, pushSender: createFirestorePushSender(firestore) };
    return notifyUsers(productionContext, ['dana'], PAYLOAD, NOW);
  });

  it('is kept until it expires', async () => {
    await deleteExpiredPushes(context, PAYLOAD.expiresAt - 1);

    expect(await countDocuments(collectionId)).toBe(1);
  });

  it('is deleted when it expires', async () => {
    await deleteExpiredPushes(context, PAYLOAD.expiresAt);

    expect(await countDocuments(collectionId)).toBe(0);
  });

  it('is deleted with the account that it names', async () => {
    await deletePushData(context, 'owner');

    expect(await countDocuments(collectionId)).toBe(0);
  });
});
