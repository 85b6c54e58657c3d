import { clamp, sortBy } from 'es-toolkit';

import type { FloatPlan } from './floatPlan';
import { getOverdueAt, getWarningAt } from './schedule';

/**
 * A plan's state as one phone knows it, most urgent first. `unconfirmed` is an active plan past
 * its overdue time: the phone has no newer copy, so the owner may be overdue or already back.
 */
const PLAN_STATUSES = [
  'overdue',
  'unconfirmed',
  'late',
  'dueSoon',
  'active',
  'draft',
  'returned',
  'cancelled',
] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export function getPlanStatus(plan: FloatPlan, now: number): PlanStatus {
  if (plan.state !== 'active' || now < getWarningAt(plan)) {
    return plan.state;
  }
  if (now < plan.expectedReturnAt) {
    return 'dueSoon';
  }
  return now < getOverdueAt(plan) ? 'late' : 'unconfirmed';
}

/** Returns whether a contact should start calling. */
export function needsContactAction(plan: FloatPlan, now: number): boolean {
  const status = getPlanStatus(plan, now);
  return status === 'overdue' || status === 'unconfirmed';
}

export function sortByUrgency(plans: FloatPlan[], now: number): FloatPlan[] {
  return sortBy(plans, [
    plan => PLAN_STATUSES.indexOf(getPlanStatus(plan, now)),
    'expectedReturnAt',
  ]);
}

/** Returns the elapsed part, from 0 to 1, of the time between activation and the return time. */
export function calculateProgress(
  { activatedAt, expectedReturnAt }: FloatPlan,
  now: number,
): number {
  return activatedAt === null
    ? 0
    : clamp((now - activatedAt) / (expectedReturnAt - activatedAt), 0, 1);
}
