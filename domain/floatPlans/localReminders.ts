import { range } from 'es-toolkit';

import type { NotificationContent } from '../push/push';
import { isOpen, type FloatPlan } from './floatPlan';
import { createEventId, createWarningPayload } from './messages';
import { getOverdueAt, getWarningAt, REMINDER_INTERVAL_MS } from './schedule';
import { formatZonedTime } from './zonedTime';

/** iOS keeps only 64 scheduled notifications for an app. */
const CONTACT_REMINDER_COUNT = 3;

/** A notification that the phone shows by itself, with no signal and with the app closed. */
export interface LocalReminder {
  id: string;
  content: NotificationContent;
  triggerAt: number;
}

function createReminder(
  plan: FloatPlan,
  eventName: string,
  triggerAt: number,
  { title, body }: Pick<NotificationContent, 'title' | 'body'>,
): LocalReminder {
  return {
    id: createEventId(plan, eventName),
    content: { channel: 'alerts', title, body, target: { type: 'floatPlan', id: plan.id } },
    triggerAt,
  };
}

function listOwnerReminders(plan: FloatPlan): LocalReminder[] {
  const warning = createWarningPayload(plan);
  return [
    // It has the id of the server's warning, which therefore replaces it.
    createReminder(plan, 'warning', getWarningAt(plan), warning),
    createReminder(plan, 'due', plan.expectedReturnAt, {
      title: 'Are you back?',
      body: warning.body,
    }),
  ];
}

/** A closed app cannot know whether the owner has returned, so the text never says "overdue". */
function listContactReminders(plan: FloatPlan): LocalReminder[] {
  return range(CONTACT_REMINDER_COUNT).map(index => {
    const triggerAt = getOverdueAt(plan) + index * REMINDER_INTERVAL_MS;
    const returnTime = formatZonedTime(plan.expectedReturnAt, plan.timeZone, triggerAt);
    return createReminder(plan, `check-${index}`, triggerAt, {
      title: `Check on ${plan.displayName}`,
      body: `The plan was to be back by ${returnTime}. Open Sternlight for the latest.`,
    });
  });
}

/** Returns the reminders for the phone of `userId`, including those whose time has passed. */
export function listLocalReminders(plan: FloatPlan, userId: string): LocalReminder[] {
  if (!isOpen(plan)) {
    return [];
  }
  return plan.userId === userId ? listOwnerReminders(plan) : listContactReminders(plan);
}
