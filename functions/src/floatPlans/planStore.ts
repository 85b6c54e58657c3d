import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import type { PushRequest } from '../../../domain/push/push';
import { RefusalError } from '../../../domain/refusal';
import type { ServerContext } from '../core/context';
import { runTransactionWithPushes } from '../push/runTransactionWithPushes';

type PlanTransform = (plan: FloatPlan) => FloatPlan | Promise<FloatPlan>;

interface PlanUpdate {
  transform: PlanTransform;
  listPushes: (previousPlan: FloatPlan, plan: FloatPlan) => PushRequest[];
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

/** Writes nothing and returns null when the plan does not exist or `transform` returns its argument. */
async function writeTransformedPlan(
  transaction: Transaction,
  reference: DocumentReference,
  transform: PlanTransform,
): Promise<{ previousPlan: FloatPlan; plan: FloatPlan } | null> {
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
}

/** Stores the result of `transform` in a transaction. */
export async function updatePlan(
  reference: DocumentReference,
  transform: PlanTransform,
): Promise<void> {
  await reference.firestore.runTransaction(transaction =>
    writeTransformedPlan(transaction, reference, transform),
  );
}

/** Like `updatePlan`, and sends the result of `listPushes` when the plan changes. */
export function updatePlanWithPushes(
  context: ServerContext,
  planId: string,
  now: number,
  { transform, listPushes }: PlanUpdate,
): Promise<void> {
  const reference = getPlansCollection(context.firestore).doc(planId);
  return runTransactionWithPushes(context, now, async (transaction, queuePushes) => {
    const change = await writeTransformedPlan(transaction, reference, transform);
    if (change !== null) {
      queuePushes(listPushes(change.previousPlan, change.plan));
    }
  });
}
