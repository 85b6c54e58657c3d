import type { ReactElement } from 'react';

import type { LocalTrip } from '../../../domain/trips/localTrip';
import { useNow } from '../../hooks/useNow';
import { BottomSheet, Button, ButtonRow } from '../common';
import { TripModeNotice } from './TripModeNotice';
import { TripStats } from './TripStats';

interface EndTripSheetProps {
  localTrip: LocalTrip;
  onEnd: () => void;
  onClose: () => void;
}

export function EndTripSheet({ localTrip, onEnd, onClose }: EndTripSheetProps): ReactElement {
  const now = useNow();
  const { trip, fallbackReason } = localTrip;
  return (
    <BottomSheet
      title="End this trip?"
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Keep going" variant="outline" onPress={onClose} />
          <Button label="End trip" icon="stop" onPress={onEnd} />
        </ButtonRow>
      }
    >
      <TripStats trip={trip} now={now} />
      {fallbackReason !== null && (
        <TripModeNotice mode={trip.mode} fallbackReason={fallbackReason} />
      )}
    </BottomSheet>
  );
}
