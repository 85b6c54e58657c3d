import type { ReactElement } from 'react';

import { useAppSelector } from '../store/hooks';
import { selectOnboardingStep } from '../store/onboardingStep';
import { selectUserId } from '../store/slices/sessionSlice';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactElement {
  const userId = useAppSelector(selectUserId);
  const onboardingStep = useAppSelector(selectOnboardingStep);
  if (userId === null) {
    return <SignedOutNavigator />;
  }
  return onboardingStep === null ? (
    <SignedInNavigator />
  ) : (
    <OnboardingNavigator step={onboardingStep} />
  );
}
