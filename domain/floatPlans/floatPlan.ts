import type { NamedPoint } from '../places/place';
import type { FilteredFix } from '../position/position';
import type { PublicProfile } from '../user/user';
import type { FloatPlanDetails } from './details';

export const MAX_DRAFTS = 20;
/** The app lists this many own plans. It exceeds `MAX_DRAFTS`, so the open plan is among them. */
export const OWN_PLANS_LIMIT = 50;

export type ClosedState = 'returned' | 'cancelled';

/** `floatPlans/{id}`. The profile fields are copies of the owner's. */
export interface FloatPlan extends FloatPlanDetails, PublicProfile {
  id: string;
  userId: string;
  state: 'draft' | 'active' | 'overdue' | ClosedState;
  /** The contacts who can read the plan: `notifyUserIds`, from activation to a day after closing. */
  watcherIds: string[];
  /** The contacts whose phones have scheduled reminders for the current return time. */
  receiptUserIds: string[];
  /** The owner's latest position. It is set only while the plan is overdue. */
  lastPosition: FilteredFix | null;
  /** When the scheduled job next reads the plan, or null when it has no work left. */
  nextCheckAt: number | null;
  /** Every notice of the current return time that was due by this time has been sent. */
  lastCheckedAt: number | null;
  createdAt: number;
  /** The time of the owner's latest change. */
  updatedAt: number;
  activatedAt: number | null;
  closedAt: number | null;
}

export const OPEN_STATES: FloatPlan['state'][] = ['active', 'overdue'];

/** Returns whether the server is watching `plan`. */
export function isOpen(plan: FloatPlan): boolean {
  return OPEN_STATES.includes(plan.state);
}

export function isClosed(plan: FloatPlan): boolean {
  return plan.state === 'returned' || plan.state === 'cancelled';
}

export function isAwaitingReceipt(plan: FloatPlan, contactId: string): boolean {
  return (
    isOpen(plan) && plan.watcherIds.includes(contactId) && !plan.receiptUserIds.includes(contactId)
  );
}

export function getDeparture(plan: FloatPlanDetails): NamedPoint {
  return { name: plan.departLabel, lat: plan.departLat, lon: plan.departLon };
}

export function getDestination(plan: FloatPlanDetails): NamedPoint {
  return { name: plan.destLabel, lat: plan.destLat, lon: plan.destLon };
}

/** Counts the passengers and the skipper. */
export function countPeopleAboard(plan: FloatPlanDetails): number {
  return plan.passengers.length + 1;
}
