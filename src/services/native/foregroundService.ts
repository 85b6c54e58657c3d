import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { lightColors } from '../../theme';
import type { BackgroundPurpose } from '../location';
import { ensureChannel, NOTIFICATION_ICON, OPEN_APP_ACTION } from './notificationChannels';

const NOTIFICATION_BODIES: Record<BackgroundPurpose, string> = {
  trip: 'Your track uploads whenever there is a signal.',
  sos: 'Your SOS updates whenever there is a signal.',
};

export interface ForegroundService {
  start(purpose: BackgroundPurpose): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Android suspends JavaScript timers in the background unless a headless task is running, and
 * requests, retries and persistence all use timers. This holds a task open from `start` to `stop`.
 * iOS needs none: timers run while background location is active.
 */
export function registerForegroundService(): ForegroundService {
  let task = Promise.resolve();
  let finishTask: (() => void) | null = null;
  notifee.registerForegroundService(() => task);

  return {
    async start(purpose) {
      if (Platform.OS !== 'android') {
        return;
      }
      if (finishTask === null) {
        task = new Promise(resolve => {
          finishTask = resolve;
        });
      }
      await ensureChannel('uploads');
      await notifee.displayNotification({
        id: 'foreground-service',
        title: 'Sternlight is running',
        body: NOTIFICATION_BODIES[purpose],
        android: {
          channelId: 'uploads',
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
          ongoing: true,
          smallIcon: NOTIFICATION_ICON,
          color: lightColors.primary,
          pressAction: OPEN_APP_ACTION,
        },
      });
    },
    async stop() {
      if (finishTask !== null) {
        finishTask();
        finishTask = null;
        await notifee.stopForegroundService();
      }
    },
  };
}
