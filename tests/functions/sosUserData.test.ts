import { acknowledgeSos } from '../../functions/src/sos/acknowledgeSos';
import { deleteSosData, updateSosProfileCopies } from '../../functions/src/sos/userData';
import { buildUser, NOW } from '../support/builders';
import { setUpSosServer } from '../support/sosServer';

const { context, sendRequest, storeBoater, getAlert } = setUpSosServer();
const { firestore } = context;

beforeEach(async () => {
  await Promise.all([
    storeBoater('visible', 1),
    storeBoater('hidden', 1, { visibility: 'hidden' }),
  ]);
  await sendRequest();
  for (const userId of ['visible', 'hidden']) {
    await acknowledgeSos(context, { userId, input: { alertId: 'alert' }, now: NOW });
  }
});

it.each(['sosAlerts', 'incomingSosAlerts', 'acks'])(
  "deletes a sender's documents in %s",
  async collectionId => {
    await deleteSosData(context, 'owner');

    expect((await firestore.collectionGroup(collectionId).get()).size).toBe(0);
  },
);

it("deletes only that recipient's acknowledgment", async () => {
  await deleteSosData(context, 'visible');

  const { docs } = await firestore.collectionGroup('acks').get();
  expect(docs.map(({ id }) => id)).toEqual(['hidden']);
});

it("copies the sender's new boat name into the alert", async () => {
  await updateSosProfileCopies(context, buildUser({ boatName: 'Petrel' }));

  expect(await getAlert()).toMatchObject({ boatName: 'Petrel' });
});

it.each([
  ['visible', 'Lee Park'],
  ['hidden', null],
])('after a rename, the acknowledgment of user %s has the name %s', async (id, expectedName) => {
  await updateSosProfileCopies(context, buildUser({ id, displayName: 'Lee Park' }));

  const ack = await firestore.doc(`sosAlerts/alert/acks/${id}`).get();
  expect(ack.get('displayName')).toBe(expectedName);
});
