import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { orderBy, sumBy, uniqBy } from 'es-toolkit';

import {
  applyServerPoints,
  countQueuedPoints,
  createLocalTrip,
  type FallbackReason,
  type LocalTrip,
} from '../../../domain/trips/localTrip';
import { getChunkIndex, type TrackPoint } from '../../../domain/trips/track';
import {
  closeSegment,
  recordFix,
  type OpenSegment,
  type RecorderResult,
  type TrackRecorder,
} from '../../../domain/trips/trackRecorder';
import { markTripEnded, TRIP_PAGE_SIZE, type Trip } from '../../../domain/trips/trip';
import type { RootState } from '../rootReducer';
import { fixAccepted } from './locationSlice';

interface TripsState {
  /** The upload queue, oldest first. Only the last entry can be active. */
  localTrips: LocalTrip[];
  /** Trips that the user deleted and the server may still hold. */
  deletedTripIds: string[];
  /** The pages of uploaded trips that have been read, newest first. */
  history: Trip[];
  /** Null until the first page has been read. */
  hasMoreHistory: boolean | null;
  openSegment: OpenSegment | null;
  /** The account's active trips on the server, or null while that is unknown. */
  serverActiveTrips: Trip[] | null;
  /** While true, the newest queued points exist only in memory. */
  isStorageFailing: boolean;
}

const initialState: TripsState = {
  localTrips: [],
  deletedTripIds: [],
  history: [],
  hasMoreHistory: null,
  openSegment: null,
  serverActiveTrips: null,
  isStorageFailing: false,
};

export const PERSISTED_TRIPS_KEYS: (keyof TripsState)[] = [
  'localTrips',
  'deletedTripIds',
  'history',
  'hasMoreHistory',
];

type TripAction<Fields> = PayloadAction<Fields & { tripId: string }>;

interface HistoryPage {
  trips: Trip[];
  isFirstPage: boolean;
  hasMore: boolean;
}

function findLocalTrip({ localTrips }: TripsState, tripId: string): LocalTrip | null {
  return localTrips.find(({ trip }) => trip.id === tripId) ?? null;
}

function findActiveLocalTrip({ localTrips }: TripsState): LocalTrip | null {
  const lastTrip = localTrips.at(-1);
  return lastTrip?.trip.state === 'active' ? lastTrip : null;
}

/** Of two trips with the same id, the one earlier in `trips` is kept. */
function sortNewestFirst(trips: Trip[]): Trip[] {
  const uniqueTrips = uniqBy(trips, ({ id }) => id);
  return orderBy(uniqueTrips, ['startedAt'], ['desc']);
}

function updateRecording(
  state: TripsState,
  updateRecorder: (recorder: TrackRecorder) => RecorderResult,
): void {
  const localTrip = findActiveLocalTrip(state);
  if (localTrip !== null) {
    const result = updateRecorder({ totals: localTrip.trip, segment: state.openSegment });
    Object.assign(localTrip.trip, result.totals);
    localTrip.recentPoints.push(...result.newPoints);
    state.openSegment = result.segment;
  }
}

function removeFromQueue(state: TripsState, tripId: string): void {
  state.localTrips = state.localTrips.filter(({ trip }) => trip.id !== tripId);
  // Until the listener reports the change, the trip would count as another device's.
  state.serverActiveTrips &&= state.serverActiveTrips.filter(({ id }) => id !== tripId);
}

