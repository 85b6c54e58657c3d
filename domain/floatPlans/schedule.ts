import { HOUR_MS, MINUTE_MS } from '../time';
import type { FloatPlan } from './floatPlan';

const WARNING_LEAD_MS = 15 * MINUTE_MS;
const OVERDUE_DELAY_MS = 15 * MINUTE_MS;
export const REMINDER_INTERVAL_MS = HOUR_MS;
const POSITION_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const EXTENSION_MS = HOUR_MS;

type ReturnTime = Pick<FloatPlan, 'expectedReturnAt'>;

export interface DueNotice {
  type: 'warning' | 'overdue' | 'reminder';
  dueAt: number;
}

export function getWarningAt({ expectedReturnAt }: ReturnTime): number {
  return expectedReturnAt - WARNING_LEAD_MS;
}

export function getOverdueAt({ expectedReturnAt }: ReturnTime): number {
  return expectedReturnAt + OVERDUE_DELAY_MS;
}

/** Returns the latest of the overdue time and its hourly repeats that is not after `now`. */
function getLatestReminderAt(plan: ReturnTime, now: number): number {
  return now - ((now - getOverdueAt(plan)) % REMINDER_INTERVAL_MS);
}

/** Returns the unsent notice of an open plan. After missed runs, only the latest one is due. */
export function getDueNotice(plan: FloatPlan, now: number): DueNotice | null {
  const lastCheckedAt = plan.lastCheckedAt ?? -Infinity;
  const overdueAt = getOverdueAt(plan);
  const overdueType = lastCheckedAt < overdueAt ? 'overdue' : 'reminder';
  const notice: DueNotice =
    now < overdueAt
      ? { type: 'warning', dueAt: getWarningAt(plan) }
      : { type: overdueType, dueAt: getLatestReminderAt(plan, now) };
  return lastCheckedAt < notice.dueAt && notice.dueAt <= now ? notice : null;
}

/** Returns when an open plan that was checked at `now` needs its next check. */
export function getNextCheckAt(plan: ReturnTime, now: number): number {
  if (now < getOverdueAt(plan)) {
    return getOverdueAt(plan);
  }
  const nextReminderAt = getLatestReminderAt(plan, now) + REMINDER_INTERVAL_MS;
  return Math.min(nextReminderAt, now + POSITION_REFRESH_INTERVAL_MS);
}

/** Adds an hour to the return time, or to the current minute when the return time has passed. */
export function calculateExtendedReturnAt(expectedReturnAt: number, now: number): number {
  return Math.max(expectedReturnAt, Math.ceil(now / MINUTE_MS) * MINUTE_MS) + EXTENSION_MS;
}
