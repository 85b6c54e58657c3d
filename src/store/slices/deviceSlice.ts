import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionName, PermissionStatus } from '../../services/permissions';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';

type PermissionStatuses = Partial<Record<PermissionName, PermissionStatus>>;

interface DeviceState {
  isForeground: boolean;
  /** Empty until the first check after launch. */
  permissions: PermissionStatuses;
}

const initialState: DeviceState = { isForeground: true, permissions: {} };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    foregroundChanged(state, { payload: isForeground }: PayloadAction<boolean>) {
      state.isForeground = isForeground;
    },
    permissionsChecked(state, { payload: statuses }: PayloadAction<PermissionStatuses>) {
      Object.assign(state.permissions, statuses);
    },
  },
});

export const { foregroundChanged, permissionsChecked } = deviceSlice.actions;

export function selectIsForeground(state: RootState): boolean {
  return state.device.isForeground;
}

export function selectPermissions(state: RootState): PermissionStatuses {
  return state.device.permissions;
}

export function selectHasLocationPermission(state: RootState): boolean {
  return state.device.permissions.location === 'granted';
}

/** Shows the system prompt, when the system still allows one, and stores the result. */
export function requestPermission(name: PermissionName): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, { permissions }) => {
    const status = await permissions.requestPermission(name);
    dispatch(permissionsChecked({ [name]: status }));
    return status;
  };
}

/** Requests the permission, and opens the system settings when it is blocked. */
export function enablePermission(name: PermissionName): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { permissions }) => {
    if ((await dispatch(requestPermission(name))) === 'blocked') {
      await permissions.openSettings();
    }
  };
}
