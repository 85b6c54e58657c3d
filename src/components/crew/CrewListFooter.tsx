import type { ReactElement } from 'react';

import { FREE_CREW_LIMIT } from '../../../domain/crew/crew';
import { isInviteExpired } from '../../../domain/crew/inviteCode';
import { MINUTE_MS } from '../../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectCrew } from '../../store/slices/crewSlice';
import { LockedFeatureCard, SectionLabel } from '../common';
import { InviteCodeCard } from './InviteCodeCard';
import { useCanAddMember } from './useCanAddMember';

/** The unexpired invite code, or the upgrade offer when the crew is full. */
export function CrewListFooter(): ReactElement | null {
  const now = useNow(MINUTE_MS);
  const crew = useAppSelector(selectCrew);
  const canAddMember = useCanAddMember();
  if (!canAddMember) {
    return (
      <LockedFeatureCard
        feature="crewSize"
        title="Your crew is full"
        subtitle={`A free crew holds ${FREE_CREW_LIMIT} people.`}
      />
    );
  }
  if (crew === null || isInviteExpired(crew, now)) {
    return null;
  }
  return (
    <>
      <SectionLabel>Your invite code</SectionLabel>
      <InviteCodeCard crew={crew} />
    </>
  );
}
