import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { floatPlanDetailsSchema } from '../../../domain/floatPlans/details';
import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { listWatchErrors } from '../../../domain/floatPlans/validation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasPlus } from '../../hooks/useHasPlus';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toastSlice';
import { activateFloatPlan } from '../../store/thunks/floatPlansThunks';
import { Button, ErrorNotice } from '../common';
import { useConfirmActivation } from './useConfirmActivation';

interface ActivateDraftButtonProps {
  plan: FloatPlan;
}

/** Activates a draft. One that lacks a contact or a future return time opens in the editor. */
export function ActivateDraftButton({ plan }: ActivateDraftButtonProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasPlus = useHasPlus();
  const confirmActivation = useConfirmActivation();
  const activation = useAsyncAction(() =>
    dispatch(activateFloatPlan({ planId: plan.id, details: floatPlanDetailsSchema.parse(plan) })),
  );

  async function handlePress(): Promise<void> {
    const errors = listWatchErrors(plan, plan, Date.now());
    if (!hasPlus) {
      navigation.navigate('Upgrade', { feature: 'floatPlans' });
    } else if (errors.length > 0) {
      dispatch(showToast(errors[0].message, 'info'));
      navigation.navigate('FloatPlanEditor', { sourcePlanId: plan.id });
    } else if (await confirmActivation(plan)) {
      await activation.runAction();
    }
  }

  return (
    <>
      <Button
        label="Activate"
        icon={hasPlus ? 'play-arrow' : 'lock'}
        isLoading={activation.isPending}
        onPress={handlePress}
      />
      <ErrorNotice message={activation.errorMessage} />
    </>
  );
}
