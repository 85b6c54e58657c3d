import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import {
  formatBearing,
  formatDistance,
  formatSpeed,
  UNKNOWN_MEASUREMENT,
} from '../../../domain/format/measurements';
import { calculateDistanceM } from '../../../domain/geo/geodesy';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFollowedBoatId } from '../../store/slices/boatLayout';
import { selectBoatPosition, selectOwnFix } from '../../store/slices/boatsSlice';
import { selectActiveMember } from '../../store/slices/crewSlice';
import { followTargetChanged } from '../../store/slices/mapSlice';
import { Button, ButtonRow, SheetPanel, StatStrip } from '../common';
import { BoatCardHeader } from './BoatCardHeader';

interface BoatCardProps {
  userId: string;
  onClose: () => void;
}

/** Closes itself when the boat leaves the map. */
export function BoatCard({ userId, onClose }: BoatCardProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const position = useAppSelector(state => selectBoatPosition(state, userId));
  const member = useAppSelector(state => selectActiveMember(state, userId));
  const ownFix = useAppSelector(selectOwnFix);
  const isFollowing = useAppSelector(selectFollowedBoatId) === userId;
  const isOnMap = position !== null;

  useEffect(() => {
    if (!isOnMap) {
      onClose();
    }
  }, [isOnMap, onClose]);

  if (!isOnMap) {
    return null;
  }
  const distance = ownFix
    ? formatDistance(calculateDistanceM(ownFix, position))
    : UNKNOWN_MEASUREMENT;
  const actions = (
    <ButtonRow>
      <Button
        label={isFollowing ? 'Unfollow' : 'Follow'}
        icon={isFollowing ? 'near-me-disabled' : 'near-me'}
        variant={isFollowing ? 'outline' : 'primary'}
        onPress={() => dispatch(followTargetChanged(isFollowing ? null : { type: 'boat', userId }))}
      />
      {member && (
        <Button
          label="Sharing"
          icon="tune"
          variant="tonal"
          onPress={() => navigation.navigate('WhoCanSeeMe')}
        />
      )}
    </ButtonRow>
  );
  return (
    <SheetPanel footer={actions} hasBottomInset={false} onClose={onClose}>
      <BoatCardHeader position={position} member={member} onClose={onClose} />
      <StatStrip
        stats={[
          { label: 'Speed', ...formatSpeed(position.speedMph) },
          { label: 'Heading', ...formatBearing(position.headingDeg) },
          { label: 'Away', ...distance },
        ]}
      />
    </SheetPanel>
  );
}
