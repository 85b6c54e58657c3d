import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';

import { buildCrewMember, buildPushDevice } from '../support/builders';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';
import { buildIncomingSosEntry, buildPushPayload, buildSosAlert } from '../support/sosBuilders';

const { getClient, storeDocuments } = setUpRulesEnvironment();
const CALLERS = ['owner', 'recipient', 'otherRecipient', 'crew', 'stranger', null];
const DEVICE_PATH = 'users/owner/pushDevices/owner.phone';

/** Returns the callers for whom `operation` succeeds. */
async function listAllowedCallers(operation: (client: ReturnType<typeof getClient>) => unknown) {
  const results = await Promise.allSettled(CALLERS.map(id => operation(getClient(id))));
  return CALLERS.filter((_id, index) => results[index].status === 'fulfilled');
}

const SERVER_DOCUMENTS = [
  {
    path: 'sosAlerts/alert',
    data: buildSosAlert(),
    readers: ['owner', 'recipient', 'otherRecipient'],
  },
  {
    path: 'sosAlerts/alert/acks/recipient',
    data: { alertId: 'alert', userId: 'recipient' },
    readers: ['owner', 'recipient'],
  },
  {
    path: 'users/recipient/incomingSosAlerts/alert',
    data: buildIncomingSosEntry(),
    readers: ['recipient'],
  },
  { path: `${DEVICE_PATH}/pushMessages/event`, data: buildPushPayload(), readers: ['owner'] },
  { path: `${DEVICE_PATH}/pushDeliveries/event`, data: { retryAt: null }, readers: [] },
];

beforeEach(() =>
  storeDocuments({
    ...Object.fromEntries(SERVER_DOCUMENTS.map(({ path, data }) => [path, data])),
    [DEVICE_PATH]: buildPushDevice('owner'),
    'users/otherRecipient/incomingSosAlerts/alert': buildIncomingSosEntry(),
    'crews/crew/members/owner': buildCrewMember({ isSharingWithOwner: true }),
  }),
);

describe.each(SERVER_DOCUMENTS)('$path', ({ path, data, readers }) => {
  it(`is readable only by [${readers}]`, async () => {
    expect(await listAllowedCallers(client => getDoc(doc(client, path)))).toEqual(readers);
  });

  it('cannot be created by any caller', async () => {
    expect(await listAllowedCallers(client => setDoc(doc(client, `${path}2`), data))).toEqual([]);
  });

  it('cannot be updated by any caller', async () => {
    expect(await listAllowedCallers(client => setDoc(doc(client, path), data))).toEqual([]);
  });

  it('cannot be deleted by any caller', async () => {
    expect(await listAllowedCallers(client => deleteDoc(doc(client, path)))).toEqual([]);
  });
});

describe('queries', () => {
  it("lets only the sender list the sender's alerts", async () => {
    const callers = await listAllowedCallers(client =>
      getDocs(query(collection(client, 'sosAlerts'), where('senderId', '==', 'owner'))),
    );

    expect(callers).toEqual(['owner']);
  });

  it('lets only the sender list the acknowledgments', async () => {
    const callers = await listAllowedCallers(client =>
      getDocs(collection(client, 'sosAlerts/alert/acks')),
    );

    expect(callers).toEqual(['owner']);
  });

  it.each([
    'users/owner/incomingSosAlerts',
    'users/owner/pushDevices',
    `${DEVICE_PATH}/pushMessages`,
  ])('lets only the owner list %s', async path => {
    const callers = await listAllowedCallers(client => getDocs(collection(client, path)));

    expect(callers).toEqual(['owner']);
  });

  it.each(['sosAlerts', 'incomingSosAlerts', 'acks', 'pushDevices', 'pushMessages'])(
    'lets no caller list all of %s',
    async id => {
      expect(await listAllowedCallers(client => getDocs(collectionGroup(client, id)))).toEqual([]);
    },
  );
});

describe('a push device', () => {
  const device = buildPushDevice('owner');

  it('can be created by its owner', () =>
    assertSucceeds(
      setDoc(
        doc(getClient('owner'), 'users/owner/pushDevices/owner.tablet'),
        buildPushDevice('owner', 'tablet'),
      ),
    ));

  it('cannot be written by an account that is being deleted', async () => {
    await storeDocuments({ 'accountDeletions/owner': {} });

    await assertFails(setDoc(doc(getClient('owner'), DEVICE_PATH), device));
  });

  it('is readable only by its owner', async () => {
    expect(await listAllowedCallers(client => getDoc(doc(client, DEVICE_PATH)))).toEqual(['owner']);
  });

  it('is writable only by its owner', async () => {
    const callers = await listAllowedCallers(client => setDoc(doc(client, DEVICE_PATH), device));

    expect(callers).toEqual(['owner']);
  });

  it('is deletable only by its owner', async () => {
    const callers = await listAllowedCallers(client => deleteDoc(doc(client, DEVICE_PATH)));

    expect(callers).toEqual(['owner']);
  });

  it.each([{ userId: 'stranger' }, { deviceToken: 'stranger.phone' }, { platform: 'web' }])(
    'denies its owner %j',
    fields => assertFails(setDoc(doc(getClient('owner'), DEVICE_PATH), { ...device, ...fields })),
  );
});
