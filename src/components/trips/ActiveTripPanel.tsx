import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '../../../domain/trips/trip';
import { formatTripDistance, formatTripDuration } from '../../../domain/trips/tripText';
import { useTheme } from '../../contexts/ThemeContext';
import { useNow } from '../../hooks/useNow';
import { radii, shadows, spacing, TONE_COLORS } from '../../theme';
import { AppText, IconButton } from '../common';
import { MeasurementText } from './MeasurementText';
import { useRecordingStatus } from './useRecordingStatus';

interface ActiveTripPanelProps {
  trip: Trip;
  onStop: () => void;
}

export function ActiveTripPanel({ trip, onStop }: ActiveTripPanelProps): ReactElement {
  const { colors } = useTheme();
  const now = useNow();
  const { label, tone } = useRecordingStatus(trip, now);
  const statusColor = TONE_COLORS[tone].content;
  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <View accessible style={styles.summary}>
        <View style={styles.status}>
          <View style={[styles.dot, { backgroundColor: colors[statusColor] }]} />
          <AppText variant="caption" color={statusColor} isBold style={styles.summary}>
            {label}
          </AppText>
        </View>
        <View style={styles.figures}>
          <MeasurementText variant="heading" {...formatTripDistance(trip.distanceNm)} />
          <MeasurementText variant="heading" {...formatTripDuration(now - trip.startedAt)} />
        </View>
      </View>
      <IconButton
        icon="stop"
        label="Stop trip"
        color="onPrimary"
        onPress={onStop}
        style={[styles.stopButton, { backgroundColor: colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    ...shadows.floating,
  },
  summary: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  stopButton: { borderRadius: radii.control },
});
