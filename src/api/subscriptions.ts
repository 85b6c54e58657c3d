import {
  disableNetwork,
  enableNetwork,
  onSnapshot,
  type DocumentReference,
  type FirestoreError,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import { SECOND_MS } from '../../domain/time';
import { logWarning } from '../utils/log';
import type { Unsubscribe } from '../utils/subscription';
import type { FirebaseServices } from './firebase';

const RESUBSCRIBE_DELAY_MS = 10 * SECOND_MS;
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export interface Observer<Data> {
  /** Receives only data that the server confirmed: an empty offline snapshot is not "no data". */
  onData: (data: Data) => void;
  /** The listener lost the server or was refused, so the last data may be out of date. */
  onStale?: () => void;
}

/** Firestore ends a listener after an error. This opens it again until it is unsubscribed. */
function subscribeWithRetry(
  listen: (onError: (error: FirestoreError) => void) => Unsubscribe,
  onStale?: () => void,
): Unsubscribe {
  let unsubscribe = listen(handleError);

  function handleError(error: FirestoreError): void {
    logWarning(`Firestore listener failed with code ${error.code}`);
    const timeoutId = setTimeout(() => {
      unsubscribe = listen(handleError);
    }, RESUBSCRIBE_DELAY_MS);
    unsubscribe = () => clearTimeout(timeoutId);
    onStale?.();
  }

  return () => unsubscribe();
}

/** `onData` receives null when the document does not exist. */
export function subscribeToDocument<Data>(
  reference: DocumentReference,
  { onData, onStale }: Observer<Data | null>,
): Unsubscribe {
  return subscribeWithRetry(
    onError =>
      onSnapshot(reference, LISTEN_OPTIONS, {
        next: snapshot =>
          snapshot.metadata.fromCache ? onStale?.() : onData((snapshot.data() as Data) ?? null),
        error: onError,
      }),
    onStale,
  );
}

export function subscribeToQuery<Data>(
  query: Query,
  { onData, onStale }: Observer<Data[]>,
): Unsubscribe {
  let isFirstSnapshot = true;

  function handleSnapshot({ metadata, docs, empty }: QuerySnapshot): void {
    // Even online, a query starts with the matching documents that other listeners have cached.
    const isLoading = isFirstSnapshot && !empty;
    isFirstSnapshot = false;
    if (!metadata.fromCache) {
      onData(docs.map(snapshot => snapshot.data() as Data));
    } else if (!isLoading) {
      onStale?.();
    }
  }

  return subscribeWithRetry(
    onError => onSnapshot(query, LISTEN_OPTIONS, { next: handleSnapshot, error: onError }),
    onStale,
  );
}

/** Reconnects every listener now. The SDK resets its backoff only on a browser's `online` event. */
export async function reconnectListeners({ firestore, nearby }: FirebaseServices): Promise<void> {
  const clients = [firestore, nearby.firestore];
  await Promise.all(clients.map(disableNetwork));
  await Promise.all(clients.map(enableNetwork));
}
