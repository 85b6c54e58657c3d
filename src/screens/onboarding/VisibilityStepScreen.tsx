import { useState, type ReactElement } from 'react';

import type { Visibility } from '../../../domain/user/user';
import { Button, Notice } from '../../components/common';
import { OnboardingLayout } from '../../components/onboarding/OnboardingLayout';
import { VisibilityOptions } from '../../components/settings/VisibilityOptions';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { onboardingCompleted } from '../../store/slices/sessionSlice';
import { changeVisibility } from '../../store/thunks/sessionThunks';

export function VisibilityStepScreen({
  navigation,
}: RootScreenProps<'VisibilityStep'>): ReactElement {
  const dispatch = useAppDispatch();
  const [visibility, setVisibility] = useState<Visibility | null>(null);

  function handleFinish(): void {
    if (visibility !== null) {
      dispatch(changeVisibility(visibility));
      dispatch(onboardingCompleted());
    }
  }

  return (
    <OnboardingLayout
      icon="visibility"
      title="Who can see you?"
      subtitle="Nothing is shared until you choose."
      onBack={navigation.goBack}
      footer={
        <Button label="Open the map" isDisabled={visibility === null} onPress={handleFinish} />
      }
    >
      <VisibilityOptions value={visibility} onChange={setVisibility} />
      <Notice
        tone="neutral"
        icon="info-outline"
        message="With any choice, Sternlight stores your latest position so that a nearby SOS reaches you."
      />
    </OnboardingLayout>
  );
}
