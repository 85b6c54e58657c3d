import type { PushPayload } from '../../../domain/push/push';
import type { ServerContext } from '../core/context';

/** Sends `payload` to every device of `userIds`. */
export async function notifyUsers(
  { firestore, pushSender }: ServerContext,
  userIds: string[],
  payload: PushPayload,
  _now: number,
): Promise<void> {
  await Promise.all(
    userIds.map(async userId => {
      const devices = await firestore.collection(`users/${userId}/pushDevices`).get();
      await Promise.all(devices.docs.map(device => pushSender.send(device.id, payload)));
    }),
  );
}
