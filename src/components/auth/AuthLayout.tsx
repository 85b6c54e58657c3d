import type { ReactElement, ReactNode } from 'react';

import { useAppSelector } from '../../store/hooks';
import { AppText, BrandScreen, IconButton, Notice } from '../common';
import { EmergencyCallButton } from '../sos/EmergencyCallButton';

interface AuthLayoutProps {
  heading: string;
  onBack?: () => void;
  children: ReactNode;
}

export function AuthLayout({ heading, onBack, children }: AuthLayoutProps): ReactElement {
  const isNetworkConnected = useAppSelector(state => state.connectivity.isNetworkConnected);
  return (
    <BrandScreen
      title="Sternlight"
      subtitle="See your crew. Be seen."
      cornerAction={
        onBack && <IconButton icon="arrow-back" label="Back" color="onBrand" onPress={onBack} />
      }
    >
      {!isNetworkConnected && (
        <Notice
          title="No signal."
          message="Try again when you have one. In an emergency, use VHF 16 or call for help."
          action={<EmergencyCallButton isCompact />}
        />
      )}
      <AppText role="heading" variant="title">
        {heading}
      </AppText>
      {children}
    </BrandScreen>
  );
}
