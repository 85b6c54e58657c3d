import {
  closeFloatPlanEndpoint,
  extendFloatPlanEndpoint,
  type PlanDetailsInput,
} from '../../../domain/floatPlans/endpoints';
import type { ClosedState, FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { calculateExtendedReturnAt } from '../../../domain/floatPlans/schedule';
import { formatPlanSummary } from '../../../domain/floatPlans/summary';
import { describeError } from '../../api/errors';
import {
  requestPlanActivation,
  requestPlanDeletion,
  requestPlanSave,
} from '../../api/floatPlansApi';
import { enqueueCommand } from '../slices/commandsSlice';
import { selectIsOffline } from '../slices/connectivitySlice';
import { planDeleted, planSaved, selectPendingReturnAt } from '../slices/floatPlansSlice';
import { showToast } from '../slices/toastSlice';
import type { AppThunk } from '../store';

export function saveFloatPlan(input: PlanDetailsInput): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { firebase }) => {
    dispatch(planSaved(await requestPlanSave(firebase, input)));
  };
}

/** Is never queued: the owner must know before leaving whether the plan is watched. */
export function activateFloatPlan(input: PlanDetailsInput): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { firebase }) => {
    dispatch(planSaved(await requestPlanActivation(firebase, input)));
  };
}

export function deleteFloatPlan(planId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { firebase }) => {
    await requestPlanDeletion(firebase, planId);
    dispatch(planDeleted(planId));
  };
}

/** Queues one more hour, on top of an extension that is still pending. */
export function extendFloatPlan(plan: FloatPlan): AppThunk {
  return (dispatch, getState) => {
    const returnAt = selectPendingReturnAt(getState(), plan.id) ?? plan.expectedReturnAt;
    dispatch(
      enqueueCommand(
        extendFloatPlanEndpoint,
        { planId: plan.id, expectedReturnAt: calculateExtendedReturnAt(returnAt, Date.now()) },
        { key: plan.id, refusalMessage: 'Your return time did not change.' },
      ),
    );
  };
}

export function closeFloatPlan(planId: string, state: ClosedState): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      enqueueCommand(
        closeFloatPlanEndpoint,
        { planId, state },
        { key: planId, refusalMessage: 'Your float plan is still active.' },
      ),
    );
    if (selectIsOffline(getState())) {
      dispatch(showToast('No signal. Your contacts may still be alerted.', 'info'));
    }
  };
}

export function shareFloatPlan(plan: FloatPlan): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sharing }) => {
    try {
      await sharing.shareText(formatPlanSummary(plan));
    } catch (error) {
      dispatch(showToast(describeError(error), 'error'));
    }
  };
}
