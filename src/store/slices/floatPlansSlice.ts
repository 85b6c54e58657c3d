import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';

import { rescueDetailsSchema, type RescueDetails } from '../../../domain/floatPlans/details';
import {
  closeFloatPlanEndpoint,
  extendFloatPlanEndpoint,
} from '../../../domain/floatPlans/endpoints';
import {
  countPeopleAboard,
  isOpen,
  type ClosedState,
  type FloatPlan,
} from '../../../domain/floatPlans/floatPlan';
import { extendPlan } from '../../../domain/floatPlans/transitions';
import type { RootState } from '../rootReducer';
import { createPendingInputsSelector, matchConfirmedCommand } from './commandsSlice';
import { selectIsOffline } from './connectivitySlice';

/** Holds only what the server has confirmed. A list is null until its first snapshot. */
interface FloatPlansState {
  /** Most recently changed first. */
  ownPlans: FloatPlan[] | null;
  /** Other owners' plans that name the user as a contact. */
  watchedPlans: FloatPlan[] | null;
  /** From the latest own plan. They outlive its deletion. */
  rescueDetails: RescueDetails | null;
  /** Whether `watchedPlans` is live, and not a stored copy. */
  isSynced: boolean;
}

const initialState: FloatPlansState = {
  ownPlans: null,
  watchedPlans: null,
  rescueDetails: null,
  isSynced: false,
};
const NO_PLANS: FloatPlan[] = [];

export const PERSISTED_FLOAT_PLANS_KEYS: (keyof FloatPlansState)[] = [
  'ownPlans',
  'watchedPlans',
  'rescueDetails',
];

function setOwnPlans(state: FloatPlansState, plans: FloatPlan[]): void {
  state.ownPlans = plans;
  if (plans.length > 0) {
    state.rescueDetails = pick(plans[0], rescueDetailsSchema.keyof().options);
  }
}

function findOwnPlan(state: FloatPlansState, planId: string): FloatPlan | undefined {
  return state.ownPlans?.find(({ id }) => id === planId);
}

function listOtherOwnPlans(state: FloatPlansState, planId: string): FloatPlan[] {
  return state.ownPlans?.filter(({ id }) => id !== planId) ?? [];
}

export const floatPlansSlice = createSlice({
  name: 'floatPlans',
  initialState,
  reducers: {
    ownPlansReceived(state, { payload: plans }: PayloadAction<FloatPlan[]>) {
      setOwnPlans(state, plans);
    },
    watchedPlansReceived(state, { payload: plans }: PayloadAction<FloatPlan[]>) {
      state.watchedPlans = plans;
      state.isSynced = true;
    },
    planSyncLost(state) {
      state.isSynced = false;
    },
    planSaved(state, { payload: plan }: PayloadAction<FloatPlan>) {
      // The listener can deliver this change, or a later one, before the response arrives.
      if (plan.updatedAt > (findOwnPlan(state, plan.id)?.updatedAt ?? 0)) {
        setOwnPlans(state, [plan, ...listOtherOwnPlans(state, plan.id)]);
      }
    },
    planDeleted(state, { payload: planId }: PayloadAction<string>) {
      state.ownPlans = listOtherOwnPlans(state, planId);
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(
        matchConfirmedCommand(extendFloatPlanEndpoint),
        (state, { payload: { input } }) => {
          const plan = findOwnPlan(state, input.planId);
          if (plan) {
            Object.assign(plan, extendPlan(plan, input.expectedReturnAt, plan.updatedAt));
          }
        },
      )
      .addMatcher(
        matchConfirmedCommand(closeFloatPlanEndpoint),
        (state, { payload: { input } }) => {
          const plan = findOwnPlan(state, input.planId);
          if (plan && isOpen(plan)) {
            plan.state = input.state;
            plan.lastPosition = null;
          }
        },
      );
  },
});

export const { ownPlansReceived, watchedPlansReceived, planSyncLost, planSaved, planDeleted } =
  floatPlansSlice.actions;

export function selectOwnPlans(state: RootState): FloatPlan[] {
  return state.floatPlans.ownPlans ?? NO_PLANS;
}

export function selectWatchedPlans(state: RootState): FloatPlan[] {
  return state.floatPlans.watchedPlans ?? NO_PLANS;
}

export function selectArePlansLoaded({ floatPlans }: RootState): boolean {
  return floatPlans.ownPlans !== null && floatPlans.watchedPlans !== null;
}

export function selectArePlansSynced(state: RootState): boolean {
  return state.floatPlans.isSynced && !selectIsOffline(state);
}

export function selectRescueDetails(state: RootState): RescueDetails | null {
  return state.floatPlans.rescueDetails;
}

const selectAllPlans = createSelector(
  selectOwnPlans,
  selectWatchedPlans,
  (ownPlans, watchedPlans) => [...ownPlans, ...watchedPlans],
);

/** Selects the user's own open plan and the open plans that the user watches. */
export const selectOpenPlans = createSelector(selectAllPlans, plans => plans.filter(isOpen));

export function selectPlan(state: RootState, planId: string | undefined): FloatPlan | null {
  return selectAllPlans(state).find(({ id }) => id === planId) ?? null;
}

export function selectOwnOpenPlan(state: RootState): FloatPlan | null {
  return selectOwnPlans(state).find(isOpen) ?? null;
}

const selectPendingCloseInputs = createPendingInputsSelector(closeFloatPlanEndpoint);
const selectPendingExtendInputs = createPendingInputsSelector(extendFloatPlanEndpoint);

export function selectPendingClosedState(state: RootState, planId: string): ClosedState | null {
  return selectPendingCloseInputs(state).find(input => input.planId === planId)?.state ?? null;
}

export function selectPendingReturnAt(state: RootState, planId: string): number | null {
  return (
    selectPendingExtendInputs(state).find(input => input.planId === planId)?.expectedReturnAt ??
    null
  );
}

export function selectHasPendingChange(state: RootState, planId: string): boolean {
  return (
    selectPendingClosedState(state, planId) !== null ||
    selectPendingReturnAt(state, planId) !== null
  );
}

/** Selects the user's open plan, unless a request to close it is pending. */
export function selectPlanInProgress(state: RootState): FloatPlan | null {
  const plan = selectOwnOpenPlan(state);
  return plan !== null && selectPendingClosedState(state, plan.id) === null ? plan : null;
}

/** Selects the number of people on the plan in progress, or null without one. */
export function selectPeopleAboardCount(state: RootState): number | null {
  const plan = selectPlanInProgress(state);
  return plan && countPeopleAboard(plan);
}
