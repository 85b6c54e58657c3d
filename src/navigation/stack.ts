import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { takeWhile } from 'es-toolkit';

import type { RootScreenProps, RootStackParamList } from './types';

type RouteName = keyof RootStackParamList;

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** The routes that render `SheetScreen`. */
const SHEET_ROUTE_NAMES: RouteName[] = ['SendSos'];

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

function isSheetRoute({ name }: { name: RouteName }): boolean {
  return SHEET_ROUTE_NAMES.includes(name);
}

/**
 * Keeps every route inside the navigator's bounds, below the SOS bar. By default, iOS presents a
 * route above a modal as a system sheet, which covers the bar, and pushes a `card` behind the modal.
 */
export function getStackOptions({
  route,
  navigation,
}: RootScreenProps<RouteName>): NativeStackNavigationOptions {
  if (isSheetRoute(route)) {
    return SHEET_OPTIONS;
  }
  const routesBelow = takeWhile(navigation.getState().routes, ({ key }) => key !== route.key);
  return {
    headerShown: false,
    presentation: routesBelow.some(isSheetRoute) ? 'containedModal' : 'card',
  };
}
