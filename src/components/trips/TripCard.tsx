import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSpeed } from '../../../domain/format/measurements';
import type { Trip } from '../../../domain/trips/trip';
import {
  formatTripDistance,
  formatTripDuration,
  formatTripStart,
  getTripTitle,
} from '../../../domain/trips/tripText';
import { spacing } from '../../theme';
import { AppText, Card, Touchable } from '../common';
import { MeasurementText } from './MeasurementText';
import { QueuedTripBadge } from './QueuedTripBadge';
import { TripThumbnail } from './TripThumbnail';

interface TripCardProps {
  trip: Trip;
  now: number;
}

export const TripCard = memo(function TripCardContent({ trip, now }: TripCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('TripDetail', { trip })}>
      <Card style={styles.card}>
        <TripThumbnail thumbnailPath={trip.thumbnailPath} />
        <View style={styles.details}>
          <AppText variant="subheading" numberOfLines={2}>
            {getTripTitle(trip)}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {formatTripStart(trip, now)}
          </AppText>
          <View style={styles.figures}>
            <MeasurementText variant="body" {...formatTripDistance(trip.distanceNm)} />
            <MeasurementText
              variant="body"
              {...formatTripDuration((trip.endedAt ?? now) - trip.startedAt)}
            />
            <MeasurementText variant="body" {...formatSpeed(trip.maxSpeedMph)} unit="mph max" />
          </View>
          <QueuedTripBadge tripId={trip.id} />
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  details: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
