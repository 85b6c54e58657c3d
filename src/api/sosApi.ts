import { collection, doc, orderBy, query, where } from 'firebase/firestore';

import type { IncomingSosEntry, SosAck, SosAlert } from '../../domain/sos/sosAlert';
import { syncSosEndpoint, type SosRequest, type SosResponse } from '../../domain/sos/sosEndpoints';
import type { Unsubscribe } from '../utils/subscription';
import type { FirebaseServices } from './firebase';
import { callEndpoint } from './request';
import { subscribeToDocument, subscribeToQuery, type Observer } from './subscriptions';

export function sendSosRequest(
  firebase: FirebaseServices,
  request: SosRequest,
): Promise<SosResponse> {
  return callEndpoint(firebase, syncSosEndpoint, request);
}

/** The result holds at most one alert. */
export function subscribeToOwnActiveAlerts(
  { firestore }: FirebaseServices,
  userId: string,
  observer: Observer<SosAlert[]>,
): Unsubscribe {
  const filters = [where('senderId', '==', userId), where('state', '==', 'active')];
  return subscribeToQuery(query(collection(firestore, 'sosAlerts'), ...filters), observer);
}

export function subscribeToSosAcks(
  { firestore }: FirebaseServices,
  alertId: string,
  observer: Observer<SosAck[]>,
): Unsubscribe {
  const acks = collection(firestore, 'sosAlerts', alertId, 'acks');
  return subscribeToQuery(query(acks, orderBy('ackAt')), observer);
}

export function subscribeToIncomingEntries(
  { firestore }: FirebaseServices,
  userId: string,
  observer: Observer<IncomingSosEntry[]>,
): Unsubscribe {
  return subscribeToQuery(collection(firestore, 'users', userId, 'incomingSosAlerts'), observer);
}

export function subscribeToSosAlert(
  { firestore }: FirebaseServices,
  alertId: string,
  observer: Observer<SosAlert | null>,
): Unsubscribe {
  return subscribeToDocument(doc(firestore, 'sosAlerts', alertId), observer);
}
