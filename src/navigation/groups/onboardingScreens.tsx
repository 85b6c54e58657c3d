import { ProfileLoadingScreen } from '../../screens/onboarding/ProfileLoadingScreen';
import { Stack } from '../stack';

export type OnboardingParamList = { ProfileLoading: undefined };

export const onboardingScreens = (
  <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />
);
