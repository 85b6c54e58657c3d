import { nanoid } from '@reduxjs/toolkit';

import { formatCoordinates } from '../../../domain/format/coordinates';
import type { FallbackReason } from '../../../domain/trips/localTrip';
import { encodeThumbnailPath } from '../../../domain/trips/thumbnail';
import { calculateTrackTotals, type TrackPoint } from '../../../domain/trips/track';
import {
  createTrip,
  markTripEnded,
  TRIP_PAGE_SIZE,
  type Trip,
  type TripMode,
} from '../../../domain/trips/trip';
import { composeTripTitle, describeForegroundTrip } from '../../../domain/trips/tripText';
import type { FirebaseServices } from '../../api/firebase';
import { lookUpPlaceName } from '../../api/placesApi';
import { fetchTrack, fetchTripPage, storeTripEnd, storeTripTitle } from '../../api/tripsApi';
import { logWarning } from '../../utils/log';
import { selectIsOffline } from '../slices/connectivitySlice';
import { requestPermission } from '../slices/deviceSlice';
import { selectUserId } from '../slices/sessionSlice';
import { showToast } from '../slices/toastSlice';
import {
  backgroundTrackingLost,
  historyPageReceived,
  selectActiveLocalTrip,
  selectHistory,
  tripStarted,
  tripTitled,
  tripUploaded,
} from '../slices/tripsSlice';
import type { AppThunk } from '../store';
import { readLocalTrack } from '../trackArchive';

/** Starts a trip without the network. A background trip whose permission is denied falls back. */
export function startTrip(mode: TripMode): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (mode === 'background') {
      await dispatch(requestPermission('backgroundLocation'));
    }
    const userId = selectUserId(getState());
    if (userId !== null) {
      dispatch(tripStarted(createTrip({ id: nanoid(), userId, mode, startedAt: Date.now() })));
    }
  };
}

export function fallBackToForeground(reason: FallbackReason): AppThunk {
  return dispatch => {
    dispatch(backgroundTrackingLost(reason));
    dispatch(showToast(describeForegroundTrip(reason), 'error'));
  };
}

/** Ends another device's trip at its last uploaded point, for when that device cannot. */
export function endRemoteTrip(trip: Trip): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { firebase }) => {
    const points = await fetchTrack(firebase, trip);
    const endedTrip: Trip = {
      ...markTripEnded(trip, points.at(-1)?.recordedAt ?? trip.startedAt),
      ...calculateTrackTotals(points),
      thumbnailPath: encodeThumbnailPath(points),
    };
    await storeTripEnd(firebase, endedTrip);
    dispatch(tripUploaded(endedTrip));
  };
}

/** Tries once to end the active trip on the server, which otherwise outlives the sign-out. */
export function endTripBeforeSignOut(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { firebase, storage }) => {
    const localTrip = selectActiveLocalTrip(getState());
    if (localTrip === null || selectIsOffline(getState())) {
      return;
    }
    try {
      const thumbnailPath = encodeThumbnailPath(await readLocalTrack(storage, localTrip));
      await storeTripEnd(firebase, { ...markTripEnded(localTrip.trip, Date.now()), thumbnailPath });
    } catch (error) {
      logWarning(`Failed to end trip ${localTrip.trip.id} before sign-out`, error);
    }
  };
}

/** Returns null in open water, where the lookup answers with coordinates. */
async function findPlaceName(
  firebase: FirebaseServices,
  point: TrackPoint,
): Promise<string | null> {
  const name = await lookUpPlaceName(firebase, point);
  return name === formatCoordinates(point) ? null : name;
}

/** Names an uploaded trip after its ends. After a failure, opening the trip tries again. */
export function assignTripTitle(trip: Trip, points: TrackPoint[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { firebase }) => {
    if (trip.title !== null || points.length === 0) {
      return;
    }
    try {
      const [startName, endName] = await Promise.all([
        findPlaceName(firebase, points[0]),
        findPlaceName(firebase, points[points.length - 1]),
      ]);
      const title = composeTripTitle(startName, endName);
      if (title !== null) {
        await storeTripTitle(firebase, trip, title);
        dispatch(tripTitled({ tripId: trip.id, title }));
      }
    } catch (error) {
      logWarning(`Failed to assign a title to trip ${trip.id}`, error);
    }
  };
}

export function loadTripHistory(page: 'first' | 'next'): AppThunk<Promise<void>> {
  return async (dispatch, getState, { firebase }) => {
    const userId = selectUserId(getState());
    if (userId === null) {
      return;
    }
    const history = selectHistory(getState());
    const isFirstPage = page === 'first';
    const startedBefore = isFirstPage ? null : (history.at(-1)?.startedAt ?? null);
    const trips = await fetchTripPage(firebase, userId, startedBefore);
    // A trip was uploaded or deleted during the request, so the response may be out of date.
    if (selectHistory(getState()) !== history) {
      return dispatch(loadTripHistory(page));
    }
    if (selectUserId(getState()) === userId) {
      dispatch(
        historyPageReceived({ trips, isFirstPage, hasMore: trips.length === TRIP_PAGE_SIZE }),
      );
    }
  };
}
