import type { ReactElement } from 'react';

import { getFirstName } from '../../../domain/format/text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { selectBoatPosition } from '../../store/slices/boatsSlice';
import { followTargetChanged, selectFollowTarget } from '../../store/slices/mapSlice';
import { MapChip } from './MapChip';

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
    <MapChip
      label={`Following ${getFirstName(displayName)}`}
      accessibilityLabel={`Stop following ${displayName}`}
      icon="close"
      onPress={() => dispatch(followTargetChanged(null))}
    />
  );
}
