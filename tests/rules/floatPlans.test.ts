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
  type QueryConstraint,
} from 'firebase/firestore';

import { buildCrewMember } from '../support/builders';
import { buildActivePlan, buildDraftPlan } from '../support/floatPlanBuilders';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';

const { getClient, storeDocuments } = setUpRulesEnvironment();
const UNRELATED_CALLERS = ['crew', 'stranger', null];

function getPlanReference(callerId: string | null, planId = 'active') {
  return doc(getClient(callerId), 'floatPlans', planId);
}

function listPlans(callerId: string | null, ...constraints: QueryConstraint[]) {
  return getDocs(query(collection(getClient(callerId), 'floatPlans'), ...constraints));
}

beforeEach(() =>
  storeDocuments({
    'floatPlans/active': buildActivePlan({ id: 'active' }),
    'floatPlans/draft': buildDraftPlan({ id: 'draft' }),
    'crews/owner/members/crew': buildCrewMember({ userId: 'crew', trustedContact: true }),
  }),
);

describe('reading an active plan', () => {
  it.each(['owner', 'contact'])('allows caller %s', callerId =>
    assertSucceeds(getDoc(getPlanReference(callerId))),
  );

  it.each(UNRELATED_CALLERS)('denies caller %s', callerId =>
    assertFails(getDoc(getPlanReference(callerId))),
  );
});

describe('reading a draft', () => {
  it('allows the owner', () => assertSucceeds(getDoc(getPlanReference('owner', 'draft'))));

  it.each(['contact', ...UNRELATED_CALLERS])('denies caller %s', callerId =>
    assertFails(getDoc(getPlanReference(callerId, 'draft'))),
  );
});

describe('listing plans', () => {
  const ownerFilter = where('userId', '==', 'owner');
  const watcherFilter = where('watcherIds', 'array-contains', 'contact');

  it('allows the owner to list by userId', () => assertSucceeds(listPlans('owner', ownerFilter)));

  it('allows a contact to list by watcherIds', () =>
    assertSucceeds(listPlans('contact', watcherFilter)));

  it.each(['contact', ...UNRELATED_CALLERS])('denies caller %s the list by userId', callerId =>
    assertFails(listPlans(callerId, ownerFilter)),
  );

  it.each(UNRELATED_CALLERS)('denies caller %s the list by watcherIds', callerId =>
    assertFails(listPlans(callerId, watcherFilter)),
  );

  it('denies a list by notifyUserIds, which includes drafts', () =>
    assertFails(listPlans('contact', where('notifyUserIds', 'array-contains', 'contact'))));

  it('denies an unfiltered list', () => assertFails(listPlans('owner')));
});

describe.each(['owner', 'contact', ...UNRELATED_CALLERS])('writing as caller %s', callerId => {
  it('denies creating', () =>
    assertFails(setDoc(getPlanReference(callerId, 'new'), buildDraftPlan({ userId: callerId }))));

  it('denies updating', () =>
    assertFails(updateDoc(getPlanReference(callerId), { state: 'returned' })));

  it('denies deleting', () => assertFails(deleteDoc(getPlanReference(callerId))));
});
