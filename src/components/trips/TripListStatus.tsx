import type { ReactElement } from 'react';

import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { selectActiveTrip, selectHasMoreHistory } from '../../store/slices/tripsSlice';
import { Button, EmptyState, LoadingState } from '../common';

interface TripListStatusProps {
  isEmpty: boolean;
  errorMessage: string | null;
  onRetry: () => void;
}

/** What follows the listed trips: the offline, error, loading or empty state. */
export function TripListStatus({
  isEmpty,
  errorMessage,
  onRetry,
}: TripListStatusProps): ReactElement | null {
  const openTab = useOpenTab();
  const isOffline = useAppSelector(selectIsOffline);
  const isComplete = useAppSelector(selectHasMoreHistory) === false;
  const isRecording = useAppSelector(state => selectActiveTrip(state) !== null);

  if (isOffline && !isComplete) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title="No signal"
        message="Earlier trips load when you’re back online. You can still record a trip."
      />
    );
  }
  if (!isOffline && errorMessage !== null) {
    return (
      <EmptyState
        icon="error-outline"
        tone="warning"
        title="Couldn’t load trips"
        message={errorMessage}
      >
        <Button label="Try again" variant="tonal" onPress={onRetry} />
      </EmptyState>
    );
  }
  if (!isComplete) {
    return <LoadingState message="Loading trips…" />;
  }
  if (!isEmpty || isRecording) {
    return null;
  }
  return (
    <EmptyState
      icon="route"
      title="No trips yet"
      message="Tap Start trip on the map to record your track, distance and speed, even with no signal."
    >
      <Button label="Go to the map" icon="map" onPress={() => openTab('Map')} />
    </EmptyState>
  );
}
