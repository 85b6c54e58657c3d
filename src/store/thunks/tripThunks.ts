import { nanoid } from '@reduxjs/toolkit';

import type { FallbackReason } from '../../../domain/trips/localTrip';
import { createTrip, type TripMode } from '../../../domain/trips/trip';
import { describeForegroundTrip } from '../../../domain/trips/tripText';
import { requestPermission } from '../slices/deviceSlice';
import { selectUserId } from '../slices/sessionSlice';
import { showToast } from '../slices/toastSlice';
import { backgroundTrackingLost, tripStarted } from '../slices/tripsSlice';
import type { AppThunk } from '../store';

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
