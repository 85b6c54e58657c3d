import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatBearing,
  formatSpeed,
  UNKNOWN_MEASUREMENT,
} from '../../../domain/format/measurements';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, shadows, spacing } from '../../theme';
import { NearbyButton } from '../boats/NearbyButton';
import { StatStrip } from '../common';
import { useOwnFix } from './useOwnFix';

/** The user's speed and heading, and the number of boats nearby. */
export function OwnStats(): ReactElement {
  const { colors } = useTheme();
  const { fix, isCurrent } = useOwnFix();
  const currentFix = isCurrent ? fix : null;

  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <View style={styles.motion}>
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
  motion: { flex: 1 },
});
