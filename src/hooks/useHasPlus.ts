import { SECOND_MS } from '../../domain/time';
import { hasPlus } from '../../domain/user/user';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/slices/sessionSlice';
import { useNow } from './useNow';

const EXPIRY_CHECK_INTERVAL_MS = 30 * SECOND_MS;

export function useHasPlus(): boolean {
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const user = useAppSelector(selectUser);
  return user !== null && hasPlus(user, now);
}
