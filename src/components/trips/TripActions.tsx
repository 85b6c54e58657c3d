import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatGpx, getGpxFileName, GPX_MIME_TYPE } from '../../../domain/trips/gpx';
import type { TrackPoint } from '../../../domain/trips/track';
import type { Trip } from '../../../domain/trips/trip';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { tripDeleted } from '../../store/slices/tripsSlice';
import { Button, ButtonRow, ErrorNotice } from '../common';

interface TripActionsProps {
  trip: Trip;
  /** Empty until the track has loaded. */
  points: TrackPoint[];
}

export function TripActions({ trip, points }: TripActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { sharing } = useServices();
  const exportAction = useAsyncAction(() =>
    sharing.shareFile({
      fileName: getGpxFileName(trip),
      mimeType: GPX_MIME_TYPE,
      text: formatGpx(trip, points),
    }),
  );

  async function deleteTrip(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this trip?',
      message: 'The trip and its track are removed from your account. You can’t undo this.',
      confirmLabel: 'Delete trip',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.goBack();
      dispatch(tripDeleted(trip.id));
    }
  }

  return (
    <>
      <ErrorNotice message={exportAction.errorMessage} />
      <ButtonRow>
        <Button
          label="Export GPX"
          icon="ios-share"
          variant="tonal"
          isDisabled={points.length === 0}
          isLoading={exportAction.isPending}
          onPress={exportAction.runAction}
        />
        <Button label="Delete" icon="delete-outline" variant="dangerOutline" onPress={deleteTrip} />
      </ButtonRow>
    </>
  );
}
