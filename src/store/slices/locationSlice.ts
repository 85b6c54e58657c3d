import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { FilteredFix } from '../../../domain/position/position';
import type { RootState } from '../rootReducer';

interface LocationState {
  latestFix: FilteredFix | null;
}

const initialState: LocationState = { latestFix: null };

export const PERSISTED_LOCATION_KEYS: (keyof LocationState)[] = ['latestFix'];

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    fixAccepted(state, { payload: fix }: PayloadAction<FilteredFix>) {
      state.latestFix = fix;
    },
  },
});

export function selectLatestFix(state: RootState): FilteredFix | null {
  return state.location.latestFix;
}
