import type { ReactElement } from 'react';

import { reconnectListeners } from '../../api/subscriptions';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { Button, EmptyState, LoadingState } from '../common';

/** Stands in for plans that the server has not delivered yet. */
export function PlansLoadingState(): ReactElement {
  const { firebase } = useServices();
  if (!useAppSelector(selectIsOffline)) {
    return <LoadingState message="Loading float plans…" />;
  }
  return (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title="Can’t load float plans"
      message="They load as soon as you have a signal."
    >
      <Button label="Try again" variant="tonal" onPress={() => reconnectListeners(firebase)} />
    </EmptyState>
  );
}
