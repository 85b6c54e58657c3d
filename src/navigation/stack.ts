import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** For a route that renders `SheetScreen`. A contained modal stays below the SOS bar. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

/**
 * For a full screen that can open above a sheet route. iOS presents any other screen that follows
 * a modal as a system sheet, which covers the SOS bar.
 */
export const COVER_OPTIONS: NativeStackNavigationOptions = { presentation: 'containedModal' };
