import notifee, {
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
} from '@notifee/react-native';

import type { NotificationContent } from '../../../domain/push/push';

/** A drawable in android/app/src/main/res. */
export const NOTIFICATION_ICON = 'ic_notification';

/** Without this action, a press on an Android notification does not open the app. */
export const OPEN_APP_ACTION = { id: 'default' };

type ChannelId = NotificationContent['channel'] | 'uploads';

// Android keeps a channel's first importance, sound and vibration. A change needs a new id.
const CHANNELS: Record<ChannelId, Omit<AndroidChannel, 'id'>> = {
  sos: {
    name: 'SOS',
    description: 'A boater nearby or in your crew needs help',
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: 'default',
    vibrationPattern: [100, 800, 300, 800, 300, 800],
  },
  alerts: {
    name: 'Safety alerts',
    description: 'Weather, hazards and overdue boats',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  updates: {
    name: 'Crew and float plans',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
  uploads: {
    name: 'Position updates',
    description: 'Shows during a background trip or an SOS',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
};

/** Creates the Android channel unless it exists. Does nothing on iOS. */
export async function ensureChannel(id: ChannelId): Promise<void> {
  await notifee.createChannel({ id, ...CHANNELS[id] });
}
