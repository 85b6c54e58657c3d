import { pick } from 'es-toolkit';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { isOpen, type FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { listNoticeMessages } from '../../../domain/floatPlans/messages';
import { getDueNotice, getNextCheckAt, getOverdueAt } from '../../../domain/floatPlans/schedule';
import type { FilteredFix, Position } from '../../../domain/position/position';
import { SECOND_MS } from '../../../domain/time';
import type { ServerContext } from '../core/context';
import { processDocuments } from '../core/paging';
import { getPlansCollection, updatePlan } from './planStore';
import { sendMessages } from './sendMessages';

/** An overlapping run skips a leased plan. If a run fails, a later one repeats its check. */
const LEASE_MS = 90 * SECOND_MS;

async function readLastPosition(firestore: Firestore, userId: string): Promise<FilteredFix | null> {
  const position = (await firestore.doc(`positions/${userId}`).get()).data() as
    Position | undefined;
  return position
    ? pick(position, ['lat', 'lon', 'speedMph', 'headingDeg', 'accuracyM', 'recordedAt'])
    : null;
}

/** Applies the state that is due at `now`, and leases an open plan by deferring `nextCheckAt`. */
async function beginCheck(firestore: Firestore, plan: FloatPlan, now: number): Promise<FloatPlan> {
  if (plan.nextCheckAt === null || plan.nextCheckAt > now) {
    return plan;
  }
  if (!isOpen(plan)) {
    return { ...plan, watcherIds: [], receiptUserIds: [], nextCheckAt: null };
  }
  const leasedPlan = { ...plan, nextCheckAt: now + LEASE_MS };
  if (now < getOverdueAt(plan)) {
    return leasedPlan;
  }
  const lastPosition = (await readLastPosition(firestore, plan.userId)) ?? plan.lastPosition;
  return { ...leasedPlan, state: 'overdue', lastPosition };
}

async function checkPlan(
  context: ServerContext,
  reference: DocumentReference,
  now: number,
): Promise<void> {
  const change = await updatePlan(reference, plan => beginCheck(context.firestore, plan, now));
  if (change === null || !isOpen(change.plan)) {
    return;
  }
  const leasedPlan = change.plan;
  const notice = getDueNotice(leasedPlan, now);
  if (notice !== null) {
    await sendMessages(context, listNoticeMessages(leasedPlan, notice), now);
  }
  // A different `nextCheckAt` means that the owner closed or rescheduled the plan meanwhile.
  await updatePlan(reference, plan =>
    plan.nextCheckAt === leasedPlan.nextCheckAt
      ? { ...plan, lastCheckedAt: now, nextCheckAt: getNextCheckAt(plan, now) }
      : plan,
  );
}

/**
 * Sends due warnings, overdue alerts and reminders, refreshes the position in overdue plans, and
 * ends contacts' access to closed plans. Reads only the plans whose `nextCheckAt` has come.
 */
export async function markOverdueFloatPlans(context: ServerContext, now: number): Promise<void> {
  await processDocuments(
    getPlansCollection(context.firestore).where('nextCheckAt', '<=', now).orderBy('nextCheckAt'),
    ({ ref }) => checkPlan(context, ref, now),
  );
}
