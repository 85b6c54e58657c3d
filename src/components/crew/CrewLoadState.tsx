import type { ReactElement } from 'react';

import { reconnectListeners } from '../../api/subscriptions';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectCrewLoadStatus } from '../../store/slices/crewSlice';
import { Button, EmptyState, LoadingState } from '../common';

interface CrewLoadStateProps {
  /** The empty state, shown only after the server has confirmed that there are no members. */
  children: ReactElement;
}

export function CrewLoadState({ children }: CrewLoadStateProps): ReactElement {
  const { firebase } = useServices();
  const loadStatus = useAppSelector(selectCrewLoadStatus);
  if (loadStatus === 'loading') {
    return <LoadingState message="Loading your crew…" />;
  }
  if (loadStatus === 'failed') {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Can’t load your crew"
        message="Check your signal. Your crew appears as soon as you’re connected."
      >
        <Button label="Try again" variant="tonal" onPress={() => reconnectListeners(firebase)} />
      </EmptyState>
    );
  }
  return children;
}
