import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectIsLocationDenied } from '../../store/slices/locationSlice';
import { selectIsSosActive } from '../../store/slices/sosSlice';
import { spacing } from '../../theme';
import { CrewChip } from '../boats/CrewChip';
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
  // The emergency guidance that replaces the SOS button leaves no room for the chip beside it.
  const isCrewChipTrailing = useAppSelector(selectIsLocationDenied);
  // The SOS bar opens an active SOS too, so the button can make room for a card.
  const isSosButtonHidden = useAppSelector(selectIsSosActive) && isCompact;
  const crewChip = useIsEmergency() ? null : <CrewChip />;
  return (
    <View onLayout={onLayout} style={styles.controls}>
      {!isCompact && (
        <View style={[styles.column, styles.leadingColumn]}>
          {!isCrewChipTrailing && crewChip}
          <TripControl />
        </View>
      )}
      <View style={[styles.column, styles.trailingColumn]}>
        {!isCompact && (isCrewChipTrailing ? crewChip : <RecenterButton />)}
        {!isSosButtonHidden && <SosButton isCompact={isCompact} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingBottom: CREDITS_STRIP_HEIGHT,
    pointerEvents: 'box-none',
  },
  column: { gap: spacing.md, pointerEvents: 'box-none' },
  leadingColumn: { flex: 1, alignItems: 'flex-start' },
  trailingColumn: { alignItems: 'flex-end' },
});
