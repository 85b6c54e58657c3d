import type { ReactElement } from 'react';

import { useAppSelector } from '../store/hooks';
import { selectIsOnboarded, selectUserId } from '../store/slices/sessionSlice';
import { authScreens } from './groups/authScreens';
import { onboardingScreens } from './groups/onboardingScreens';
import { SignedInNavigator } from './SignedInNavigator';
import { Stack, STACK_OPTIONS } from './stack';

export function RootNavigator(): ReactElement {
  const userId = useAppSelector(selectUserId);
  const isOnboarded = useAppSelector(selectIsOnboarded);
  if (isOnboarded) {
    return <SignedInNavigator />;
  }
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {userId === null ? authScreens : onboardingScreens}
    </Stack.Navigator>
  );
}
