import type { ReactElement } from 'react';

import { reconnectListeners } from '../../api/subscriptions';
import { useServices } from '../../contexts/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectLinksLoadStatus } from '../../store/slices/shareLinksSlice';
import { Button, EmptyState, LoadingState } from '../common';

interface LinksLoadStateProps {
  /** The empty state, shown only after the server has confirmed that there are no links. */
  children: ReactElement;
}

export function LinksLoadState({ children }: LinksLoadStateProps): ReactElement {
  const { firebase } = useServices();
  const loadStatus = useAppSelector(selectLinksLoadStatus);
  switch (loadStatus) {
    case 'loading':
      return <LoadingState message="Loading your links…" />;
    case 'failed':
      return (
        <EmptyState
          icon="cloud-off"
          tone="warning"
          title="Can’t load your links"
          message="Check your signal. Links you created earlier may still be active."
        >
          <Button label="Try again" variant="tonal" onPress={() => reconnectListeners(firebase)} />
        </EmptyState>
      );
    case 'loaded':
      return children;
  }
}
