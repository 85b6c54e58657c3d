import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../../../domain/position/position';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectCrewPositions,
  selectHasCrowdedCell,
  selectNearbyPositions,
  selectOwnFix,
} from '../../store/slices/boatsSlice';
import { focusBoat } from '../../store/thunks/boatsThunks';
import { spacing } from '../../theme';
import { BottomSheet, Notice, SectionLabel } from '../common';
import { BoatListRow } from './BoatListRow';
import { NearbyListStatus } from './NearbyListStatus';
import { sortByDistance } from './sortByDistance';

/** The list is not virtualized. */
const MAX_NEARBY_ROW_COUNT = 30;

interface BoatListSheetProps {
  onClose: () => void;
}

/** The boats on the map, nearest first. A screen reader cannot reach their native markers. */
export function BoatListSheet({ onClose }: BoatListSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const now = useNow();
  const ownFix = useAppSelector(selectOwnFix);
  const nearbyBoats = sortByDistance(Object.values(useAppSelector(selectNearbyPositions)), ownFix);
  const crewBoats = sortByDistance(Object.values(useAppSelector(selectCrewPositions)), ownFix);
  const hasCrowdedCell = useAppSelector(selectHasCrowdedCell);
  const isTruncated = hasCrowdedCell || nearbyBoats.length > MAX_NEARBY_ROW_COUNT;

  function openBoatCard(userId: string): void {
    onClose();
    dispatch(focusBoat(userId));
  }

  function renderRow(position: Position): ReactElement {
    return (
      <BoatListRow key={position.userId} position={position} now={now} onSelect={openBoatCard} />
    );
  }

  return (
    <BottomSheet title="Boats" onClose={onClose}>
      <View style={styles.section}>
        <SectionLabel>Within 5 miles</SectionLabel>
        <NearbyListStatus />
        {isTruncated && <Notice icon="sailing" message="Busy area. Not all boats are listed." />}
        {nearbyBoats.slice(0, MAX_NEARBY_ROW_COUNT).map(renderRow)}
      </View>
      {crewBoats.length > 0 && (
        <View style={styles.section}>
          <SectionLabel>Crew</SectionLabel>
          {crewBoats.map(renderRow)}
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
