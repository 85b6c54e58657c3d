import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { keyBy } from 'es-toolkit';
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { buildCrewMember, NOW } from '../support/builders';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';
import { buildTrack, buildTrackPoint, buildTrip } from '../support/tripBuilders';

const { getClient, storeDocuments } = setUpRulesEnvironment();
const OTHER_CALLERS = ['crew', 'stranger', null];
const TRIP_PATH = 'users/owner/trips/trip';
const CHUNK_PATH = `${TRIP_PATH}/trackChunks/0`;
const END = { state: 'ended', endedAt: NOW } as const;

function buildChunk(overrides = {}) {
  return { tripId: 'trip', chunkIndex: 0, points: { 0: buildTrackPoint(0) }, ...overrides };
}

function getOwnReference(path: string) {
  return doc(getClient('owner'), path);
}

beforeEach(() =>
  storeDocuments({
    'crews/crew/members/owner': buildCrewMember({
      crewId: 'crew',
      userId: 'owner',
      isSharingWithOwner: true,
    }),
  }),
);

describe('creating a trip', () => {
  it('allows the owner', () => assertSucceeds(setDoc(getOwnReference(TRIP_PATH), buildTrip())));

  it.each(OTHER_CALLERS)('denies caller %s', callerId =>
    assertFails(setDoc(doc(getClient(callerId), TRIP_PATH), buildTrip())),
  );

  it.each([
    { mode: 'background' },
    { id: 'other' },
    { userId: 'stranger' },
    { state: 'paused' },
    { state: 'ended' },
    { ...END, endedAt: NOW - 1 },
    { distanceNm: -1 },
    { title: '' },
    { notes: 'extra field' },
  ])('denies %j', fields =>
    assertFails(setDoc(getOwnReference(TRIP_PATH), { ...buildTrip(), ...fields })),
  );

  it('denies an owner whose account is being deleted', async () => {
    await storeDocuments({ 'accountDeletions/owner': {} });

    await assertFails(setDoc(getOwnReference(TRIP_PATH), buildTrip()));
  });
});

describe('updating a trip', () => {
  it('allows the owner to end a background trip without a plan', async () => {
    await storeDocuments({ [TRIP_PATH]: buildTrip({ mode: 'background' }) });

    await assertSucceeds(updateDoc(getOwnReference(TRIP_PATH), END));
  });

  it('denies a change to background mode', async () => {
    await storeDocuments({ [TRIP_PATH]: buildTrip() });

    await assertFails(updateDoc(getOwnReference(TRIP_PATH), { mode: 'background' }));
  });

  it('denies reopening an ended trip', async () => {
    await storeDocuments({ [TRIP_PATH]: buildTrip(END) });

    await assertFails(setDoc(getOwnReference(TRIP_PATH), buildTrip()));
  });
});

describe('writing a track chunk', () => {
  beforeEach(() => storeDocuments({ [TRIP_PATH]: buildTrip() }));

  it('allows 240 points', () =>
    assertSucceeds(
      setDoc(
        getOwnReference(CHUNK_PATH),
        buildChunk({ points: keyBy(buildTrack(240), ({ seq }) => seq) }),
      ),
    ));

  it('denies 241 points', () =>
    assertFails(
      setDoc(
        getOwnReference(CHUNK_PATH),
        buildChunk({ points: keyBy(buildTrack(241), ({ seq }) => seq) }),
      ),
    ));

  it.each([
    ['another chunkIndex', { chunkIndex: 1 }],
    ['another tripId', { tripId: 'other' }],
    ['an extra field', { notes: '' }],
    ['a key that is not a seq', { points: { first: buildTrackPoint(0) } }],
    ['a latitude of 91', { points: { 0: buildTrackPoint(0, { lat: 91 }) } }],
    ['a speed of -1', { points: { 0: buildTrackPoint(0, { speedMph: -1 }) } }],
  ])('denies %s', (_description, fields) =>
    assertFails(setDoc(getOwnReference(CHUNK_PATH), buildChunk(fields))),
  );

  it('denies a chunk of a deleted trip', async () => {
    await deleteDoc(getOwnReference(TRIP_PATH));

    await assertFails(setDoc(getOwnReference(CHUNK_PATH), buildChunk()));
  });
});

describe.each([
  { path: TRIP_PATH, data: buildTrip() },
  { path: CHUNK_PATH, data: buildChunk() },
])('the stored document $path', ({ path, data }) => {
  const operations = Object.entries({
    get: (callerId: string | null) => getDoc(doc(getClient(callerId), path)),
    list: (callerId: string | null) => getDocs(doc(getClient(callerId), path).parent),
    write: (callerId: string | null) => setDoc(doc(getClient(callerId), path), data),
    delete: (callerId: string | null) => deleteDoc(doc(getClient(callerId), path)),
  });

  beforeEach(() => storeDocuments({ [TRIP_PATH]: buildTrip(), [CHUNK_PATH]: buildChunk() }));

  describe.each(operations)('%s', (_name, runOperation) => {
    it('allows the owner', () => assertSucceeds(runOperation('owner')));

    it.each(OTHER_CALLERS)('denies caller %s', callerId => assertFails(runOperation(callerId)));
  });

  it('denies a query across all users', () =>
    assertFails(getDocs(collectionGroup(getClient('owner'), getOwnReference(path).parent.id))));
});
