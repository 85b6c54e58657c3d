import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { isShareToggleOn } from '../../../domain/crew/sharing';
import { SECOND_MS } from '../../../domain/time';
import { useHasPlus } from '../../hooks/useHasPlus';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { LocalCrewMember } from '../../store/slices/crewCommands';
import { selectHasLocationPermission } from '../../store/slices/deviceSlice';
import { stopSharing } from '../../store/thunks/crewThunks';
import { SwitchRow } from '../common';
import { describeSharing } from './describeSharing';
import { ShareDurationSheet } from './ShareDurationSheet';

const END_TIME_CHECK_INTERVAL_MS = 10 * SECOND_MS;

interface ShareLocationSwitchProps {
  member: LocalCrewMember;
  title: string;
  leading: ReactElement;
}

export function ShareLocationSwitch({
  member,
  title,
  leading,
}: ShareLocationSwitchProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useNow(END_TIME_CHECK_INTERVAL_MS);
  const hasPlus = useHasPlus();
  const hasLocationPermission = useAppSelector(selectHasLocationPermission);
  const [isDurationSheetOpen, setIsDurationSheetOpen] = useState(false);
  const isOn = isShareToggleOn(member, now);

  function handleChange(shouldShare: boolean): void {
    if (!shouldShare) {
      dispatch(stopSharing(member.userId));
    } else if (hasPlus) {
      setIsDurationSheetOpen(true);
    } else {
      navigation.navigate('Upgrade', { feature: 'crewSharing' });
    }
  }

  return (
    <>
      <SwitchRow
        title={title}
        subtitle={describeSharing(member, { hasPlus, hasLocationPermission }, now)}
        leading={leading}
        accessibilityLabel={`Share my location with ${member.displayName}`}
        isOn={isOn}
        isDisabled={hasPlus && !isOn && !hasLocationPermission}
        onChange={handleChange}
      />
      {isDurationSheetOpen && (
        <ShareDurationSheet member={member} onClose={() => setIsDurationSheetOpen(false)} />
      )}
    </>
  );
}
