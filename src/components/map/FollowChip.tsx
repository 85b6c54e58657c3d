import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getFirstName } from '../../../domain/format/text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectBoatPosition } from '../../store/slices/boatsSlice';
import { followTargetChanged, selectFollowTarget } from '../../store/slices/mapSlice';
import { radii, shadows } from '../../theme';
import { Button } from '../common';

function selectFollowedName(state: RootState): string | undefined {
  const target = selectFollowTarget(state);
  return target?.type === 'boat'
    ? selectBoatPosition(state, target.userId)?.displayName
    : undefined;
}

/** Shows while the camera follows another boat. */
export function FollowChip(): ReactElement | null {
  const dispatch = useAppDispatch();
  const displayName = useAppSelector(selectFollowedName);
  if (displayName === undefined) {
    return null;
  }
  return (
    <Button
      label={`Following ${getFirstName(displayName)}`}
      accessibilityLabel={`Stop following ${displayName}`}
      icon="close"
      variant="tonal"
      isCompact
      onPress={() => dispatch(followTargetChanged(null))}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', borderRadius: radii.round, ...shadows.floating },
});
