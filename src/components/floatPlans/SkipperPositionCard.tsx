import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectIsCrewBoat } from '../../store/slices/boatsSlice';
import { selectActiveMember } from '../../store/slices/crewSlice';
import { Card, Icon, Touchable } from '../common';
import { MemberSummary } from '../crew/MemberSummary';
import { useShowMemberOnMap } from '../crew/useShowMemberOnMap';

interface SkipperPositionCardProps {
  skipperId: string;
}

/** The position that a plan's owner shares with the user as crew. Renders nothing without one. */
export function SkipperPositionCard({ skipperId }: SkipperPositionCardProps): ReactElement | null {
  const showMemberOnMap = useShowMemberOnMap();
  const member = useAppSelector(state => selectActiveMember(state, skipperId));
  const isOnMap = useAppSelector(state => selectIsCrewBoat(state, skipperId));
  if (member === null || !isOnMap) {
    return null;
  }
  return (
    <Touchable accessibilityHint="Shows them on the map" onPress={() => showMemberOnMap(skipperId)}>
      <Card>
        <MemberSummary member={member} trailing={<Icon name="map" color="primary" />} />
      </Card>
    </Touchable>
  );
}
