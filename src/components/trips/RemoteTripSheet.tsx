import type { ReactElement } from 'react';

import { formatClockTime } from '../../../domain/format/time';
import type { Trip } from '../../../domain/trips/trip';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch } from '../../store/hooks';
import { endRemoteTrip } from '../../store/thunks/tripThunks';
import { AppText, BottomSheet, Button, ErrorNotice, Notice } from '../common';

interface RemoteTripSheetProps {
  trip: Trip;
  onClose: () => void;
}

export function RemoteTripSheet({ trip, onClose }: RemoteTripSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { runAction, isPending, errorMessage } = useAsyncAction(async () => {
    await dispatch(endRemoteTrip(trip));
    onClose();
  });

  return (
    <BottomSheet
      title="Trip on another device"
      onClose={onClose}
      footer={
        <Button
          label="End that trip"
          variant="dangerOutline"
          isLoading={isPending}
          onPress={runAction}
        />
      }
    >
      <Notice
        icon="location-disabled"
        title="This device isn’t sharing your position."
        message={`It comes from the device that has been on a trip since ${formatClockTime(trip.startedAt, now)}.`}
      />
      <AppText color="textSecondary">
        End the trip on that device if you can. If it’s lost, off or signed out, end it here. The
        track so far is kept.
      </AppText>
      <ErrorNotice message={errorMessage} />
    </BottomSheet>
  );
}
