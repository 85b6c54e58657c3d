import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationTarget } from '../../../domain/push/push';
import { logWarning } from '../../utils/log';
import type { NotificationsService } from '../notifications';

/** Starts listening at once, and holds a press that arrives before the navigator has subscribed. */
export function listenForPresses(): NotificationsService['onPress'] {
  const handlers = new Set<(target: NotificationTarget) => void>();
  let pendingTarget: NotificationTarget | undefined;

  function deliverPendingTarget(): void {
    const target = pendingTarget;
    if (target !== undefined && handlers.size > 0) {
      pendingTarget = undefined;
      handlers.forEach(handler => handler(target));
    }
  }

  function handlePress(notification: Notification | undefined): void {
    // The foreground service's notification has no target.
    const serializedTarget = notification?.data?.target;
    if (typeof serializedTarget === 'string') {
      pendingTarget = JSON.parse(serializedTarget);
      deliverPendingTarget();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(launch => handlePress(launch?.notification))
      .catch(error => logWarning('Failed to read the initial notification', error));
  }

  return handler => {
    handlers.add(handler);
    deliverPendingTarget();
    return () => handlers.delete(handler);
  };
}
