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

/** Keeps the crew, which is listed below, a short scroll away. */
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

  const rows = nearbyBoats.slice(0, MAX_NEARBY_ROW_COUNT).map(renderRow);
  if (crewBoats.length > 0) {
    rows.push(<SectionLabel key="crew">Crew</SectionLabel>, ...crewBoats.map(renderRow));
  }

  return (
    <BottomSheet title="Boats" rows={rows} onClose={onClose}>
      <View style={styles.header}>
        <SectionLabel>Within 5 miles</SectionLabel>
        <NearbyListStatus />
        {isTruncated && <Notice icon="sailing" message="Busy area. Not all boats are listed." />}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
});
