import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectActiveIncomingSosCount } from '../../store/slices/incomingSosSlice';
import { selectIsSosActive } from '../../store/slices/sosSlice';
import { spacing } from '../../theme';
import { MissingAlertsNotice } from '../alerts/MissingAlertsNotice';
import { NearbyLimitNotice } from '../boats/NearbyLimitNotice';
import { IconButton } from '../common';
import { VisibilityChip } from '../crew/VisibilityChip';
import { FloatPlanChip } from '../floatPlans/FloatPlanChip';
import { IncomingSosChips } from '../sos/IncomingSosChips';
import { FollowChip } from './FollowChip';
import { LocationChip } from './LocationChip';
import { OwnStats } from './OwnStats';
import { useIsEmergency } from './useIsEmergency';

/** The height of the first row, which spans the screen. */
export const STATS_ROW_HEIGHT = 64;

interface MapTopControlsProps {
  /** Leaves out the chips, to make room for a card. */
  isCompact: boolean;
  onOpenLayers: () => void;
  onLayout: ViewProps['onLayout'];
}

export function MapTopControls({
  isCompact,
  onOpenLayers,
  onLayout,
}: MapTopControlsProps): ReactElement {
  const hasIncomingSos = useAppSelector(selectActiveIncomingSosCount) > 0;
  const isEmergency = useIsEmergency();
  const isSosActive = useAppSelector(selectIsSosActive);
  // Above a card, a small phone has room for one row, and an incoming SOS takes it.
  const hasStatsRow = !(isCompact && hasIncomingSos);
  return (
    <View style={styles.container}>
      <View onLayout={onLayout} style={styles.controls}>
        {hasStatsRow && (
          <View style={styles.statsRow}>
            <OwnStats />
            <IconButton icon="layers" label="Map layers" isFloating onPress={onOpenLayers} />
          </View>
        )}
        <IncomingSosChips isCompact={isCompact} />
        <View style={styles.chips}>
          {!isCompact && (
            <>
              {!isEmergency && <VisibilityChip />}
              {!isSosActive && <FloatPlanChip />}
              <LocationChip />
              <FollowChip />
              <NearbyLimitNotice />
            </>
          )}
          {hasStatsRow && <MissingAlertsNotice />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // On a crowded screen these controls are clipped, never the SOS button below them.
  container: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  statsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
