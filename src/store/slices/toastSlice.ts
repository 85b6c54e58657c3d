import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE, type RehydrateAction } from 'redux-persist';

import type { RootState } from '../rootReducer';

export interface ToastRequest {
  message: string;
  type: 'success' | 'info' | 'error';
}

interface ToastState {
  latest: ToastRequest | null;
}

const REHYDRATION_FAILURE_MESSAGE =
  'Some data saved on this phone could not be read. An SOS, trip or change that was waiting for a signal may be lost.';

const initialState: ToastState = { latest: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastRequested(state, { payload: request }: PayloadAction<ToastRequest>) {
      state.latest = request;
    },
  },
  extraReducers: builder => {
    builder.addCase(REHYDRATE, (state, action: RehydrateAction) => {
      if (action.err) {
        state.latest = { message: REHYDRATION_FAILURE_MESSAGE, type: 'error' };
      }
    });
  },
});

export function showToast(
  message: string,
  type: ToastRequest['type'] = 'success',
): PayloadAction<ToastRequest> {
  return toastSlice.actions.toastRequested({ message, type });
}

export function selectLatestToast(state: RootState): ToastRequest | null {
  return state.toast.latest;
}
