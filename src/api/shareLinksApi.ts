import { collection, query, where } from 'firebase/firestore';

import {
  createShareLinkEndpoint,
  type LinkRequest,
  type ShareLink,
} from '../../domain/shareLinks/shareLink';
import { SECOND_MS } from '../../domain/time';
import type { Unsubscribe } from '../utils/subscription';
import type { FirebaseServices } from './firebase';
import { callEndpoint } from './request';
import { subscribeToQuery, type Observer } from './subscriptions';

/** Creation is not retried automatically, so one attempt allows for a cold start on a weak signal. */
const CREATION_TIMEOUT_MS = 25 * SECOND_MS;

export function subscribeToUnrevokedLinks(
  { firestore }: FirebaseServices,
  userId: string,
  observer: Observer<ShareLink[]>,
): Unsubscribe {
  const filters = [where('userId', '==', userId), where('revokedAt', '==', null)];
  return subscribeToQuery(query(collection(firestore, 'shareLinks'), ...filters), observer);
}

export function createShareLink(
  firebase: FirebaseServices,
  request: LinkRequest,
): Promise<ShareLink> {
  return callEndpoint(firebase, createShareLinkEndpoint, request, CREATION_TIMEOUT_MS);
}
