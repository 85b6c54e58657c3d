import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { selectIsIncomingAlertRemoved } from '../../store/slices/incomingSosSlice';
import { EmptyState, LoadingState } from '../common';
import { EmergencyCallButton } from './EmergencyCallButton';

interface MissingSosStateProps {
  alertId: string;
}

/** Shown when a notification opens an alert that this phone does not hold. */
export function MissingSosState({ alertId }: MissingSosStateProps): ReactElement {
  const isRemoved = useAppSelector(state => selectIsIncomingAlertRemoved(state, alertId));
  const isOffline = useAppSelector(selectIsOffline);

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Can’t load this SOS"
        message="It opens as soon as you have a signal. Until then, listen on VHF 16."
      >
        <EmergencyCallButton />
      </EmptyState>
    );
  }
  if (isRemoved) {
    return (
      <EmptyState
        icon="history"
        tone="neutral"
        title="This SOS is no longer available"
        message="Sternlight can’t tell you how it ended."
      />
    );
  }
  return <LoadingState message="Loading the SOS…" />;
}
