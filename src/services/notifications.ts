import type { NotificationContent, NotificationTarget } from '../../domain/push/push';
import type { Unsubscribe } from '../utils/subscription';

/** Local notifications. A notification replaces an earlier one with the same `id`. */
export interface NotificationsService {
  showNotification(id: string, content: NotificationContent): Promise<void>;
  /** The system shows it at `triggerAt`, which must be in the future, even if the app is closed. */
  scheduleNotification(id: string, content: NotificationContent, triggerAt: number): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports, once, the press that launched the app. */
  onPress(handler: (target: NotificationTarget) => void): Unsubscribe;
}
