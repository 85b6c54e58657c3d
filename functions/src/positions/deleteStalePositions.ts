import type { Firestore } from 'firebase-admin/firestore';

import { OPEN_STATES } from '../../../domain/floatPlans/floatPlan';
import { DAY_MS } from '../../../domain/time';
import type { ServerContext } from '../core/context';
import { processDocuments } from '../core/paging';
import { queryUserPlans } from '../floatPlans/planStore';

/** Long enough for crew to give a search the last position of a missing boater. */
export const POSITION_RETENTION_MS = 7 * DAY_MS;

async function hasOpenFloatPlan(firestore: Firestore, userId: string): Promise<boolean> {
  const openPlans = await queryUserPlans(firestore, userId).where('state', 'in', OPEN_STATES).get();
  return !openPlans.empty;
}

/** Keeps the position of a user with an open float plan, which copies it on becoming overdue. */
export async function deleteStalePositions(
  { firestore }: ServerContext,
  now: number,
): Promise<void> {
  const stalePositions = firestore
    .collection('positions')
    .where('recordedAt', '<=', now - POSITION_RETENTION_MS)
    // An index that starts with the sequential `recordedAt` would limit writes to 500 a second.
    .orderBy('geohashCell')
    .orderBy('recordedAt');

  await processDocuments(stalePositions, async ({ id: userId, ref, updateTime }) => {
    if (!(await hasOpenFloatPlan(firestore, userId))) {
      // The precondition keeps a fix that was uploaded after the query.
      await ref.delete({ lastUpdateTime: updateTime });
    }
  });
}
