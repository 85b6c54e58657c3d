import type { RootState } from './rootReducer';

export type OnboardingStep = 'loading' | 'safety' | 'location' | 'notifications' | 'profile';

/** Returns what a signed-in user must do before the map. A new device repeats the permissions. */
export function selectOnboardingStep({
  session,
  device,
  preferences,
}: RootState): OnboardingStep | null {
  if (session.user === null && !session.isOnboarding) {
    return 'loading';
  }
  if (session.user === null && session.safetyAckAt === null) {
    return 'safety';
  }
  const permissionStep = (['location', 'notifications'] as const).find(
    name =>
      device.permissions[name] === 'requestable' && !preferences.promptedPermissions.includes(name),
  );
  return permissionStep ?? (session.isOnboarding ? 'profile' : null);
}
