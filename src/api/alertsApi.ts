import { collection, doc, query, where, type Query } from 'firebase/firestore';

import { ALERT_IMPORT_PATH, type AlertImport } from '../../domain/alerts/alertsStatus';
import type { HazardReport } from '../../domain/alerts/hazardReport';
import type { WeatherObservation } from '../../domain/alerts/observation';
import type { SafetyAlert } from '../../domain/alerts/safetyAlert';
import type { Unsubscribe } from '../utils/subscription';
import type { FirebaseServices } from './firebase';
import { subscribeToDocument, subscribeToQuery, type Observer } from './subscriptions';

function createCellQuery({ firestore }: FirebaseServices, path: string, cells: string[]): Query {
  return query(collection(firestore, path), where('geohashCells', 'array-contains-any', cells));
}

export function subscribeToSafetyAlerts(
  firebase: FirebaseServices,
  cells: string[],
  observer: Observer<SafetyAlert[]>,
): Unsubscribe {
  return subscribeToQuery(createCellQuery(firebase, 'safetyAlerts', cells), observer);
}

export function subscribeToObservations(
  firebase: FirebaseServices,
  cells: string[],
  observer: Observer<WeatherObservation[]>,
): Unsubscribe {
  return subscribeToQuery(createCellQuery(firebase, 'weatherObservations', cells), observer);
}

export function subscribeToAlertImport(
  { firestore }: FirebaseServices,
  observer: Observer<AlertImport | null>,
): Unsubscribe {
  return subscribeToDocument(doc(firestore, ALERT_IMPORT_PATH), observer);
}

export function subscribeToHazardReports(
  { firestore }: FirebaseServices,
  reporterId: string,
  observer: Observer<HazardReport[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(collection(firestore, 'hazardReports'), where('reporterId', '==', reporterId)),
    observer,
  );
}
