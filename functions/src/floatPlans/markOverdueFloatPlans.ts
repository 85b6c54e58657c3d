import { pick } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { isOpen, type FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { listDuePushes } from '../../../domain/floatPlans/messages';
import { getNextCheckAt, getOverdueAt } from '../../../domain/floatPlans/schedule';
import type { FilteredFix, Position } from '../../../domain/position/position';
import type { ServerContext } from '../core/context';
import { processDocuments } from '../core/paging';
import { getPlansCollection, updatePlanWithPushes } from './planStore';

async function readLastPosition(firestore: Firestore, userId: string): Promise<FilteredFix | null> {
  const position = (await firestore.doc(`positions/${userId}`).get()).data() as
    Position | undefined;
  return position
    ? pick(position, ['lat', 'lon', 'speedMph', 'headingDeg', 'accuracyM', 'recordedAt'])
    : null;
}

/** Returns the state of `plan` at `now`, or `plan` itself when an overlapping run has checked it. */
async function checkPlan(firestore: Firestore, plan: FloatPlan, now: number): Promise<FloatPlan> {
  if (plan.nextCheckAt === null || plan.nextCheckAt > now) {
    return plan;
  }
  if (!isOpen(plan)) {
    return { ...plan, watcherIds: [], receiptUserIds: [], nextCheckAt: null };
  }
  const checkedPlan = { ...plan, lastCheckedAt: now, nextCheckAt: getNextCheckAt(plan, now) };
  if (now < getOverdueAt(plan)) {
    return checkedPlan;
  }
  const lastPosition = (await readLastPosition(firestore, plan.userId)) ?? plan.lastPosition;
  return { ...checkedPlan, state: 'overdue', lastPosition };
}

/**
 * Sends due warnings, overdue alerts and reminders, refreshes the position in overdue plans, and
 * ends contacts' access to closed plans. Reads only the plans whose `nextCheckAt` has come.
 */
export async function markOverdueFloatPlans(context: ServerContext, now: number): Promise<void> {
  await processDocuments(
    getPlansCollection(context.firestore).where('nextCheckAt', '<=', now).orderBy('nextCheckAt'),
    ({ id }) =>
      updatePlanWithPushes(context, id, now, {
        transform: plan => checkPlan(context.firestore, plan, now),
        listPushes: previousPlan => listDuePushes(previousPlan, now),
      }),
  );
}
