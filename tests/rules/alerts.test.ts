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

import { createHazardAlert } from '../../domain/alerts/hazardReport';
import { buildHazard, buildObservation } from '../support/alertBuilders';
import { buildCrewMember, NOW } from '../support/builders';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';

const { getClient, storeDocuments } = setUpRulesEnvironment();
const SIGNED_IN_CALLERS = ['owner', 'crew', 'stranger'];
const OTHER_CALLERS = ['crew', 'stranger', null];
const ALL_CALLERS = ['owner', ...OTHER_CALLERS];
const DOCUMENTS = {
  'safetyAlerts/hazard-1': createHazardAlert('hazard-1', buildHazard()),
  'weatherObservations/TEST1': buildObservation(),
  'weatherImports/alerts': { checkedAt: NOW, isComplete: true },
  'weatherZones/BAY': { outline: [], fetchedAt: NOW },
  'hazardReports/hazard-1': { alertId: 'hazard-1', reporterId: 'owner', validUntil: NOW },
};

function listOwnerReports(callerId: string | null) {
  return getDocs(
    query(collection(getClient(callerId), 'hazardReports'), where('reporterId', '==', 'owner')),
  );
}

function listByCell(callerId: string | null, path: string) {
  return getDocs(
    query(
      collection(getClient(callerId), path),
      where('geohashCells', 'array-contains-any', ['9q8']),
    ),
  );
}

beforeEach(() =>
  storeDocuments({
    ...DOCUMENTS,
    'crews/crew/members/owner': buildCrewMember({
      crewId: 'crew',
      userId: 'owner',
      isSharingWithOwner: true,
    }),
  }),
);

describe.each(Object.entries(DOCUMENTS))('writing %s', (path, data) => {
  it.each(ALL_CALLERS)('denies a create by caller %s', callerId =>
    assertFails(setDoc(doc(getClient(callerId), `${path}-new`), data)),
  );

  it.each(ALL_CALLERS)('denies an update by caller %s', callerId =>
    assertFails(updateDoc(doc(getClient(callerId), path), { validUntil: 0 })),
  );

  it.each(ALL_CALLERS)('denies a delete by caller %s', callerId =>
    assertFails(deleteDoc(doc(getClient(callerId), path))),
  );
});

describe.each(['safetyAlerts/hazard-1', 'weatherObservations/TEST1', 'weatherImports/alerts'])(
  'reading %s',
  path => {
    it.each(SIGNED_IN_CALLERS)('allows caller %s', callerId =>
      assertSucceeds(getDoc(doc(getClient(callerId), path))),
    );

    it('denies a signed-out caller', () => assertFails(getDoc(doc(getClient(null), path))));
  },
);

describe.each(['safetyAlerts', 'weatherObservations'])('querying %s by cell', path => {
  it('allows a signed-in caller', () => assertSucceeds(listByCell('stranger', path)));

  it('denies a signed-out caller', () => assertFails(listByCell(null, path)));
});

describe('reading hazard reports', () => {
  it('allows the reporter to list their own', () => assertSucceeds(listOwnerReports('owner')));

  it.each(OTHER_CALLERS)('denies a list by caller %s', callerId =>
    assertFails(listOwnerReports(callerId)),
  );

  it.each(OTHER_CALLERS)('denies a get by caller %s', callerId =>
    assertFails(getDoc(doc(getClient(callerId), 'hazardReports/hazard-1'))),
  );

  it('denies a list of all reports', () =>
    assertFails(getDocs(collection(getClient('owner'), 'hazardReports'))));
});

it.each(ALL_CALLERS)('denies reading the zone cache to caller %s', callerId =>
  assertFails(getDoc(doc(getClient(callerId), 'weatherZones/BAY'))),
);
