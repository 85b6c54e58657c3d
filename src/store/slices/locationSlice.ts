import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AcceptedFix } from '../../../domain/position/fixSequence';
import type { FilteredFix, Position } from '../../../domain/position/position';
import type { RootState } from '../rootReducer';
import { selectPermissions } from './deviceSlice';

interface LocationState {
  latestFix: FilteredFix | null;
  /** The time of the first fix after a launch, a pause or a corrected outlier. */
  sequenceStartedAt: number | null;
  /** Errors of the foreground location watch since its last fix. */
  watchErrorCount: number;
  /** The last position since launch that the server stored or refused. */
  lastUpload: Position | null;
  /** Whether the server may hold a position from this device. */
  hasPublishedPosition: boolean;
  /** How far the device clock is ahead of the server's, or null when it is close enough. */
  clockErrorMs: number | null;
}

const initialState: LocationState = {
  latestFix: null,
  sequenceStartedAt: null,
  watchErrorCount: 0,
  lastUpload: null,
  hasPublishedPosition: false,
  clockErrorMs: null,
};

export const PERSISTED_LOCATION_KEYS: (keyof LocationState)[] = [
  'latestFix',
  'hasPublishedPosition',
];

type Movement = Omit<AcceptedFix, 'fix'>;

const NO_MOVEMENT: Movement = { distanceM: 0, isContinuous: true };

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    fixAccepted: {
      prepare: (fix: FilteredFix, movement: Movement = NO_MOVEMENT) => ({
        payload: { ...movement, fix },
      }),
      reducer(state, { payload: { fix, isContinuous } }: PayloadAction<AcceptedFix>) {
        state.latestFix = fix;
        state.watchErrorCount = 0;
        if (!isContinuous) {
          state.sequenceStartedAt = fix.recordedAt;
        }
      },
    },
    locationWatchFailed(state) {
      state.watchErrorCount++;
    },
    locationDenied(state) {
      state.latestFix = null;
      state.watchErrorCount = 0;
    },
    positionUploadStarted(state) {
      state.hasPublishedPosition = true;
    },
    positionUploadAnswered(state, { payload: position }: PayloadAction<Position>) {
      state.lastUpload = position;
    },
    positionWithdrawn(state) {
      state.hasPublishedPosition = false;
      state.lastUpload = null;
    },
    clockChecked(state, { payload: clockErrorMs }: PayloadAction<number | null>) {
      state.clockErrorMs = clockErrorMs;
    },
  },
});

export const {
  fixAccepted,
  locationWatchFailed,
  locationDenied,
  positionUploadStarted,
  positionUploadAnswered,
  positionWithdrawn,
  clockChecked,
} = locationSlice.actions;

export function selectLatestFix(state: RootState): FilteredFix | null {
  return state.location.latestFix;
}

/** False until the first check of the permission after launch. */
export function selectIsLocationDenied(state: RootState): boolean {
  const status = selectPermissions(state).location;
  return status !== undefined && status !== 'granted';
}

/**
 * With Android's Location switch off, the permission is granted and the watch fails repeatedly.
 * A single error is normal while a receiver acquires its first fix.
 */
export function selectIsLocationUnavailable(state: RootState): boolean {
  return state.location.watchErrorCount > 1;
}

export function selectClockErrorMs(state: RootState): number | null {
  return state.location.clockErrorMs;
}
