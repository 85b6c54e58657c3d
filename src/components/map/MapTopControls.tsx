import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { NearbyLimitNotice } from '../boats/NearbyLimitNotice';
import { IconButton } from '../common';
import { VisibilityChip } from '../crew/VisibilityChip';
import { FloatPlanChip } from '../floatPlans/FloatPlanChip';
import { IncomingSosChips } from '../sos/IncomingSosChips';
import { FollowChip } from './FollowChip';
import { LocationChip } from './LocationChip';
import { OwnStats } from './OwnStats';
import { ScaleBar } from './ScaleBar';

/** The height of the first row, which spans the screen. */
export const STATS_ROW_HEIGHT = 64;

interface MapTopControlsProps {
  /** Leaves out the chips, to make room for a card. */
  isCompact: boolean;
  onOpenLayers: () => void;
}

export function MapTopControls({ isCompact, onOpenLayers }: MapTopControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <View style={styles.statsRow}>
        <OwnStats />
        <IconButton icon="layers" label="Map layers" isFloating onPress={onOpenLayers} />
      </View>
      <IncomingSosChips />
      <View style={styles.chipsRow}>
        <View style={styles.chips}>
          {!isCompact && (
            <>
              <VisibilityChip />
              <LocationChip />
              <FloatPlanChip />
              <FollowChip />
              <NearbyLimitNotice />
            </>
          )}
        </View>
        <ScaleBar />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a crowded screen these controls are clipped, never the SOS button below them.
  controls: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  statsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  chipsRow: { flexDirection: 'row', gap: spacing.sm, pointerEvents: 'box-none' },
  chips: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
});
