import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { selectIsIncomingAlertRemoved } from '../../store/slices/incomingSosSlice';
import { Button, EmptyState, LoadingState, Notice } from '../common';
import { EmergencyCallButton } from './EmergencyCallButton';

interface MissingSosStateProps {
  alertId: string;
  onClose: () => void;
}

/** Shown when a notification opens an alert that this phone does not hold. */
export function MissingSosState({ alertId, onClose }: MissingSosStateProps): ReactElement {
  const isRemoved = useAppSelector(state => selectIsIncomingAlertRemoved(state, alertId));
  const isOffline = useAppSelector(selectIsOffline);

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title="Can’t load this SOS"
        message="Listen on VHF 16. The SOS opens as soon as you have a signal."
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
      >
        <Button label="Done" variant="tonal" onPress={onClose} />
      </EmptyState>
    );
  }
  return (
    <>
      <LoadingState message="Loading the SOS…" />
      <Notice
        title="Listen on VHF 16."
        message="Call if a life may be in danger."
        action={<EmergencyCallButton isCompact />}
      />
    </>
  );
}
