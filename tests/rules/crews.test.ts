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
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildCrewMember } from '../support/builders';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';

const { getClient, storeDocuments } = setUpRulesEnvironment();
const OTHER_CALLERS = ['member', 'stranger', null];
const ALL_CALLERS = ['owner', ...OTHER_CALLERS];

beforeEach(() =>
  storeDocuments({
    'crews/owner': { id: 'owner', ownerId: 'owner', inviteCode: 'K7M4QX' },
    'crews/owner/members/member': buildCrewMember(),
    'crews/member/members/owner': buildCrewMember({ crewId: 'member', userId: 'owner' }),
  }),
);

describe.each([
  ['crews/owner', { inviteCode: 'AAAAAA' }],
  ['crews/owner/members/member', { isSharingWithOwner: true }],
])('%s', (path, changes) => {
  it('can be read by the owner', () => assertSucceeds(getDoc(doc(getClient('owner'), path))));

  it.each(OTHER_CALLERS)('cannot be read by caller %s', callerId =>
    assertFails(getDoc(doc(getClient(callerId), path))),
  );

  it.each(ALL_CALLERS)('cannot be updated by caller %s', callerId =>
    assertFails(updateDoc(doc(getClient(callerId), path), changes)),
  );

  it.each(ALL_CALLERS)('cannot be deleted by caller %s', callerId =>
    assertFails(deleteDoc(doc(getClient(callerId), path))),
  );
});

it.each(ALL_CALLERS)('denies the creation of a member row by caller %s', callerId =>
  assertFails(
    setDoc(doc(getClient(callerId), 'crews/owner/members/new'), buildCrewMember({ userId: 'new' })),
  ),
);

describe('listing the members of a crew', () => {
  it('allows the owner', () =>
    assertSucceeds(getDocs(collection(getClient('owner'), 'crews/owner/members'))));

  it.each(OTHER_CALLERS)('denies caller %s', callerId =>
    assertFails(getDocs(collection(getClient(callerId), 'crews/owner/members'))),
  );
});

describe('a stranger', () => {
  it('cannot add themselves to a crew', () =>
    assertFails(
      setDoc(
        doc(getClient('stranger'), 'crews/owner/members/stranger'),
        buildCrewMember({ userId: 'stranger' }),
      ),
    ));

  it('cannot add another user to their own crew', () =>
    assertFails(
      setDoc(
        doc(getClient('stranger'), 'crews/stranger/members/owner'),
        buildCrewMember({ crewId: 'stranger', userId: 'owner', isSharingWithOwner: true }),
      ),
    ));

  it('cannot choose their own invite code', () =>
    assertFails(setDoc(doc(getClient('stranger'), 'crews/stranger'), { inviteCode: 'AAAAAA' })));

  it('cannot query crews by invite code', () =>
    assertFails(
      getDocs(
        query(collection(getClient('stranger'), 'crews'), where('inviteCode', '==', 'K7M4QX')),
      ),
    ));

  it('cannot list the members of all crews', () =>
    assertFails(getDocs(collectionGroup(getClient('stranger'), 'members'))));
});
