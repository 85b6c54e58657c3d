import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatBearing,
  formatSpeed,
  UNKNOWN_MEASUREMENT,
} from '../../../domain/format/measurements';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enablePermission } from '../../store/slices/deviceSlice';
import { selectIsLocationDenied } from '../../store/slices/locationSlice';
import { radii, shadows, spacing } from '../../theme';
import { NearbyButton } from '../boats/NearbyButton';
import { Button, StatStrip } from '../common';
import { useOwnFix } from './useOwnFix';

/** The user's speed and heading, and the number of boats nearby. */
export function OwnStats(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const isLocationDenied = useAppSelector(selectIsLocationDenied);
  const { fix, isCurrent } = useOwnFix();
  const currentFix = isCurrent ? fix : null;

  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <View style={styles.motion}>
        {isLocationDenied ? (
          <Button
            label="Turn on location"
            icon="my-location"
            variant="text"
            isCompact
            onPress={() => dispatch(enablePermission('location'))}
            style={styles.locationButton}
          />
        ) : (
          <StatStrip
            valueVariant="heading"
            stats={[
              {
                label: 'Speed',
                ...(currentFix ? formatSpeed(currentFix.speedMph) : UNKNOWN_MEASUREMENT),
              },
              { label: 'Heading', ...formatBearing(currentFix?.headingDeg ?? null) },
            ]}
          />
        )}
      </View>
      <NearbyButton />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    ...shadows.floating,
  },
  motion: { flex: 1, justifyContent: 'center' },
  locationButton: { marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
});
