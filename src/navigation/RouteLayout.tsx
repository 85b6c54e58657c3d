import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ModalBackground } from '../components/common/ModalBackground';

interface RouteLayoutProps {
  children: ReactNode;
}

/** A route stays attached below a transparent modal, where only Android's stack hides it. */
function RouteLayout({ children }: RouteLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  return <ModalBackground isCovered={!isFocused}>{children}</ModalBackground>;
}

export function renderRouteLayout({ children }: RouteLayoutProps): ReactElement {
  return <RouteLayout>{children}</RouteLayout>;
}
