import { deleteDoc, doc, setDoc } from 'firebase/firestore/lite';

import { getServerTimeEndpoint } from '../../domain/position/clock';
import type { Position } from '../../domain/position/position';
import type { FirebaseServices } from './firebase';
import { awaitRequest, callEndpoint } from './request';

export function storePosition(firebase: FirebaseServices, position: Position): Promise<void> {
  return awaitRequest(
    firebase,
    setDoc(doc(firebase.firestoreLite, 'positions', position.userId), position),
  );
}

export function deletePosition(firebase: FirebaseServices, userId: string): Promise<void> {
  return awaitRequest(firebase, deleteDoc(doc(firebase.firestoreLite, 'positions', userId)));
}

export async function fetchServerTime(firebase: FirebaseServices): Promise<number> {
  return (await callEndpoint(firebase, getServerTimeEndpoint, {})).serverTime;
}
