import { useState, type ReactElement } from 'react';

import type { Inviter } from '../../../domain/crew/endpoints';
import { Notice, Screen } from '../../components/common';
import { InviteCodeForm } from '../../components/crew/InviteCodeForm';
import { ReceivedInviteCard } from '../../components/crew/ReceivedInviteCard';
import type { RootScreenProps } from '../../navigation/types';

export function JoinCrewScreen({ navigation }: RootScreenProps<'JoinCrew'>): ReactElement {
  const [inviter, setInviter] = useState<Inviter | null>(null);
  return (
    <Screen title="Join a crew">
      {inviter === null ? (
        <InviteCodeForm onRedeemed={setInviter} />
      ) : (
        <ReceivedInviteCard
          inviter={inviter}
          onAccepted={() => navigation.replace('CrewJoined', { memberId: inviter.userId })}
          onDeclined={navigation.goBack}
        />
      )}
      <Notice
        icon="lock"
        tone="neutral"
        message="Joining doesn’t share your location. You choose that for each person."
      />
    </Screen>
  );
}
