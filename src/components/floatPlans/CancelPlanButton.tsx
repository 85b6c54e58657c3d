import type { ReactElement } from 'react';

import { useConfirm } from '../../contexts/ConfirmContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingClosedState } from '../../store/slices/floatPlansSlice';
import { closeFloatPlan } from '../../store/thunks/floatPlansThunks';
import { Button } from '../common';

interface CancelPlanButtonProps {
  planId: string;
}

export function CancelPlanButton({ planId }: CancelPlanButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const isClosing = useAppSelector(state => selectPendingClosedState(state, planId) !== null);

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this plan?',
      message: 'We tell your contacts to stop watching. Nobody is alerted if you’re late.',
      confirmLabel: 'Cancel plan',
      cancelLabel: 'Keep plan',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(closeFloatPlan(planId, 'cancelled'));
    }
  }

  return (
    <Button
      label="Cancel plan"
      icon="block"
      variant="dangerOutline"
      isDisabled={isClosing}
      onPress={handlePress}
    />
  );
}
