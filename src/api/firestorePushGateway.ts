import { nanoid } from '@reduxjs/toolkit';
import { collection, limitToLast, orderBy, query } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import {
  createDeviceToken,
  getPushDevicePath,
  MAX_PUSH_BACKLOG,
  type PushDevice,
  type PushMessage,
} from '../../domain/push/push';
import type { PushGateway } from '../services/pushGateway';
import { ACCOUNT_KEY_PREFIX, type KeyValueStorage } from '../services/storage';
import type { FirebaseServices } from './firebase';
import { awaitRequest } from './request';
import { subscribeToQuery } from './subscriptions';

const ENDPOINT_ID_KEY = `${ACCOUNT_KEY_PREFIX}pushEndpointId`;

async function getOrCreateEndpointId(storage: KeyValueStorage): Promise<string> {
  const storedId = await storage.getItem(ENDPOINT_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const endpointId = nanoid();
  await storage.setItem(ENDPOINT_ID_KEY, endpointId);
  return endpointId;
}

function getDeviceReference(
  firebase: FirebaseServices,
  deviceToken: string,
): lite.DocumentReference {
  return lite.doc(firebase.firestoreLite, getPushDevicePath(deviceToken));
}

/**
 * Receives messages through a Firestore listener, so it works only while the app is running.
 * `onMessage` requires a completed `register`. It reports messages oldest first, and can repeat one.
 */
export function createFirestorePushGateway(
  firebase: FirebaseServices,
  storage: KeyValueStorage,
  platform: PushDevice['platform'],
): PushGateway {
  let registeredToken: string | null = null;

  return {
    async register() {
      await awaitRequest(firebase, firebase.auth.authStateReady());
      const userId = firebase.auth.currentUser?.uid;
      if (userId === undefined) {
        throw new Error('PushGateway.register requires auth.currentUser, received null');
      }
      const endpointId = await getOrCreateEndpointId(storage);
      const deviceToken = createDeviceToken(userId, endpointId);
      const device: PushDevice = { userId, platform, deviceToken, endpointId };
      await awaitRequest(firebase, lite.setDoc(getDeviceReference(firebase, deviceToken), device));
      registeredToken = deviceToken;
      return { platform, deviceToken };
    },

    onMessage(handler) {
      if (registeredToken === null) {
        throw new Error('PushGateway.onMessage was called before register completed');
      }
      const path = `${getPushDevicePath(registeredToken)}/pushMessages`;
      return subscribeToQuery<PushMessage>(
        query(
          collection(firebase.firestore, path),
          orderBy('sentAt'),
          limitToLast(MAX_PUSH_BACKLOG),
        ),
        { onData: messages => messages.forEach(message => handler(message)) },
      );
    },
  };
}

export function deletePushDevice(firebase: FirebaseServices, deviceToken: string): Promise<void> {
  return awaitRequest(firebase, lite.deleteDoc(getDeviceReference(firebase, deviceToken)));
}
