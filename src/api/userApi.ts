import { doc } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import type { ProfileNames, User } from '../../domain/user/user';
import type { Unsubscribe } from '../utils/subscription';
import type { FirebaseServices } from './firebase';
import { awaitRequest } from './request';
import { subscribeToDocument, type Observer } from './subscriptions';

function getUserReference(firebase: FirebaseServices, userId: string): lite.DocumentReference {
  return lite.doc(firebase.firestoreLite, 'users', userId);
}

export function subscribeToUser(
  firebase: FirebaseServices,
  userId: string,
  observer: Observer<User | null>,
): Unsubscribe {
  return subscribeToDocument(doc(firebase.firestore, 'users', userId), observer);
}

export async function fetchUser(firebase: FirebaseServices, userId: string): Promise<User | null> {
  const snapshot = await awaitRequest(firebase, lite.getDoc(getUserReference(firebase, userId)));
  return (snapshot.data() as User) ?? null;
}

export function storeNewUser(firebase: FirebaseServices, user: User): Promise<void> {
  return awaitRequest(firebase, lite.setDoc(getUserReference(firebase, user.id), user));
}

export function updateUserNames(
  firebase: FirebaseServices,
  userId: string,
  names: ProfileNames,
): Promise<void> {
  return awaitRequest(firebase, lite.updateDoc(getUserReference(firebase, userId), names));
}
