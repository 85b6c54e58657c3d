import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabParamList } from './types';

/** Returns a function that closes every screen above the tabs and selects one tab. */
export function useOpenTab(): (tab: keyof TabParamList) => void {
  const navigation = useNavigation();
  return useCallback(
    tab => navigation.navigate('Tabs', { screen: tab }, { pop: true }),
    [navigation],
  );
}
