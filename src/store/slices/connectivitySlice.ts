import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';

interface ConnectivityState {
  /** The operating system's report. With one bar of signal it is true while requests time out. */
  isNetworkConnected: boolean;
  /** Whether the latest request was answered. */
  isServerReachable: boolean;
  areListenersSynced: boolean;
  responseCount: number;
  /** Increments when the network or the server returns, which ends every retry delay. */
  reconnectCount: number;
}

const initialState: ConnectivityState = {
  isNetworkConnected: true,
  isServerReachable: true,
  areListenersSynced: false,
  responseCount: 0,
  reconnectCount: 0,
};

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    networkChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      if (isConnected && !state.isNetworkConnected) {
        state.reconnectCount++;
      }
      state.isNetworkConnected = isConnected;
    },
    requestAnswered(state) {
      if (!state.isServerReachable) {
        state.reconnectCount++;
      }
      state.isServerReachable = true;
      state.responseCount++;
    },
    requestFailed(state, { payload }: PayloadAction<{ responseCountAtStart: number }>) {
      // A response to a later request is newer evidence than this failure.
      if (payload.responseCountAtStart === state.responseCount) {
        state.isServerReachable = false;
      }
    },
    listenerSyncChanged(state, { payload: areSynced }: PayloadAction<boolean>) {
      state.areListenersSynced = areSynced;
    },
  },
});

export const { networkChanged, requestAnswered, requestFailed, listenerSyncChanged } =
  connectivitySlice.actions;

export function selectIsOffline({ connectivity }: RootState): boolean {
  return !connectivity.isNetworkConnected || !connectivity.isServerReachable;
}

export function selectReconnectCount(state: RootState): number {
  return state.connectivity.reconnectCount;
}
