import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { PhoneStatusBar } from './PhoneStatusBar';

const NOTCHED_PHONE_MIN_HEIGHT = 760;
const NOTCHED_INSETS = { top: 50, bottom: 26, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

interface PhoneFrameProps {
  children: ReactNode;
}

/** A phone's outline, status bar, home indicator and safe area. */
export function PhoneFrame({ children }: PhoneFrameProps): ReactElement {
  const isNotched = useWindowDimensions().height >= NOTCHED_PHONE_MIN_HEIGHT;
  const insets = isNotched ? NOTCHED_INSETS : SMALL_PHONE_INSETS;
  return (
    <main className="phone">
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <PhoneStatusBar height={insets.top} />
      {isNotched && <div className="home-indicator" />}
    </main>
  );
}
