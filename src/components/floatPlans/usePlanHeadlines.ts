import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { formatContactHeadline, formatOwnerHeadline } from '../../../domain/floatPlans/statusText';
import { getPlanStatus, sortByUrgency } from '../../../domain/floatPlans/status';
import { useAppSelector } from '../../store/hooks';
import {
  selectHasPendingChange,
  selectOpenPlans,
  selectOwnOpenPlan,
} from '../../store/slices/floatPlansSlice';
import { PENDING_STYLE, PLAN_STATUS_STYLES, type PlanStatusStyle } from './planStatusStyles';
import { usePlanClock } from './usePlanClock';

interface PlanHeadline extends PlanStatusStyle {
  planId: string;
  ownerId: string;
}

/** Returns one headline for each open plan that the user owns or watches, most urgent first. */
export function usePlanHeadlines(): PlanHeadline[] {
  const now = usePlanClock();
  const plans = useAppSelector(selectOpenPlans);
  const ownPlan = useAppSelector(selectOwnOpenPlan);
  const hasPendingChange = useAppSelector(
    state => ownPlan !== null && selectHasPendingChange(state, ownPlan.id),
  );

  function createHeadline(plan: FloatPlan): PlanHeadline {
    const headline = {
      ...PLAN_STATUS_STYLES[getPlanStatus(plan, now)],
      planId: plan.id,
      ownerId: plan.userId,
    };
    if (plan !== ownPlan) {
      return { ...headline, label: formatContactHeadline(plan, now) };
    }
    return hasPendingChange
      ? { ...headline, ...PENDING_STYLE, label: 'Float plan change not sent' }
      : { ...headline, label: formatOwnerHeadline(plan, now) };
  }

  return sortByUrgency(plans, now).map(createHeadline);
}
