import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionName } from '../../services/permissions';
import type { RootState } from '../rootReducer';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  theme: ThemePreference;
  /** The permissions whose onboarding step the user has answered on this device. */
  promptedPermissions: PermissionName[];
}

const initialState: PreferencesState = { theme: 'system', promptedPermissions: [] };

export const PERSISTED_PREFERENCES_KEYS: (keyof PreferencesState)[] = [
  'theme',
  'promptedPermissions',
];

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChanged(state, { payload: theme }: PayloadAction<ThemePreference>) {
      state.theme = theme;
    },
    permissionPrompted(state, { payload: name }: PayloadAction<PermissionName>) {
      state.promptedPermissions.push(name);
    },
  },
});

export const { themeChanged, permissionPrompted } = preferencesSlice.actions;

export function selectThemePreference(state: RootState): ThemePreference {
  return state.preferences.theme;
}
