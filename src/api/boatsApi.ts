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
import { startInterval, type Unsubscribe } from '../utils/subscription';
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
  { firestore }: FirebaseServices,
  geohashCell: string,
  observer: Observer<Position[]>,
): Unsubscribe {
  function openListener(): Unsubscribe {
    return subscribeToQuery(createCellQuery(firestore, geohashCell, Date.now()), observer);
  }

  let closeListener = openListener();
  const stopInterval = startInterval(() => {
    closeListener();
    closeListener = openListener();
  }, CELL_RESUBSCRIBE_INTERVAL_MS);

  return () => {
    stopInterval();
    closeListener();
  };
}
