import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BOAT_PHOTO_MAX_SIDE_PX } from '../../../domain/user/boatPhoto';
import { removeBoatPhoto, uploadBoatPhoto } from '../../api/accountApi';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasPlus } from '../../hooks/useHasPlus';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/slices/sessionSlice';
import { radii, spacing } from '../../theme';
import { AppText, Badge, BoatPhoto, Button, ButtonRow, ErrorNotice, ListRow } from '../common';

interface BoatPhotoEditorProps {
  onUpgrade: () => void;
}

export function BoatPhotoEditor({ onUpgrade }: BoatPhotoEditorProps): ReactElement {
  const { colors } = useTheme();
  const { firebase, photoPicker } = useServices();
  const requestConfirmation = useConfirm();
  const user = useAppSelector(selectUser);
  const hasPlus = useHasPlus();

  const upload = useAsyncAction(async () => {
    const imageBase64 = await photoPicker.pickPhoto(BOAT_PHOTO_MAX_SIDE_PX);
    if (imageBase64 !== null) {
      await uploadBoatPhoto(firebase, imageBase64);
    }
  });
  const removal = useAsyncAction(() => removeBoatPhoto(firebase));
  const handleChoose = hasPlus ? upload.runAction : onUpgrade;

  async function handleRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove boat photo?',
      message: 'It will no longer show to your crew or with an SOS.',
      confirmLabel: 'Remove photo',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removal.runAction();
    }
  }

  return (
    <View style={styles.editor}>
      <AppText variant="label" color="textSecondary">
        Boat photo
      </AppText>
      {user?.boatPhotoUrl ? (
        <>
          <BoatPhoto url={user.boatPhotoUrl} boatName={user.boatName} style={styles.photo} />
          <ButtonRow>
            <Button
              label="Replace"
              icon={hasPlus ? 'photo-camera' : 'lock'}
              variant="tonal"
              isLoading={upload.isPending}
              onPress={handleChoose}
            />
            <Button
              label="Remove"
              icon="delete-outline"
              variant="dangerOutline"
              isLoading={removal.isPending}
              onPress={handleRemove}
            />
          </ButtonRow>
        </>
      ) : (
        <View style={[styles.placeholder, { borderColor: colors.outlineStrong }]}>
          <ListRow
            icon="add-a-photo"
            title={upload.isPending ? 'Adding your photo…' : 'Add a photo'}
            subtitle="Helps others spot you"
            trailing={hasPlus ? undefined : <Badge label="Plus" />}
            onPress={upload.isPending ? undefined : handleChoose}
          />
        </View>
      )}
      <ErrorNotice message={upload.errorMessage ?? removal.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  photo: { height: 190 },
  placeholder: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.control,
  },
});
