import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHasPlus } from '../../hooks/useHasPlus';
import { useAppDispatch } from '../../store/hooks';
import type { LocalCrewMember } from '../../store/slices/crewCommands';
import { changeTrustedContact } from '../../store/thunks/crewThunks';
import { Icon, SwitchRow } from '../common';
import { ShareLocationSwitch } from './ShareLocationSwitch';

function describeTrust(
  { isTrustPending, trustedContact }: LocalCrewMember,
  hasPlus: boolean,
): string {
  if (isTrustPending) {
    return 'Pending · not confirmed yet';
  }
  if (!hasPlus) {
    return 'Private SOS needs Plus';
  }
  return trustedContact ? 'Gets your private SOS' : 'Won’t get your private SOS';
}

interface MemberTogglesProps {
  member: LocalCrewMember;
}

export function MemberToggles({ member }: MemberTogglesProps): ReactElement {
  const dispatch = useAppDispatch();
  const hasPlus = useHasPlus();
  return (
    <View>
      <ShareLocationSwitch
        member={member}
        title="Share my location"
        leading={<Icon name="my-location" size={22} color="textSecondary" />}
      />
      <SwitchRow
        title="Trusted contact"
        subtitle={describeTrust(member, hasPlus)}
        leading={<Icon name="verified-user" size={22} color="textSecondary" />}
        accessibilityLabel={`${member.displayName} is a trusted contact`}
        isOn={member.trustedContact}
        onChange={isOn => dispatch(changeTrustedContact(member.userId, isOn))}
      />
    </View>
  );
}
