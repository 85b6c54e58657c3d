import type { ReactElement } from 'react';

import { LocationStepScreen } from '../screens/onboarding/LocationStepScreen';
import { NotificationsStepScreen } from '../screens/onboarding/NotificationsStepScreen';
import { ProfileLoadingScreen } from '../screens/onboarding/ProfileLoadingScreen';
import { ProfileStepScreen } from '../screens/onboarding/ProfileStepScreen';
import { SafetyStepScreen } from '../screens/onboarding/SafetyStepScreen';
import { VisibilityStepScreen } from '../screens/onboarding/VisibilityStepScreen';
import type { OnboardingStep } from '../store/onboardingStep';
import { billingScreens } from './groups/billingScreens';
import { getStackOptions, Stack } from './stack';

export type OnboardingParamList = {
  ProfileLoading: undefined;
  SafetyStep: undefined;
  LocationStep: undefined;
  NotificationsStep: undefined;
  ProfileStep: undefined;
  VisibilityStep: undefined;
};

const STEP_SCREENS: Record<OnboardingStep, ReactElement> = {
  loading: <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />,
  safety: <Stack.Screen name="SafetyStep" component={SafetyStepScreen} />,
  location: <Stack.Screen name="LocationStep" component={LocationStepScreen} />,
  notifications: <Stack.Screen name="NotificationsStep" component={NotificationsStepScreen} />,
  profile: (
    <>
      <Stack.Screen name="ProfileStep" component={ProfileStepScreen} />
      <Stack.Screen name="VisibilityStep" component={VisibilityStepScreen} />
      {billingScreens}
    </>
  ),
};

interface OnboardingNavigatorProps {
  step: OnboardingStep;
}

export function OnboardingNavigator({ step }: OnboardingNavigatorProps): ReactElement {
  return <Stack.Navigator screenOptions={getStackOptions}>{STEP_SCREENS[step]}</Stack.Navigator>;
}
