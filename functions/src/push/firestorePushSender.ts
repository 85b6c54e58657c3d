import type { Firestore } from 'firebase-admin/firestore';

import type { PushSender } from './pushSender';

/** Delivers a payload as a document under the device. A `deviceToken` is `{userId}.{endpointId}`. */
export function createFirestorePushSender(firestore: Firestore): PushSender {
  return {
    async send(deviceToken, payload) {
      const [userId] = deviceToken.split('.');
      const path = `users/${userId}/pushDevices/${deviceToken}/pushMessages/${payload.eventId}`;
      await firestore.doc(path).set(payload);
    },
  };
}
