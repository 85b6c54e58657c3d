import { range } from 'es-toolkit';

import type { CrewMember } from '../../../domain/crew/crew';
import { listNearbyCells, MAX_BOATS_PER_CELL } from '../../../domain/nearby/nearby';
import type { Position } from '../../../domain/position/position';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { buildCrewMember, buildFix, buildPosition, NOW } from '../../../tests/support/builders';
import { createMapRuntime } from '../../../tests/support/mapRuntime';
import { subscribeToCell, subscribeToPosition } from '../../api/boatsApi';
import type { Observer } from '../../api/subscriptions';
import { selectBoatLayout } from '../slices/boatLayout';
import { selectBoatPosition, selectHasCrowdedCell, selectNearbyCount } from '../slices/boatsSlice';
import { membersReceived } from '../slices/crewSlice';
import { foregroundChanged, permissionsChecked } from '../slices/deviceSlice';
import { fixAccepted } from '../slices/locationSlice';
import { mapScreenFocusChanged, mapSelectionChanged } from '../slices/mapSlice';
import type { AppStore } from '../store';
import { CELL_BATCH_INTERVAL_MS, startBoatsListeners } from './boatsListeners';

jest.mock('../../api/boatsApi', () => ({
  subscribeToCell: jest.fn(),
  subscribeToPosition: jest.fn(),
}));

const KEN = buildPosition({ userId: 'ken', lat: 37.84 });
const MEMBER = buildPosition({ userId: 'member', lat: 37.84 });

let store: AppStore;
let cellObservers: Map<string, Observer<unknown>>;
let positionObservers: Map<string, Observer<unknown>>;

/** Returns the observers of the open subscriptions, by key. */
function trackObservers(subscribe: unknown) {
  const observers = new Map<string, Observer<unknown>>();
  (subscribe as jest.Mock).mockImplementation((_firebase, key, observer) => {
    observers.set(key, observer);
    return () => observers.delete(key);
  });
  return observers;
}

function emitCellSnapshots(positions: Position[]) {
  cellObservers.forEach((observer, cell) =>
    observer.onData(positions.filter(({ geohashCell }) => geohashCell === cell)),
  );
  jest.advanceTimersByTime(CELL_BATCH_INTERVAL_MS);
}

function emitSharingMember(overrides: Partial<CrewMember> = {}) {
  store.dispatch(membersReceived([buildCrewMember({ isSharingWithOwner: true, ...overrides })]));
  positionObservers.get('member')!.onData(MEMBER);
}

function getBoatPosition(userId: string) {
  return selectBoatPosition(store.getState(), userId);
}

beforeEach(async () => {
  const runtime = await createMapRuntime();
  jest.useFakeTimers({ now: NOW });
  store = runtime.store;
  cellObservers = trackObservers(subscribeToCell);
  positionObservers = trackObservers(subscribeToPosition);
  startBoatsListeners(runtime);
});
afterEach(() => jest.useRealTimers());

describe('nearby boats', () => {
  it('have an unknown count until every cell has answered', () => {
    cellObservers.get(KEN.geohashCell)!.onData([KEN]);
    jest.advanceTimersByTime(CELL_BATCH_INTERVAL_MS);

    expect(selectNearbyCount(store.getState())).toBeNull();
  });

  it('exclude the user’s own boat', () => {
    emitCellSnapshots([KEN, buildPosition({ userId: 'owner' })]);

    expect(selectNearbyCount(store.getState())).toBe(1);
  });

  it('leave after 10 minutes without a new snapshot', () => {
    emitCellSnapshots([KEN]);

    jest.advanceTimersByTime(10.2 * MINUTE_MS);

    expect(getBoatPosition('ken')).toBeNull();
  });

  it('stay when the listeners lose the server', () => {
    emitCellSnapshots([KEN]);

    cellObservers.forEach(observer => observer.onStale!());
    jest.advanceTimersByTime(CELL_BATCH_INTERVAL_MS);

    expect(getBoatPosition('ken')).toEqual(KEN);
  });

  it('are reported as incomplete when a cell reaches its limit', () => {
    emitCellSnapshots(range(MAX_BOATS_PER_CELL).map(index => ({ ...KEN, userId: `boat${index}` })));

    expect(selectHasCrowdedCell(store.getState())).toBe(true);
  });

  it('leave their cluster while selected', () => {
    emitCellSnapshots([KEN, { ...KEN, userId: 'luis' }, { ...KEN, userId: 'priya' }]);

    store.dispatch(mapSelectionChanged({ type: 'boat', id: 'ken' }));

    expect(selectBoatLayout(store.getState()).singleUserIds).toEqual(['ken']);
  });
});

describe('cell listeners', () => {
  it.each([
    ['the map is not showing', mapScreenFocusChanged(false)],
    ['the app is in the background', foregroundChanged(false)],
    ['location is denied', permissionsChecked({ location: 'blocked' })],
  ])('close when %s', (_condition, action) => {
    store.dispatch(action);

    expect(cellObservers.size).toBe(0);
  });

  it('follow the user’s position', () => {
    const fix = buildFix({ lat: 37.87 });

    store.dispatch(fixAccepted(fix));

    expect([...cellObservers.keys()].sort()).toEqual(listNearbyCells(fix));
  });

  it('stay open for a cell that remains in range', () => {
    const observer = cellObservers.get(KEN.geohashCell);

    store.dispatch(fixAccepted(buildFix({ lat: 37.87 })));

    expect(cellObservers.get(KEN.geohashCell)).toBe(observer);
  });
});

describe('a crew boat', () => {
  it('has one marker when it is also nearby', () => {
    emitSharingMember();
    emitCellSnapshots([MEMBER]);

    expect(selectBoatLayout(store.getState())).toEqual({ singleUserIds: ['member'], clusters: [] });
  });

  it('is never clustered', () => {
    emitSharingMember();
    emitCellSnapshots([MEMBER, KEN, { ...KEN, userId: 'luis' }]);

    expect(selectBoatLayout(store.getState()).singleUserIds).toEqual(['member']);
  });

  it('stays on the map when location is denied', () => {
    store.dispatch(permissionsChecked({ location: 'blocked' }));

    emitSharingMember();

    expect(getBoatPosition('member')).toEqual(MEMBER);
  });

  it('stays on the map after an hour without a snapshot', () => {
    emitSharingMember();

    jest.advanceTimersByTime(HOUR_MS);

    expect(getBoatPosition('member')).toEqual(MEMBER);
  });

  it.each([
    ['sharing is turned off', [buildCrewMember()]],
    ['the member is removed', []],
  ])('is evicted from the cache when %s', (_condition, members) => {
    emitSharingMember();

    store.dispatch(membersReceived(members));

    expect(store.getState().boats.crewPositions).toEqual({});
  });

  it('loses its listener at sharingEndsAt without a snapshot', () => {
    emitSharingMember({ sharingEndsAt: NOW + MINUTE_MS });

    jest.advanceTimersByTime(MINUTE_MS);

    expect(positionObservers.size).toBe(0);
  });
});
