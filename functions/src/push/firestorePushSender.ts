import type { Firestore } from 'firebase-admin/firestore';

import { getPushDevicePath, type PushMessage } from '../../../domain/push/push';
import type { PushSender } from './pushSender';

/** Delivers a payload as a document under the device, where the app's gateway listens. */
export function createFirestorePushSender(firestore: Firestore): PushSender {
  return {
    async send(deviceToken, payload) {
      const message: PushMessage = { ...payload, sentAt: Date.now() };
      const path = `${getPushDevicePath(deviceToken)}/pushMessages/${payload.eventId}`;
      await firestore.doc(path).set(message);
    },
  };
}
