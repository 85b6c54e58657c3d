import { usePlansNeedingAction } from '../components/floatPlans/usePlansNeedingAction';
import { useAppSelector } from '../store/hooks';
import { selectActiveIncomingSosCount } from '../store/slices/incomingSosSlice';
import { useAlertClock } from './useAlertClock';
import { useLocalAlerts } from './useLocalAlerts';

/** Returns the number of cards on the Alerts tab. */
export function useAlertBadgeCount(): number {
  const sosCount = useAppSelector(selectActiveIncomingSosCount);
  const overduePlanCount = usePlansNeedingAction(useAlertClock()).length;
  return sosCount + overduePlanCount + useLocalAlerts().length;
}
