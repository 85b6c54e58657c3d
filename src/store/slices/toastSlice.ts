import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';

export interface ToastRequest {
  message: string;
  type: 'success' | 'info' | 'error';
}

interface ToastState {
  latest: ToastRequest | null;
}

const initialState: ToastState = { latest: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastRequested(state, { payload: request }: PayloadAction<ToastRequest>) {
      state.latest = request;
    },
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
