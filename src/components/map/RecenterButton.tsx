import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOwnFix } from '../../store/slices/boatsSlice';
import { followTargetChanged, selectFollowTarget } from '../../store/slices/mapSlice';
import { IconButton } from '../common';

export function RecenterButton(): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasFix = useAppSelector(state => selectOwnFix(state) !== null);
  const isFollowing = useAppSelector(selectFollowTarget)?.type === 'self';
  if (!hasFix) {
    return null;
  }
  return (
    <IconButton
      icon={isFollowing ? 'my-location' : 'location-searching'}
      color={isFollowing ? 'primary' : 'textPrimary'}
      label={isFollowing ? 'Following your boat' : 'Center on your boat'}
      isFloating
      onPress={() => dispatch(followTargetChanged({ type: 'self' }))}
    />
  );
}
