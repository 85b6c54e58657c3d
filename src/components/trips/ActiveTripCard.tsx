import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalTrip } from '../../../domain/trips/localTrip';
import { useNow } from '../../hooks/useNow';
import { useOpenTab } from '../../navigation/useOpenTab';
import { spacing } from '../../theme';
import { AppText, Badge, Button, Card } from '../common';
import { TripModeNotice } from './TripModeNotice';
import { TripStats } from './TripStats';
import { useRecordingStatus } from './useRecordingStatus';

interface ActiveTripCardProps {
  localTrip: LocalTrip;
}

export function ActiveTripCard({ localTrip }: ActiveTripCardProps): ReactElement {
  const { trip, fallbackReason } = localTrip;
  const openTab = useOpenTab();
  const now = useNow();
  const status = useRecordingStatus(trip, now);
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          Under way
        </AppText>
        <Badge {...status} />
      </View>
      <TripStats trip={trip} now={now} />
      {fallbackReason !== null && (
        <TripModeNotice mode={trip.mode} fallbackReason={fallbackReason} />
      )}
      <Button
        label="Show on map"
        icon="map"
        variant="tonal"
        isCompact
        onPress={() => openTab('Map')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
