import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { RefusalError } from '../../../domain/refusal';

export interface PlanChange {
  previousPlan: FloatPlan;
  plan: FloatPlan;
}

export function getPlansCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('floatPlans');
}

export function queryUserPlans(firestore: Firestore, userId: string): Query {
  return getPlansCollection(firestore).where('userId', '==', userId);
}

export async function readPlan(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<FloatPlan | null> {
  return ((await transaction.get(reference)).data() as FloatPlan | undefined) ?? null;
}

export function assertOwner(plan: FloatPlan, userId: string): void {
  if (plan.userId !== userId) {
    throw new RefusalError('not-plan-owner', 'Only the skipper can change this float plan.');
  }
}

/**
 * Stores the result of `transform` in a transaction. Writes nothing and returns null when the plan
 * does not exist or `transform` returns its argument.
 */
export function updatePlan(
  reference: DocumentReference,
  transform: (plan: FloatPlan) => FloatPlan | Promise<FloatPlan>,
): Promise<PlanChange | null> {
  return reference.firestore.runTransaction(async transaction => {
    const previousPlan = await readPlan(transaction, reference);
    if (previousPlan === null) {
      return null;
    }
    const plan = await transform(previousPlan);
    if (plan === previousPlan) {
      return null;
    }
    transaction.set(reference, plan);
    return { previousPlan, plan };
  });
}
