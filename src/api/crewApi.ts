import { collection, doc } from 'firebase/firestore';

import type { CrewMember } from '../../domain/crew/crew';
import {
  acceptCrewInviteEndpoint,
  createInviteCodeEndpoint,
  redeemInviteCodeEndpoint,
  type Inviter,
} from '../../domain/crew/endpoints';
import type { Crew } from '../../domain/crew/inviteCode';
import type { Unsubscribe } from '../utils/subscription';
import type { FirebaseServices } from './firebase';
import { callEndpoint } from './request';
import { subscribeToDocument, subscribeToQuery, type Observer } from './subscriptions';

export function subscribeToCrew(
  { firestore }: FirebaseServices,
  ownerId: string,
  observer: Observer<Crew | null>,
): Unsubscribe {
  return subscribeToDocument(doc(firestore, 'crews', ownerId), observer);
}

export function subscribeToMembers(
  { firestore }: FirebaseServices,
  ownerId: string,
  observer: Observer<CrewMember[]>,
): Unsubscribe {
  return subscribeToQuery(collection(firestore, 'crews', ownerId, 'members'), observer);
}

export function createInviteCode(
  firebase: FirebaseServices,
  shouldReplace: boolean,
): Promise<Crew> {
  return callEndpoint(firebase, createInviteCodeEndpoint, { shouldReplace });
}

export function redeemInviteCode(firebase: FirebaseServices, code: string): Promise<Inviter> {
  return callEndpoint(firebase, redeemInviteCodeEndpoint, { code });
}

export async function acceptCrewInvite(
  firebase: FirebaseServices,
  inviterId: string,
): Promise<void> {
  await callEndpoint(firebase, acceptCrewInviteEndpoint, { memberId: inviterId });
}
