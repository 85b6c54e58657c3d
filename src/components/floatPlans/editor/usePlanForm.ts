import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { intersection } from 'es-toolkit';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { FloatPlanDetails } from '../../../../domain/floatPlans/details';
import { isClosed, isOpen } from '../../../../domain/floatPlans/floatPlan';
import {
  createFormValues,
  floatPlanFormSchema,
  type FloatPlanFormValues,
} from '../../../../domain/floatPlans/form';
import { listReturnLimitErrors, listWatchErrors } from '../../../../domain/floatPlans/validation';
import { getLocalTimeZone } from '../../../../domain/floatPlans/zonedTime';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { selectActiveMembers, selectTrustedContacts } from '../../../store/slices/crewSlice';
import { selectPlan, selectRescueDetails } from '../../../store/slices/floatPlansSlice';
import { activateFloatPlan, saveFloatPlan } from '../../../store/thunks/floatPlansThunks';
import { useConfirmActivation } from '../useConfirmActivation';

type SubmitAction = 'save' | 'activate';

const SUBMIT_THUNKS = { save: saveFloatPlan, activate: activateFloatPlan };

interface PlanForm {
  form: UseFormReturn<FloatPlanFormValues, unknown, FloatPlanDetails>;
  isNewPlan: boolean;
  isPlanOpen: boolean;
  /** Null until the server has confirmed a submission. */
  savedPlanId: string | null;
  pendingAction: SubmitAction | null;
  errorMessage: string | null;
  submitForm: (action: SubmitAction) => Promise<void>;
}

function createInitialState(
  state: RootState,
  sourcePlanId: string | undefined,
): { planId: string; defaultValues: FloatPlanFormValues } {
  const plan = selectPlan(state, sourcePlanId);
  const sources = {
    plan,
    rememberedDetails: selectRescueDetails(state),
    trustedContactIds: selectTrustedContacts(state).map(({ userId }) => userId),
    timeZone: getLocalTimeZone(),
  };
  return {
    planId: plan === null || isClosed(plan) ? nanoid() : plan.id,
    defaultValues: createFormValues(sources, Date.now()),
  };
}

/** The editor's values, validation and requests. */
export function usePlanForm(sourcePlanId: string | undefined): PlanForm {
  const store = useAppStore();
  const confirmActivation = useConfirmActivation();
  const [{ planId, defaultValues }] = useState(() =>
    createInitialState(store.getState(), sourcePlanId),
  );
  const [latestAction, setLatestAction] = useState<SubmitAction>('save');
  const [savedPlanId, setSavedPlanId] = useState<string | null>(null);
  const form = useForm({ resolver: zodResolver(floatPlanFormSchema), defaultValues });
  const memberIds = useAppSelector(selectActiveMembers).map(({ userId }) => userId);
  const storedPlan = useAppSelector(state => selectPlan(state, planId));
  const isPlanOpen = storedPlan !== null && isOpen(storedPlan);

  const request = useAsyncAction(async (action: SubmitAction, details: FloatPlanDetails) => {
    setLatestAction(action);
    await store.dispatch(SUBMIT_THUNKS[action]({ planId, details }));
    setSavedPlanId(planId);
  });

  async function submitDetails(
    action: SubmitAction,
    enteredDetails: FloatPlanDetails,
  ): Promise<void> {
    // A contact who left the crew while the form was open has no switch to turn off.
    const details = {
      ...enteredDetails,
      notifyUserIds: intersection(enteredDetails.notifyUserIds, memberIds),
    };
    const errors =
      action === 'activate' || isPlanOpen
        ? listWatchErrors(details, storedPlan, Date.now())
        : listReturnLimitErrors(details.expectedReturnAt, Date.now());
    errors.forEach(({ field, message }) => form.setError(field, { message }));
    if (errors.length === 0 && (action === 'save' || (await confirmActivation(details)))) {
      await request.runAction(action, details);
    }
  }

  // A text input scrolls to its own error. These fields cannot, so their error is repeated.
  const { departure, destination, expectedReturnAt, notifyUserIds } = form.formState.errors;
  const fieldError = departure ?? destination ?? expectedReturnAt ?? notifyUserIds;
  return {
    form,
    isNewPlan: planId !== sourcePlanId,
    isPlanOpen,
    savedPlanId,
    pendingAction: request.isPending ? latestAction : null,
    errorMessage: fieldError?.message ?? request.errorMessage,
    submitForm: action => form.handleSubmit(details => submitDetails(action, details))(),
  };
}
