import type { ReactElement } from 'react';

import { Button, ErrorNotice } from '../../components/common';
import { OnboardingLayout } from '../../components/onboarding/OnboardingLayout';
import { BoatPhotoEditor } from '../../components/settings/BoatPhotoEditor';
import { ProfileFields } from '../../components/settings/ProfileFields';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useProfileForm } from '../../hooks/useProfileForm';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { saveProfile } from '../../store/thunks/sessionThunks';

export function ProfileStepScreen({ navigation }: RootScreenProps<'ProfileStep'>): ReactElement {
  const dispatch = useAppDispatch();
  const form = useProfileForm();
  // A purchase needs a stored profile, so both destinations save it first.
  const {
    runAction: saveAndNavigate,
    isPending,
    errorMessage,
  } = useAsyncAction((navigateNext: () => void) =>
    form.handleSubmit(async names => {
      await dispatch(saveProfile(names));
      navigateNext();
    })(),
  );

  return (
    <OnboardingLayout
      icon="person"
      title="Your profile"
      subtitle="How other boaters know it’s you."
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button
            label="Continue"
            isLoading={isPending}
            onPress={() => saveAndNavigate(() => navigation.navigate('VisibilityStep'))}
          />
        </>
      }
    >
      <ProfileFields form={form} />
      <BoatPhotoEditor
        onUpgrade={() =>
          saveAndNavigate(() => navigation.navigate('Upgrade', { feature: 'boatPhoto' }))
        }
      />
    </OnboardingLayout>
  );
}
