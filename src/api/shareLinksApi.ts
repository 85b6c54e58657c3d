import { collection, query, where } from 'firebase/firestore';

import {
  createShareLinkEndpoint,
  type LinkRequest,
  type ShareLink,
} from '../../domain/shareLinks/shareLink';
import type { Unsubscribe } from '../utils/subscription';
import type { FirebaseServices } from './firebase';
import { callEndpoint } from './request';
import { subscribeToQuery, type Observer } from './subscriptions';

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
  return callEndpoint(firebase, createShareLinkEndpoint, request);
}
