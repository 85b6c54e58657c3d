import type { ReactElement } from 'react';

import { AppText, Button } from '../../components/common';
import { OnboardingLayout } from '../../components/onboarding/OnboardingLayout';
import { SafetyNoticeContent } from '../../components/onboarding/SafetyNoticeContent';
import { useAppDispatch } from '../../store/hooks';
import { safetyNoticeAcknowledged } from '../../store/slices/sessionSlice';
import { signOutUser } from '../../store/thunks/sessionThunks';

export function SafetyStepScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <OnboardingLayout
      icon="support"
      title="Safety notice"
      subtitle="Read this before you cast off."
      onBack={() => dispatch(signOutUser())}
      footer={
        <>
          <Button
            label="I understand and accept"
            onPress={() => dispatch(safetyNoticeAcknowledged(Date.now()))}
          />
          <AppText variant="caption" color="textSecondary" isCentered>
            You accept this notice and NOAA’s User Agreement.
          </AppText>
        </>
      }
    >
      <SafetyNoticeContent />
    </OnboardingLayout>
  );
}
