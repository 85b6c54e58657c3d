import type { NotificationContent, NotificationTarget } from '../../domain/push/push';
import type { NotificationsService } from '../../src/services/notifications';
import { createObservableValue, type ObservableValue } from './observableValue';

export interface FakeNotification extends NotificationContent {
  id: string;
  /** Null for a notification that is shown at once. */
  triggerAt: number | null;
}

export interface FakeNotifications extends NotificationsService {
  entries: ObservableValue<FakeNotification[]>;
  pressNotification(notification: FakeNotification): void;
}

export function createFakeNotifications(): FakeNotifications {
  const entries = createObservableValue<FakeNotification[]>([]);
  const pressHandlers = new Set<(target: NotificationTarget) => void>();

  function listOtherEntries(id: string): FakeNotification[] {
    return entries.getValue().filter(entry => entry.id !== id);
  }

  return {
    entries,
    pressNotification({ id, target }) {
      entries.setValue(listOtherEntries(id));
      pressHandlers.forEach(handler => handler(target));
    },
    async showNotification(id, content) {
      entries.setValue([...listOtherEntries(id), { ...content, id, triggerAt: null }]);
    },
    async scheduleNotification(id, content, triggerAt) {
      if (triggerAt <= Date.now()) {
        throw new Error(`triggerAt must be in the future, received ${triggerAt}`);
      }
      entries.setValue([...listOtherEntries(id), { ...content, id, triggerAt }]);
    },
    listScheduledIds: async () =>
      entries
        .getValue()
        .filter(({ triggerAt }) => triggerAt !== null)
        .map(({ id }) => id),
    cancelNotification: async id => entries.setValue(listOtherEntries(id)),
    cancelAllNotifications: async () => entries.setValue([]),
    onPress(handler) {
      pressHandlers.add(handler);
      return () => pressHandlers.delete(handler);
    },
  };
}
