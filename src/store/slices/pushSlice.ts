import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_PUSH_BACKLOG } from '../../../domain/push/push';
import type { RootState } from '../rootReducer';

/** Larger than the backlog, so that every message that the gateway can repeat is recognized. */
const MAX_SHOWN_EVENT_IDS = 4 * MAX_PUSH_BACKLOG;

interface PushState {
  /** Null until this launch has registered the device. */
  deviceToken: string | null;
  /** Oldest first. */
  shownEventIds: string[];
}

const initialState: PushState = { deviceToken: null, shownEventIds: [] };

export const PERSISTED_PUSH_KEYS: (keyof PushState)[] = ['shownEventIds'];

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushDeviceRegistered(state, { payload: deviceToken }: PayloadAction<string>) {
      state.deviceToken = deviceToken;
    },
    pushMessageShown(state, { payload: eventId }: PayloadAction<string>) {
      state.shownEventIds = [...state.shownEventIds, eventId].slice(-MAX_SHOWN_EVENT_IDS);
    },
  },
});

export const { pushDeviceRegistered, pushMessageShown } = pushSlice.actions;

export function selectDeviceToken(state: RootState): string | null {
  return state.push.deviceToken;
}

export function selectWasPushShown(state: RootState, eventId: string): boolean {
  return state.push.shownEventIds.includes(eventId);
}
