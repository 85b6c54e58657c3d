import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AcceptedFix } from '../../../domain/position/fixSequence';
import type { FilteredFix, Position } from '../../../domain/position/position';
import type { RootState } from '../rootReducer';
import { selectPermissions } from './deviceSlice';

interface LocationState {
  latestFix: FilteredFix | null;
  /** The time of the first fix after a launch, a pause or a corrected outlier. */
  sequenceStartedAt: number | null;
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
        if (!isContinuous) {
          state.sequenceStartedAt = fix.recordedAt;
        }
      },
    },
    locationDenied(state) {
      state.latestFix = null;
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

export function selectClockErrorMs(state: RootState): number | null {
  return state.location.clockErrorMs;
}
