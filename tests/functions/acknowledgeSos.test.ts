import { MINUTE_MS } from '../../domain/time';
import { acknowledgeSos } from '../../functions/src/sos/acknowledgeSos';
import { NOW } from '../support/builders';
import { sendConcurrentCalls } from '../support/concurrentCalls';
import { setUpSosServer } from '../support/sosServer';

const { context, sendRequest, storeBoater, listPushTitles } = setUpSosServer();

function sendAck(userId: string, now = NOW) {
  return acknowledgeSos(context, { userId, input: { alertId: 'alert' }, now });
}

async function getAck(userId: string) {
  return (await context.firestore.doc(`sosAlerts/alert/acks/${userId}`).get()).data();
}

beforeEach(async () => {
  await Promise.all([storeBoater('recipient', 1), storeBoater('stranger', 20)]);
  await sendRequest();
});

it("stores the recipient's name and distance", async () => {
  await sendAck('recipient');

  expect(await getAck('recipient')).toMatchObject({
    displayName: 'Sam Carter',
    distanceM: expect.closeTo(1609, -1),
  });
});

it('notifies the sender', async () => {
  await sendAck('recipient');

  expect(listPushTitles('owner')).toEqual(['Sam Carter acknowledged your SOS']);
});

it('notifies the sender once when two copies of the command overlap', async () => {
  await sendConcurrentCalls(['recipient', 'recipient'], sendAck);

  expect(listPushTitles('owner')).toEqual(['Sam Carter acknowledged your SOS']);
});

it('does not notify the sender of a resolved alert', async () => {
  await sendRequest({ state: 'resolved' });

  await sendAck('recipient');

  expect(listPushTitles('owner')).toEqual([]);
});

it('keeps the first time when the command is repeated', async () => {
  await sendAck('recipient');

  await sendAck('recipient', NOW + MINUTE_MS);

  expect(await getAck('recipient')).toMatchObject({ ackAt: NOW });
});

it('refuses a user who did not receive the alert', async () => {
  await expect(sendAck('stranger')).rejects.toMatchObject({ reason: 'not-recipient' });
});
