import { EventEmitter, once } from 'node:events';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  onSnapshot,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import type { CrewMember } from '../../domain/crew/crew';
import { MINUTE_MS } from '../../domain/time';
import { CELL_RESUBSCRIBE_INTERVAL_MS, createCellQuery } from '../../src/api/boatsApi';
import { buildCrewMember, buildPosition, PLUS_PLAN } from '../support/builders';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';

const { getClient, storeDocuments } = setUpRulesEnvironment();
const CELL = buildPosition().geohashCell;
const SHARING = { isSharingWithOwner: true, sharingEndsAt: PLUS_PLAN.planExpiresAt };

function getPositionReference(callerId: string | null) {
  return doc(getClient(callerId), 'positions/owner');
}

function storeViewerRow(overrides: Partial<CrewMember> = {}) {
  const row = buildCrewMember({ crewId: 'crew', userId: 'owner', ...overrides });
  return storeDocuments({ 'crews/crew/members/owner': row });
}

describe.each(['visible', 'crew', 'hidden'] as const)(
  'reading a position with visibility %s',
  visibility => {
    beforeEach(() =>
      storeDocuments({ 'positions/owner': buildPosition({ visibility, recordedAt: Date.now() }) }),
    );

    it('allows the owner', () => assertSucceeds(getDoc(getPositionReference('owner'))));

    it('allows a member that it is shared with', async () => {
      await storeViewerRow(SHARING);

      await assertSucceeds(getDoc(getPositionReference('crew')));
    });

    it('denies a member who only shares their own position', async () => {
      await storeViewerRow({ shareLocation: true });

      await assertFails(getDoc(getPositionReference('crew')));
    });

    it.each(['stranger', null])('denies caller %s', callerId =>
      assertFails(getDoc(getPositionReference(callerId))),
    );
  },
);

describe('when sharing ends', () => {
  beforeEach(() => storeDocuments({ 'positions/owner': buildPosition() }));

  it('denies a read after sharingEndsAt, before the mirror has changed', async () => {
    await storeViewerRow({ ...SHARING, sharingEndsAt: Date.now() - 5 * MINUTE_MS });

    await assertFails(getDoc(getPositionReference('crew')));
  });

  it('denies the next position to a listener that is already open', async () => {
    await storeViewerRow(SHARING);
    const events = new EventEmitter();
    onSnapshot(
      getPositionReference('crew'),
      { includeMetadataChanges: true },
      {
        next: ({ metadata }) => metadata.fromCache || events.emit('result', 'position'),
        error: ({ code }) => events.emit('result', code),
      },
    );
    await once(events, 'result');
    const nextResult = once(events, 'result');

    await storeViewerRow({ isSharingWithOwner: false });
    await storeDocuments({ 'positions/owner': buildPosition({ lat: 37.84 }) });

    expect(await nextResult).toEqual(['permission-denied']);
  });
});

describe('listing positions', () => {
  function listPositions(overrides: Record<string, QueryConstraint | null>) {
    const constraints = Object.values({
      cell: where('geohashCell', '==', CELL),
      visibility: where('visibility', '==', 'visible'),
      cutoff: where('recordedAt', '>=', Date.now() - 10 * MINUTE_MS),
      limit: limit(50),
      ...overrides,
    }).filter(constraint => constraint !== null);
    return getDocs(query(collection(getClient('stranger'), 'positions'), ...constraints));
  }

  it('returns only visible, recent boats for the app’s query', async () => {
    const now = Date.now();
    await storeDocuments({
      'positions/recent': buildPosition({ userId: 'recent', recordedAt: now }),
      'positions/old': buildPosition({ userId: 'old', recordedAt: now - 11 * MINUTE_MS }),
      'positions/hidden': buildPosition({
        userId: 'hidden',
        recordedAt: now,
        visibility: 'hidden',
      }),
    });

    const { docs } = await getDocs(createCellQuery(getClient('stranger'), CELL, now));

    expect(docs.map(({ id }) => id)).toEqual(['recent']);
  });

  it('allows the app’s query until it resubscribes', () =>
    assertSucceeds(
      getDocs(
        createCellQuery(getClient('stranger'), CELL, Date.now() - CELL_RESUBSCRIBE_INTERVAL_MS),
      ),
    ));

  it('denies the app’s query to a signed-out caller', () =>
    assertFails(getDocs(createCellQuery(getClient(null), CELL, Date.now()))));

  it.each(['owner', 'crew', 'stranger', null])('denies all positions to caller %s', callerId =>
    assertFails(getDocs(collection(getClient(callerId), 'positions'))),
  );

  it('allows a query with every required constraint', () => assertSucceeds(listPositions({})));

  it.each([
    ['no cell', { cell: null }],
    ['a range of cells', { cell: where('geohashCell', '>=', '00000') }],
    ['no visibility', { visibility: null }],
    ['hidden boats', { visibility: where('visibility', '==', 'hidden') }],
    ['no cutoff', { cutoff: null }],
    ['a cutoff 30 minutes old', { cutoff: where('recordedAt', '>=', Date.now() - 30 * MINUTE_MS) }],
    ['no limit', { limit: null }],
    ['a limit of 51', { limit: limit(51) }],
  ])('denies a query with %s', (_name, overrides) => assertFails(listPositions(overrides)));
});
