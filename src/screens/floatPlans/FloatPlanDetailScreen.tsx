import type { ReactElement } from 'react';

import { Button, EmptyState, Screen } from '../../components/common';
import { OwnPlanView } from '../../components/floatPlans/OwnPlanView';
import { PlansLoadingState } from '../../components/floatPlans/PlansLoadingState';
import { WatchedPlanView } from '../../components/floatPlans/WatchedPlanView';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectArePlansSynced, selectPlan } from '../../store/slices/floatPlansSlice';
import { selectUserId } from '../../store/slices/sessionSlice';

export function FloatPlanDetailScreen({
  navigation,
  route,
}: RootScreenProps<'FloatPlanDetail'>): ReactElement {
  const plan = useAppSelector(state => selectPlan(state, route.params.planId));
  const userId = useAppSelector(selectUserId);
  const isSynced = useAppSelector(selectArePlansSynced);

  if (plan === null) {
    return (
      <Screen title="Float plan">
        {isSynced ? (
          <EmptyState
            icon="event-busy"
            tone="neutral"
            title="This plan is no longer available"
            message="It ended or was deleted, or you’re no longer a contact. If you’re worried, call the skipper."
          >
            <Button
              label="See float plans"
              variant="tonal"
              onPress={() => navigation.popTo('FloatPlans')}
            />
          </EmptyState>
        ) : (
          <PlansLoadingState />
        )}
      </Screen>
    );
  }
  // Remounting scrolls to the top, where a new state is shown.
  const viewKey = `${plan.id}:${plan.state}`;
  return plan.userId === userId ? (
    <OwnPlanView key={viewKey} plan={plan} />
  ) : (
    <WatchedPlanView key={viewKey} plan={plan} />
  );
}
