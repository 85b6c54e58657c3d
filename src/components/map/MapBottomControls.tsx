import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectIsLocationDenied } from '../../store/slices/locationSlice';
import { selectIsSosActive, selectIsSosActiveElsewhere } from '../../store/slices/sosSlice';
import { spacing } from '../../theme';
import { CrewChip } from '../boats/CrewChip';
import { EmergencyCallButton } from '../sos/EmergencyCallButton';
import { EmergencyGuidanceCard } from '../sos/EmergencyGuidanceCard';
import { SosButton } from '../sos/SosButton';
import { TripControl } from '../trips/TripControl';
import { CREDITS_STRIP_HEIGHT } from './MapCredits';
import { RecenterButton } from './RecenterButton';
import { useIsEmergency } from './useIsEmergency';

interface MapBottomControlsProps {
  /** Shows only the SOS button, to make room for a card. */
  isCompact: boolean;
  onLayout: ViewProps['onLayout'];
}

export function MapBottomControls({ isCompact, onLayout }: MapBottomControlsProps): ReactElement {
  const isEmergency = useIsEmergency();
  const isSosActive = useAppSelector(
    state => selectIsSosActive(state) || selectIsSosActiveElsewhere(state),
  );
  const isSosUnavailable = useAppSelector(selectIsLocationDenied) && !isSosActive;
  // The SOS bar opens an active SOS too, so the button can make room for a card.
  const hasSosButton = !isSosUnavailable && !(isSosActive && isCompact);
  return (
    <View onLayout={onLayout} style={styles.controls}>
      <View style={styles.row}>
        {!isCompact && (
          <View style={[styles.column, styles.leadingColumn]}>
            {!isEmergency && <CrewChip />}
            <TripControl />
          </View>
        )}
        <View style={[styles.column, styles.trailingColumn]}>
          {!isCompact && <RecenterButton />}
          {hasSosButton && <SosButton isActive={isSosActive} />}
          {isSosUnavailable && isCompact && <EmergencyCallButton />}
        </View>
      </View>
      {isSosUnavailable && !isCompact && <EmergencyGuidanceCard />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: CREDITS_STRIP_HEIGHT,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  column: { gap: spacing.md, pointerEvents: 'box-none' },
  leadingColumn: { flex: 1, alignItems: 'flex-start' },
  trailingColumn: { alignItems: 'flex-end' },
});
