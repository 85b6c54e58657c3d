import type { ReactElement } from 'react';

import { Button, Card, ErrorNotice, Screen } from '../../components/common';
import { BoatPhotoEditor } from '../../components/settings/BoatPhotoEditor';
import { ProfileFields } from '../../components/settings/ProfileFields';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useProfileForm } from '../../hooks/useProfileForm';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toastSlice';
import { saveProfile } from '../../store/thunks/sessionThunks';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactElement {
  const dispatch = useAppDispatch();
  const form = useProfileForm();
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const {
    runAction: submitForm,
    isPending,
    errorMessage,
  } = useAsyncAction(() =>
    form.handleSubmit(async names => {
      await dispatch(saveProfile(names));
      dispatch(showToast('Profile saved.'));
      disableDiscardGuard();
      navigation.goBack();
    })(),
  );

  return (
    <Screen
      title="Profile"
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button label="Save" isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      <Card>
        <ProfileFields form={form} />
      </Card>
      <Card>
        <BoatPhotoEditor
          onUpgrade={() => navigation.navigate('Upgrade', { feature: 'boatPhoto' })}
        />
      </Card>
    </Screen>
  );
}
