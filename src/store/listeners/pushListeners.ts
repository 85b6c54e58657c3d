import { Mutex } from 'es-toolkit';

import { getNotificationId, shouldShowPush, type PushPayload } from '../../../domain/push/push';
import { createSosEndEventId } from '../../../domain/sos/sosMessages';
import { logWarning } from '../../utils/log';
import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import {
  pushDeviceRegistered,
  pushMessageShown,
  selectDeviceToken,
  selectWasPushShown,
} from '../slices/pushSlice';
import type { ListenerContext } from './context';
import { observeState } from './observeState';
import { startUploadLoop } from './uploadLoop';

/** Registers the device, retrying until that succeeds, and shows each message once. */
export function startPushListeners({ store, services }: ListenerContext): Unsubscribe {
  const { pushGateway, notifications } = services;
  // Notifications are shown in order, because a later one can replace an earlier one.
  const notificationMutex = new Mutex();

  async function showMessage(payload: PushPayload): Promise<void> {
    const { eventId, channel, title, body, target } = payload;
    const state = store.getState();
    // An SOS that ends during its fan-out can arrive after its own end notice.
    const hasSosEnded =
      target.type === 'incomingSos' && selectWasPushShown(state, createSosEndEventId(target.id));
    if (selectWasPushShown(state, eventId) || hasSosEnded || !shouldShowPush(payload, Date.now())) {
      return;
    }
    store.dispatch(pushMessageShown(eventId));
    await notificationMutex.acquire();
    try {
      const content = { channel, title, body, target };
      await notifications.showNotification(getNotificationId(payload), content);
    } catch (error) {
      logWarning(`Failed to show the notification of event ${eventId}`, error);
    } finally {
      notificationMutex.release();
    }
  }

  return combineSubscriptions([
    startUploadLoop(store, {
      selectNextItem: state => (selectDeviceToken(state) === null ? pushGateway : null),
      uploadItem: async gateway => {
        const { deviceToken } = await gateway.register();
        store.dispatch(pushDeviceRegistered(deviceToken));
      },
    }),
    observeState(store, selectDeviceToken, deviceToken =>
      deviceToken === null ? undefined : pushGateway.onMessage(showMessage),
    ),
  ]);
}
