import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { buildCrewMember, buildUser, PLUS_PLAN } from '../support/builders';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';

const { getClient, storeDocuments } = setUpRulesEnvironment();
const OTHER_CALLERS = ['crew', 'stranger', null];
const SERVER_FIELDS = [
  { plan: PLUS_PLAN.plan },
  { planExpiresAt: PLUS_PLAN.planExpiresAt },
  { boatPhotoUrl: 'https://sternlight.test/photo' },
  { role: 'admin' },
];
const INVALID_NAMES = [
  { displayName: 'S' },
  { displayName: 'S'.repeat(31) },
  { boatName: 'O'.repeat(31) },
  { boatName: 7 },
];

function getProfileReference(callerId: string | null) {
  return doc(getClient(callerId), 'users/owner');
}

describe('creating a profile', () => {
  it('allows the owner', () => assertSucceeds(setDoc(getProfileReference('owner'), buildUser())));

  it.each(OTHER_CALLERS)('denies caller %s', callerId =>
    assertFails(setDoc(getProfileReference(callerId), buildUser())),
  );

  it.each([...SERVER_FIELDS, ...INVALID_NAMES, { visibility: 'public' }, { id: 'stranger' }])(
    'denies %j',
    fields => assertFails(setDoc(getProfileReference('owner'), { ...buildUser(), ...fields })),
  );

  it('denies an account that is being deleted', async () => {
    await storeDocuments({ 'accountDeletions/owner': {} });

    await assertFails(setDoc(getProfileReference('owner'), buildUser()));
  });
});

describe('a stored profile', () => {
  beforeEach(() =>
    storeDocuments({
      'users/owner': buildUser(),
      'crews/crew/members/owner': buildCrewMember({
        crewId: 'crew',
        userId: 'owner',
        isSharingWithOwner: true,
      }),
    }),
  );

  it('is readable by the owner', () => assertSucceeds(getDoc(getProfileReference('owner'))));

  it.each(OTHER_CALLERS)('is not readable by caller %s', callerId =>
    assertFails(getDoc(getProfileReference(callerId))),
  );

  it('cannot be listed', () => assertFails(getDocs(collection(getClient('owner'), 'users'))));

  it('accepts new names from the owner', () =>
    assertSucceeds(
      updateDoc(getProfileReference('owner'), { displayName: 'Sam', boatName: null }),
    ));

  it.each(OTHER_CALLERS)('denies an update by caller %s', callerId =>
    assertFails(updateDoc(getProfileReference(callerId), { displayName: 'Sam' })),
  );

  it.each([...SERVER_FIELDS, ...INVALID_NAMES, { visibility: 'hidden' }])(
    'denies the owner an update of %j',
    fields => assertFails(updateDoc(getProfileReference('owner'), fields)),
  );

  it.each(['owner', ...OTHER_CALLERS])('cannot be deleted by caller %s', callerId =>
    assertFails(deleteDoc(getProfileReference(callerId))),
  );
});
