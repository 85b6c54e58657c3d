import { noop } from 'es-toolkit';
import { onAuthStateChanged } from 'firebase/auth';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import { calculateNearbyCutoff, MAX_BOATS_PER_CELL } from '../../domain/nearby/nearby';
import type { Position } from '../../domain/position/position';
import { MINUTE_MS } from '../../domain/time';
import { combineSubscriptions, startInterval, type Unsubscribe } from '../utils/subscription';
import type { FirebaseServices } from './firebase';
import { subscribeToDocument, subscribeToQuery, type Observer } from './subscriptions';

/** A query's cutoff starts 10 minutes old, and the rules deny one older than 20 minutes. */
export const CELL_RESUBSCRIBE_INTERVAL_MS = 8 * MINUTE_MS;

export function subscribeToPosition(
  { firestore }: FirebaseServices,
  userId: string,
  observer: Observer<Position | null>,
): Unsubscribe {
  return subscribeToDocument(doc(firestore, 'positions', userId), observer);
}

/**
 * Ordering by `userId` keeps the same boats within the limit. Ordered by `recordedAt`, every
 * update of every boat in a crowded cell would enter the result and be read.
 */
export function createCellQuery(firestore: Firestore, geohashCell: string, now: number): Query {
  return query(
    collection(firestore, 'positions'),
    where('geohashCell', '==', geohashCell),
    where('visibility', '==', 'visible'),
    where('recordedAt', '>=', calculateNearbyCutoff(now)),
    orderBy('userId'),
    orderBy('recordedAt'),
    limit(MAX_BOATS_PER_CELL),
  );
}

/** Follows the visible, recent boats of one cell, and renews the query's fixed cutoff. */
export function subscribeToCell(
  { nearby }: FirebaseServices,
  geohashCell: string,
  observer: Observer<Position[]>,
): Unsubscribe {
  let closeListener = noop;

  function renewListener(): void {
    closeListener();
    const cellQuery = createCellQuery(nearby.firestore, geohashCell, Date.now());
    // `currentUser` is null at launch, until the main client has loaded the stored session.
    closeListener = nearby.auth.currentUser ? subscribeToQuery(cellQuery, observer) : noop;
  }

  return combineSubscriptions([
    onAuthStateChanged(nearby.auth, renewListener),
    startInterval(renewListener, CELL_RESUBSCRIBE_INTERVAL_MS),
    () => closeListener(),
  ]);
}
