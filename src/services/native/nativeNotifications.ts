import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidNotificationSetting,
  AndroidStyle,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { escape } from 'es-toolkit';
import { Platform } from 'react-native';

import type { NotificationContent } from '../../../domain/push/push';
import { lightColors } from '../../theme';
import type { NotificationsService } from '../notifications';
import { ensureChannel, NOTIFICATION_ICON, OPEN_APP_ACTION } from './notificationChannels';
import { listenForPresses } from './notificationPresses';

/** Notifee renders text as HTML on Android, and names and notes come from users. */
function encodeHtml(text: string): string {
  return escape(text).replaceAll('\n', '<br>');
}

function createAndroidFields({ channel, title, body }: NotificationContent): Notification {
  return {
    title: encodeHtml(title),
    body: encodeHtml(body),
    android: {
      channelId: channel,
      smallIcon: NOTIFICATION_ICON,
      pressAction: OPEN_APP_ACTION,
      showTimestamp: true,
      color: channel === 'sos' ? lightColors.danger : lightColors.primary,
      // Do Not Disturb allows alarms by default.
      ...(channel === 'sos' && { category: AndroidCategory.ALARM }),
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: encodeHtml(body) } }),
    },
  };
}

function createIosFields({ channel, title, body }: NotificationContent): Notification {
  const interruptionLevel = channel === 'updates' ? 'active' : 'timeSensitive';
  return { title, body, ios: { sound: 'default', interruptionLevel } };
}

function createNotification(id: string, content: NotificationContent): Notification {
  const fields = Platform.OS === 'ios' ? createIosFields(content) : createAndroidFields(content);
  return { ...fields, id, data: { target: JSON.stringify(content.target) } };
}

/** Notifee silently drops an exact alarm unless the user has allowed "Alarms & reminders". */
async function selectAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export function createNativeNotifications(): NotificationsService {
  return {
    async showNotification(id, content) {
      await ensureChannel(content.channel);
      await notifee.displayNotification(createNotification(id, content));
    },
    async scheduleNotification(id, content, triggerAt) {
      await ensureChannel(content.channel);
      await notifee.createTriggerNotification(createNotification(id, content), {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt,
        alarmManager: { type: await selectAlarmType() },
      });
    },
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    onPress: listenForPresses(),
  };
}
