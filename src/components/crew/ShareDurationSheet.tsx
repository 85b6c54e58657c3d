import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CrewMember } from '../../../domain/crew/crew';
import { SHARE_DURATIONS_HOURS, type ShareDuration } from '../../../domain/crew/sharing';
import { formatCount, getFirstName } from '../../../domain/format/text';
import { formatClockTime } from '../../../domain/format/time';
import { HOUR_MS } from '../../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch } from '../../store/hooks';
import { startSharing } from '../../store/thunks/crewThunks';
import { AppText, BottomSheet, ListRow } from '../common';

interface ShareDurationSheetProps {
  member: CrewMember;
  onClose: () => void;
}

export function ShareDurationSheet({ member, onClose }: ShareDurationSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const now = useNow();

  function selectDuration(durationHours: ShareDuration): void {
    dispatch(startSharing(member.userId, durationHours));
    onClose();
  }

  return (
    <BottomSheet title="Share for how long?" onClose={onClose}>
      <AppText color="textSecondary">
        {`${getFirstName(member.displayName)} will see your position, speed and heading.`}
      </AppText>
      <View>
        {SHARE_DURATIONS_HOURS.map(hours => (
          <ListRow
            key={hours}
            icon="schedule"
            title={formatCount(hours, 'hour')}
            subtitle={`Until ${formatClockTime(now + hours * HOUR_MS, now)}`}
            onPress={() => selectDuration(hours)}
          />
        ))}
        <ListRow
          icon="all-inclusive"
          title="Until I turn it off"
          onPress={() => selectDuration(null)}
        />
      </View>
    </BottomSheet>
  );
}
