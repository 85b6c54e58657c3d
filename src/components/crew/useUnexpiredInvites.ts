import type { CrewInvite } from '../../../domain/crew/crew';
import { isInviteExpired } from '../../../domain/crew/inviteCode';
import { MINUTE_MS } from '../../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectInvites } from '../../store/slices/crewSlice';

export function useUnexpiredInvites(): CrewInvite[] {
  const now = useNow(MINUTE_MS);
  return useAppSelector(selectInvites).filter(invite => !isInviteExpired(invite, now));
}
