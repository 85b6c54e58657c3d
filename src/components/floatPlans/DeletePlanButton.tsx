import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useConfirm } from '../../contexts/ConfirmContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { deleteFloatPlan } from '../../store/thunks/floatPlansThunks';
import { Button, ErrorNotice } from '../common';

interface DeletePlanButtonProps {
  planId: string;
}

export function DeletePlanButton({ planId }: DeletePlanButtonProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const deletion = useAsyncAction(async () => {
    await dispatch(deleteFloatPlan(planId));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this plan?',
      message: 'Its route and passenger list are removed for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.runAction();
    }
  }

  return (
    <>
      <ErrorNotice message={deletion.errorMessage} />
      <Button
        label="Delete"
        icon="delete-outline"
        variant="dangerOutline"
        isLoading={deletion.isPending}
        onPress={handlePress}
      />
    </>
  );
}
