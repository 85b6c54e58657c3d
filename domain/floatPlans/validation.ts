import { RefusalError } from '../refusal';
import { DAY_MS } from '../time';
import type { FloatPlanDetails } from './details';
import { isOpen, type FloatPlan } from './floatPlan';

const MAX_PLAN_DAYS = 90;

interface FieldError {
  field: 'expectedReturnAt' | 'notifyUserIds';
  message: string;
}

/** Returns the errors that prevent storing `expectedReturnAt` in any plan, including a draft. */
export function listReturnLimitErrors(expectedReturnAt: number, now: number): FieldError[] {
  return expectedReturnAt > now + MAX_PLAN_DAYS * DAY_MS
    ? [{ field: 'expectedReturnAt', message: `Pick a return time within ${MAX_PLAN_DAYS} days.` }]
    : [];
}

/**
 * Returns the errors that prevent watching a plan with `details`. An open `storedPlan` may keep a
 * return time that has passed, so that a late owner can still correct the other details.
 */
export function listWatchErrors(
  details: FloatPlanDetails,
  storedPlan: FloatPlan | null,
  now: number,
): FieldError[] {
  const { expectedReturnAt, notifyUserIds } = details;
  const errors = listReturnLimitErrors(expectedReturnAt, now);
  const keepsReturnTime =
    storedPlan !== null && isOpen(storedPlan) && storedPlan.expectedReturnAt === expectedReturnAt;
  if (expectedReturnAt <= now && !keepsReturnTime) {
    errors.push({ field: 'expectedReturnAt', message: 'Pick a return time in the future.' });
  }
  if (notifyUserIds.length === 0) {
    errors.push({ field: 'notifyUserIds', message: 'Choose at least one contact to alert.' });
  }
  return errors;
}

/** Refuses with the first of `errors`. */
export function assertNoErrors(errors: FieldError[]): void {
  if (errors.length > 0) {
    throw new RefusalError('invalid-input', errors[0].message);
  }
}
