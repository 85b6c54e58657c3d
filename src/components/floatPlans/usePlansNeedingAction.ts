import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { needsContactAction } from '../../../domain/floatPlans/status';
import { useAppSelector } from '../../store/hooks';
import { selectWatchedPlans } from '../../store/slices/floatPlansSlice';

/** Returns the watched plans that are overdue at `now`, or past due with no news of their owner. */
export function usePlansNeedingAction(now: number): FloatPlan[] {
  return useAppSelector(selectWatchedPlans).filter(plan => needsContactAction(plan, now));
}
