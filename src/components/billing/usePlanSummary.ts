import { describePlan, getPlanStatus, type PlanStatus } from '../../../domain/billing/planText';
import type { StoreName } from '../../../domain/billing/purchaseProof';
import { FREE_PLAN, type Plan } from '../../../domain/billing/subscription';
import { MINUTE_MS } from '../../../domain/time';
import { hasPlus } from '../../../domain/user/user';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/slices/sessionSlice';

interface PlanSummary {
  status: PlanStatus;
  isSubscribed: boolean;
  description: string;
  /** The store that bills the plan, which need not be this device's. */
  store: StoreName | null;
}

export function usePlanSummary(): PlanSummary {
  const now = useNow(MINUTE_MS);
  const plan: Plan = useAppSelector(selectUser) ?? FREE_PLAN;
  return {
    status: getPlanStatus(plan, now),
    isSubscribed: hasPlus(plan, now),
    description: describePlan(plan, now),
    store: plan.subscription?.store ?? null,
  };
}