export const tripsSlice = createSlice({
  name: 'trips',
  initialState,
  reducers: {
    tripStarted(state, { payload: trip }: PayloadAction<Trip>) {
      if (findActiveLocalTrip(state) === null) {
        state.localTrips.push(createLocalTrip(trip));
        state.openSegment = null;
      }
      // The slice is stored again with every point, so the cached history is kept to one page.
      if (state.history.length > TRIP_PAGE_SIZE) {
        state.history = state.history.slice(0, TRIP_PAGE_SIZE);
        state.hasMoreHistory = true;
      }
    },
    recordingPaused(state) {
      updateRecording(state, closeSegment);
    },
    backgroundTrackingLost(state, { payload: reason }: PayloadAction<FallbackReason>) {
      const localTrip = findActiveLocalTrip(state);
      if (localTrip !== null) {
        localTrip.trip.mode = 'foreground';
        localTrip.fallbackReason = reason;
      }
    },
    tripEnded(state, { payload: endedAt }: PayloadAction<number>) {
      updateRecording(state, closeSegment);
      const localTrip = findActiveLocalTrip(state);
      if (localTrip !== null) {
        localTrip.trip = markTripEnded(localTrip.trip, endedAt);
      }
    },
    chunkArchived(state, { payload }: TripAction<{ chunkIndex: number }>) {
      const localTrip = findLocalTrip(state, payload.tripId);
      if (localTrip !== null) {
        localTrip.recentPoints = localTrip.recentPoints.filter(
          ({ seq }) => getChunkIndex(seq) > payload.chunkIndex,
        );
      }
    },
    tripCreationAnswered(state, { payload: tripId }: PayloadAction<string>) {
      const localTrip = findLocalTrip(state, tripId);
      if (localTrip !== null) {
        localTrip.isCreated = true;
      }
    },
    pointsDequeued(state, { payload }: TripAction<{ syncedPointCount: number }>) {
      const localTrip = findLocalTrip(state, payload.tripId);
      if (localTrip !== null) {
        localTrip.syncedPointCount = payload.syncedPointCount;
      }
    },
    serverPointsReceived(
      state,
      { payload }: TripAction<{ queuedPoints: TrackPoint[]; serverPoints: TrackPoint[] }>,
    ) {
      const localTrip = findLocalTrip(state, payload.tripId);
      if (localTrip !== null) {
        Object.assign(
          localTrip,
          applyServerPoints(localTrip, payload.queuedPoints, payload.serverPoints),
        );
      }
    },
    tripUploaded(state, { payload: trip }: PayloadAction<Trip>) {
      removeFromQueue(state, trip.id);
      state.history = sortNewestFirst([trip, ...state.history]);
    },
    tripRefused(state, { payload: tripId }: PayloadAction<string>) {
      removeFromQueue(state, tripId);
    },
    tripTitled(state, { payload }: TripAction<{ title: string }>) {
      const trip = state.history.find(({ id }) => id === payload.tripId);
      if (trip) {
        trip.title = payload.title;
      }
    },
    tripDeleted(state, { payload: tripId }: PayloadAction<string>) {
      removeFromQueue(state, tripId);
      state.deletedTripIds.push(tripId);
    },
    tripDeletionAnswered(state, { payload: tripId }: PayloadAction<string>) {
      state.deletedTripIds = state.deletedTripIds.filter(id => id !== tripId);
      state.history = state.history.filter(({ id }) => id !== tripId);
    },
    historyPageReceived(state, { payload: page }: PayloadAction<HistoryPage>) {
      state.history = sortNewestFirst([...page.trips, ...(page.isFirstPage ? [] : state.history)]);
      state.hasMoreHistory = page.hasMore;
    },
    serverActiveTripsChanged(state, { payload: trips }: PayloadAction<Trip[] | null>) {
      state.serverActiveTrips = trips;
    },
    storageStatusChanged(state, { payload: isFailing }: PayloadAction<boolean>) {
      state.isStorageFailing = isFailing;
    },
  },
  extraReducers: builder => {
    builder.addCase(fixAccepted, (state, { payload: acceptedFix }) => {
      updateRecording(state, recorder => recordFix(recorder, acceptedFix));
    });
  },
});

export const {
  tripStarted,
  recordingPaused,
  backgroundTrackingLost,
  tripEnded,
  chunkArchived,
  tripCreationAnswered,
  pointsDequeued,
  serverPointsReceived,
  tripUploaded,
  tripRefused,
  tripTitled,
  tripDeleted,
  tripDeletionAnswered,
  historyPageReceived,
  serverActiveTripsChanged,
  storageStatusChanged,
} = tripsSlice.actions;

export function selectLocalTrips(state: RootState): LocalTrip[] {
  return state.trips.localTrips;
}

export function selectLocalTrip(state: RootState, tripId: string): LocalTrip | null {
  return findLocalTrip(state.trips, tripId);
}

export function selectActiveLocalTrip(state: RootState): LocalTrip | null {
  return findActiveLocalTrip(state.trips);
}

/** Returns the trip that this device is recording. */
export function selectActiveTrip(state: RootState): Trip | null {
  return selectActiveLocalTrip(state)?.trip ?? null;
}

export function selectOpenSegment(state: RootState): OpenSegment | null {
  return state.trips.openSegment;
}

export function selectDeletedTripIds(state: RootState): string[] {
  return state.trips.deletedTripIds;
}

export function selectAreActiveTripsKnown(state: RootState): boolean {
  return state.trips.serverActiveTrips !== null;
}

/** Returns an active trip that another device of the account started. */
export function selectRemoteTrip({ trips }: RootState): Trip | null {
  const remoteTrip = trips.serverActiveTrips?.find(
    ({ id }) => findLocalTrip(trips, id) === null && !trips.deletedTripIds.includes(id),
  );
  return remoteTrip ?? null;
}

export function selectQueuedPointCount(state: RootState): number {
  return sumBy(selectLocalTrips(state), countQueuedPoints);
}

/** True during a trip too, because its end has yet to be sent. */
export function selectHasUnsentTrips(state: RootState): boolean {
  return selectLocalTrips(state).length > 0 || selectDeletedTripIds(state).length > 0;
}

export function selectIsStorageFailing(state: RootState): boolean {
  return state.trips.isStorageFailing;
}

export function selectHistory(state: RootState): Trip[] {
  return state.trips.history;
}

export function selectHasMoreHistory(state: RootState): boolean | null {
  return state.trips.hasMoreHistory;
}

/** Returns the ended trips, uploaded or not, newest first. */
export const selectPastTrips = createSelector(
  [selectLocalTrips, selectHistory, selectDeletedTripIds],
  (localTrips, history, deletedTripIds): Trip[] =>
    sortNewestFirst([...localTrips.map(({ trip }) => trip), ...history]).filter(
      ({ id, state }) => state === 'ended' && !deletedTripIds.includes(id),
    ),
);
