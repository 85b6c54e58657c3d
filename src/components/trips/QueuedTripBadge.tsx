import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectLocalTrip } from '../../store/slices/tripsSlice';
import { spacing } from '../../theme';
import { Badge } from '../common';

interface QueuedTripBadgeProps {
  tripId: string;
}

/** Marks a trip that is not yet complete on the server. */
export function QueuedTripBadge({ tripId }: QueuedTripBadgeProps): ReactElement | null {
  const isQueued = useAppSelector(state => selectLocalTrip(state, tripId) !== null);
  if (!isQueued) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Badge label="Waiting to upload" tone="warning" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', marginTop: spacing.xs },
});
