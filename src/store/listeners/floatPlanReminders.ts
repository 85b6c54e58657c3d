import { createSelector } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import {
  confirmFloatPlanReceiptEndpoint,
  type ReturnTimeInput,
} from '../../../domain/floatPlans/endpoints';
import { isAwaitingReceipt } from '../../../domain/floatPlans/floatPlan';
import { listLocalReminders, type LocalReminder } from '../../../domain/floatPlans/localReminders';
import { PLAN_EVENT_PREFIX } from '../../../domain/floatPlans/messages';
import type { NotificationsService } from '../../services/notifications';
import { logWarning } from '../../utils/log';
import type { Unsubscribe } from '../../utils/subscription';
import type { RootState } from '../rootReducer';
import { enqueueCommand } from '../slices/commandsSlice';
import { selectPermissions } from '../slices/deviceSlice';
import { selectOpenPlans } from '../slices/floatPlansSlice';
import type { ListenerContext } from './context';
import { observeState } from './observeState';

interface ReminderSchedule {
  reminders: LocalReminder[];
  /** Sent once `reminders` are scheduled. A phone that cannot show notifications sends none. */
  receipts: ReturnTimeInput[];
  canNotify: boolean;
}

function createScheduleSelector(userId: string): (state: RootState) => ReminderSchedule {
  return createSelector(selectOpenPlans, selectPermissions, (plans, permissions) => ({
    reminders: plans.flatMap(plan => listLocalReminders(plan, userId)),
    receipts: plans
      .filter(plan => isAwaitingReceipt(plan, userId))
      .map(({ id, expectedReturnAt }) => ({ planId: id, expectedReturnAt })),
    canNotify: permissions.notifications === 'granted',
  }));
}

async function cancelObsoleteReminders(
  notifications: NotificationsService,
  reminders: LocalReminder[],
): Promise<void> {
  const obsoleteIds = (await notifications.listScheduledIds()).filter(
    id => id.startsWith(PLAN_EVENT_PREFIX) && !reminders.some(reminder => reminder.id === id),
  );
  await Promise.all(obsoleteIds.map(id => notifications.cancelNotification(id)));
}

async function scheduleFutureReminders(
  notifications: NotificationsService,
  reminders: LocalReminder[],
): Promise<void> {
  await Promise.all(
    reminders
      .filter(({ triggerAt }) => triggerAt > Date.now())
      .map(({ id, content, triggerAt }) =>
        notifications.scheduleNotification(id, content, triggerAt),
      ),
  );
}

/**
 * Keeps the phone's scheduled notifications equal to the reminders of its open plans. A pending
 * change does not move them, because contacts are alerted by the time that the server has.
 */
export function startFloatPlanReminders({
  store,
  services: { notifications },
  userId,
}: ListenerContext): Unsubscribe {
  let previousUpdate = Promise.resolve();

  async function applySchedule(
    { reminders, receipts, canNotify }: ReminderSchedule,
    signal: AbortSignal,
  ): Promise<void> {
    await cancelObsoleteReminders(notifications, reminders);
    if (signal.aborted || !canNotify) {
      return;
    }
    await scheduleFutureReminders(notifications, reminders);
    if (signal.aborted) {
      return;
    }
    for (const receipt of receipts) {
      store.dispatch(
        enqueueCommand(confirmFloatPlanReceiptEndpoint, receipt, {
          key: receipt.planId,
          refusalMessage: 'The skipper can’t see that you have the float plan.',
        }),
      );
    }
  }

  return observeState(
    store,
    createScheduleSelector(userId),
    schedule => {
      // Updates run in order. A newer schedule, or sign-out, aborts the one before it.
      const controller = new AbortController();
      previousUpdate = previousUpdate
        .then(() => applySchedule(schedule, controller.signal))
        .catch(error => logWarning('Failed to schedule float plan reminders', error));
      return () => controller.abort();
    },
    isEqual,
  );
}
