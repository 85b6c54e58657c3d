import { useAppSelector } from '../store/hooks';
import { selectActiveIncomingSosCount } from '../store/slices/incomingSosSlice';
import { useLocalAlerts } from './useLocalAlerts';

/** Returns the number of cards on the Alerts tab. */
export function useAlertBadgeCount(): number {
  return useAppSelector(selectActiveIncomingSosCount) + useLocalAlerts().length;
}
