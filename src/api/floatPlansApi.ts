import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import {
  activateFloatPlanEndpoint,
  deleteFloatPlanEndpoint,
  saveFloatPlanEndpoint,
  type PlanDetailsInput,
} from '../../domain/floatPlans/endpoints';
import { OWN_PLANS_LIMIT, type FloatPlan } from '../../domain/floatPlans/floatPlan';
import type { Unsubscribe } from '../utils/subscription';
import type { FirebaseServices } from './firebase';
import { callEndpoint } from './request';
import { subscribeToQuery, type Observer } from './subscriptions';

export function subscribeToOwnPlans(
  { firestore }: FirebaseServices,
  userId: string,
  observer: Observer<FloatPlan[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, 'floatPlans'),
      where('userId', '==', userId),
      orderBy('updatedAt', 'desc'),
      limit(OWN_PLANS_LIMIT),
    ),
    observer,
  );
}

export function subscribeToWatchedPlans(
  { firestore }: FirebaseServices,
  userId: string,
  observer: Observer<FloatPlan[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(collection(firestore, 'floatPlans'), where('watcherIds', 'array-contains', userId)),
    observer,
  );
}

export function requestPlanSave(
  firebase: FirebaseServices,
  input: PlanDetailsInput,
): Promise<FloatPlan> {
  return callEndpoint(firebase, saveFloatPlanEndpoint, input);
}

export function requestPlanActivation(
  firebase: FirebaseServices,
  input: PlanDetailsInput,
): Promise<FloatPlan> {
  return callEndpoint(firebase, activateFloatPlanEndpoint, input);
}

export async function requestPlanDeletion(
  firebase: FirebaseServices,
  planId: string,
): Promise<void> {
  await callEndpoint(firebase, deleteFloatPlanEndpoint, { planId });
}
