import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';

import { isReceivedInvite } from '../../../domain/crew/crew';
import { isInviteExpired } from '../../../domain/crew/inviteCode';
import { MINUTE_MS } from '../../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectCrew } from '../../store/slices/crewSlice';
import { SectionLabel } from '../common';
import { InviteCodeCard } from './InviteCodeCard';
import { ReceivedInviteCard } from './ReceivedInviteCard';
import { SentInviteCard } from './SentInviteCard';
import { useCanAddMember } from './useCanAddMember';
import { useUnexpiredInvites } from './useUnexpiredInvites';

export function PendingInvites(): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const crew = useAppSelector(selectCrew);
  const invites = useUnexpiredInvites();
  const hasUsableCode = useCanAddMember() && crew !== null && !isInviteExpired(crew, now);
  if (!hasUsableCode && invites.length === 0) {
    return null;
  }

  const [receivedInvites, sentInvites] = partition(invites, isReceivedInvite);
  return (
    <>
      <SectionLabel>Pending invites</SectionLabel>
      {receivedInvites.map(invite => (
        <ReceivedInviteCard
          key={invite.userId}
          inviter={invite}
          onAccepted={() => navigation.navigate('CrewJoined', { memberId: invite.userId })}
        />
      ))}
      {sentInvites.map(invite => (
        <SentInviteCard key={invite.userId} invite={invite} />
      ))}
      {hasUsableCode && <InviteCodeCard crew={crew} />}
    </>
  );
}
