import { format, isSameYear } from 'date-fns';

import { hasPlus } from '../user/user';
import type { Plan } from './subscription';

export type PlanStatus = 'free' | 'active' | 'paymentDue' | 'lapsed';

function formatDate(timestamp: number, now: number): string {
  return format(timestamp, isSameYear(timestamp, now) ? 'MMM d' : 'MMM d, yyyy');
}

export function getPlanStatus(plan: Plan, now: number): PlanStatus {
  if (hasPlus(plan, now)) {
    return plan.subscription?.state === 'gracePeriod' ? 'paymentDue' : 'active';
  }
  return plan.planExpiresAt === null ? 'free' : 'lapsed';
}

/** Examples: `Renews Jul 10`, `Plus ended Jun 9`. */
export function describePlan(plan: Plan, now: number): string {
  const { planExpiresAt, subscription } = plan;
  if (planExpiresAt === null) {
    return 'Upgrade to Sternlight Plus';
  }
  const expiryDate = formatDate(planExpiresAt, now);
  if (!hasPlus(plan, now)) {
    return `Plus ended ${expiryDate}`;
  }
  switch (subscription?.state) {
    case 'renewing':
      return now < subscription.periodEndsAt
        ? `Renews ${formatDate(subscription.periodEndsAt, now)}`
        : 'Confirming your renewal';
    case 'cancelled':
      return `Ends ${expiryDate} and won’t renew`;
    case 'gracePeriod':
      return `Update your payment by ${expiryDate}`;
    default:
      return `Active until ${expiryDate}`;
  }
}
