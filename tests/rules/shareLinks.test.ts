import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildCrewMember, buildUser, PLUS_PLAN } from '../support/builders';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';
import { buildShareLink, LINK_TOKEN } from '../support/shareLinkBuilders';

const { getClient, storeDocuments } = setUpRulesEnvironment();
const OTHER_CALLERS = ['crew', 'stranger', null];

function getLinkReference(callerId: string | null, linkId = 'link') {
  return doc(getClient(callerId), 'shareLinks', linkId);
}

function listLinks(callerId: string | null, field: string, value: string) {
  return getDocs(query(collection(getClient(callerId), 'shareLinks'), where(field, '==', value)));
}

beforeEach(() =>
  storeDocuments({
    'users/owner': buildUser(PLUS_PLAN),
    'shareLinks/link': buildShareLink(),
    'crews/owner/members/crew': buildCrewMember({ userId: 'crew', shareLocation: true }),
  }),
);

describe('reading as the owner', () => {
  it('allows one link', () => assertSucceeds(getDoc(getLinkReference('owner'))));

  it('allows the list by userId', () => assertSucceeds(listLinks('owner', 'userId', 'owner')));
});

describe.each(OTHER_CALLERS)('reading as caller %s', callerId => {
  it('denies one link', () => assertFails(getDoc(getLinkReference(callerId))));

  it('denies the list by userId', () => assertFails(listLinks(callerId, 'userId', 'owner')));

  it('denies the list by token', () => assertFails(listLinks(callerId, 'token', LINK_TOKEN)));
});

describe.each(['owner', ...OTHER_CALLERS])('writing as caller %s', callerId => {
  it('denies creating', () =>
    assertFails(setDoc(getLinkReference(callerId, 'new'), buildShareLink({ userId: callerId }))));

  it('denies updating', () =>
    assertFails(updateDoc(getLinkReference(callerId), { expiresAt: PLUS_PLAN.planExpiresAt })));

  it('denies deleting', () => assertFails(deleteDoc(getLinkReference(callerId))));
});
