import type { ReactElement } from 'react';

import { reconnectListeners } from '../../api/subscriptions';
import { useServices } from '../../contexts/ServicesContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface ListenerLoadStateProps {
  /** Completes "Loading …" and "Can’t load …", for example `your crew`. */
  subject: string;
  hasFailed: boolean;
  /** Follows "Check your signal." */
  failureHint: string;
}

/** The loading or error state of data whose listener has not delivered its first snapshot. */
export function ListenerLoadState({
  subject,
  hasFailed,
  failureHint,
}: ListenerLoadStateProps): ReactElement {
  const { firebase } = useServices();
  if (!hasFailed) {
    return <LoadingState message={`Loading ${subject}…`} />;
  }
  return (
    <EmptyState
      icon="cloud-off"
      tone="warning"
      title={`Can’t load ${subject}`}
      message={`Check your signal. ${failureHint}`}
    >
      <Button label="Try again" variant="tonal" onPress={() => reconnectListeners(firebase)} />
    </EmptyState>
  );
}
