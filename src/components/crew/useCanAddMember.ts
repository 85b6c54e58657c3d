import { canAddMember } from '../../../domain/crew/crew';
import { MINUTE_MS } from '../../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectActiveMembers } from '../../store/slices/crewSlice';
import { selectUser } from '../../store/slices/sessionSlice';

export function useCanAddMember(): boolean {
  const user = useAppSelector(selectUser);
  const members = useAppSelector(selectActiveMembers);
  const now = useNow(MINUTE_MS);
  return user !== null && canAddMember(user, members.length, now);
}
