import { intersection, without } from 'es-toolkit';

import { DAY_MS } from '../time';
import { getPublicProfile, type User } from '../user/user';
import type { FloatPlanDetails } from './details';
import { isOpen, type ClosedState, type FloatPlan } from './floatPlan';
import { getOverdueAt, getWarningAt } from './schedule';

/** How long contacts can still read a closed plan, so that its all-clear opens something. */
export const CLOSED_PLAN_ACCESS_MS = DAY_MS;

export function createDraftPlan(
  id: string,
  owner: User,
  details: FloatPlanDetails,
  now: number,
): FloatPlan {
  return {
    ...details,
    ...getPublicProfile(owner),
    id,
    userId: owner.id,
    state: 'draft',
    watcherIds: [],
    receiptUserIds: [],
    lastPosition: null,
    nextCheckAt: null,
    lastCheckedAt: null,
    createdAt: now,
    updatedAt: now,
    activatedAt: null,
    closedAt: null,
  };
}

/** Restarts the notices and receipts for a new `plan.expectedReturnAt`. */
function resetWatch(plan: FloatPlan, now: number): FloatPlan {
  // An extension that was queued offline can arrive after its own overdue time.
  const isStillOverdue = plan.state === 'overdue' && now >= getOverdueAt(plan);
  return {
    ...plan,
    state: isStillOverdue ? 'overdue' : 'active',
    lastPosition: isStillOverdue ? plan.lastPosition : null,
    receiptUserIds: [],
    nextCheckAt: getWarningAt(plan),
    lastCheckedAt: null,
  };
}

export function editPlan(plan: FloatPlan, details: FloatPlanDetails, now: number): FloatPlan {
  const editedPlan = {
    ...plan,
    ...details,
    watcherIds: isOpen(plan) ? details.notifyUserIds : [],
    receiptUserIds: intersection(plan.receiptUserIds, details.notifyUserIds),
    updatedAt: now,
  };
  const isRescheduled = isOpen(plan) && details.expectedReturnAt !== plan.expectedReturnAt;
  return isRescheduled ? resetWatch(editedPlan, now) : editedPlan;
}

/** Returns `plan` itself unless it is a draft. */
export function activatePlan(plan: FloatPlan, now: number): FloatPlan {
  if (plan.state !== 'draft') {
    return plan;
  }
  return resetWatch(
    { ...plan, watcherIds: plan.notifyUserIds, activatedAt: now, updatedAt: now },
    now,
  );
}

/** Returns `plan` itself unless it is open and `expectedReturnAt` is later than its own. */
export function extendPlan(plan: FloatPlan, expectedReturnAt: number, now: number): FloatPlan {
  if (!isOpen(plan) || expectedReturnAt <= plan.expectedReturnAt) {
    return plan;
  }
  return resetWatch({ ...plan, expectedReturnAt, updatedAt: now }, now);
}

/** Returns `plan` itself unless it is open. */
export function closePlan(plan: FloatPlan, state: ClosedState, now: number): FloatPlan {
  if (!isOpen(plan)) {
    return plan;
  }
  return {
    ...plan,
    state,
    lastPosition: null,
    nextCheckAt: now + CLOSED_PLAN_ACCESS_MS,
    closedAt: now,
    updatedAt: now,
  };
}

/** Returns `plan` itself unless `contactId` is one of its contacts. */
export function removePlanContact(plan: FloatPlan, contactId: string): FloatPlan {
  if (!plan.notifyUserIds.includes(contactId)) {
    return plan;
  }
  return {
    ...plan,
    notifyUserIds: without(plan.notifyUserIds, contactId),
    watcherIds: without(plan.watcherIds, contactId),
    receiptUserIds: without(plan.receiptUserIds, contactId),
  };
}
