import { difference, intersection } from 'es-toolkit';

import type { PushPayload, PushRequest } from '../push/push';
import { isClosed, isOpen, type FloatPlan } from './floatPlan';
import { getDueNotice, getOverdueAt, getWarningAt, REMINDER_INTERVAL_MS } from './schedule';
import { formatRoute } from './summary';
import { CLOSED_PLAN_ACCESS_MS } from './transitions';
import { formatZonedDateTime, formatZonedTime } from './zonedTime';

export const PLAN_EVENT_PREFIX = 'floatPlan-';

type MessageContent = Pick<PushPayload, 'channel' | 'title' | 'body' | 'expiresAt'>;

export function createEventId(plan: FloatPlan, eventName: string): string {
  return `${PLAN_EVENT_PREFIX}${plan.id}-${plan.updatedAt}-${eventName}`;
}

function createPayload(plan: FloatPlan, eventId: string, content: MessageContent): PushPayload {
  return {
    ...content,
    eventId,
    target: { type: 'floatPlan', id: plan.id },
    subjectUserId: plan.userId,
  };
}

function formatReturnTime(plan: FloatPlan): string {
  return formatZonedDateTime(plan.expectedReturnAt, plan.timeZone);
}

export function createWarningPayload(plan: FloatPlan): PushPayload {
  const returnTime = formatZonedTime(plan.expectedReturnAt, plan.timeZone, getWarningAt(plan));
  const overdueTime = formatZonedTime(getOverdueAt(plan), plan.timeZone, getWarningAt(plan));
  return createPayload(plan, createEventId(plan, 'warning'), {
    channel: 'alerts',
    title: `You’re due back at ${returnTime}`,
    body: `Mark your float plan returned or add time. We alert your contacts at ${overdueTime}.`,
    expiresAt: getOverdueAt(plan),
  });
}

/** Returns the warning to the owner of an open `plan` that has no contact left. */
export function listNoContactsPushes(plan: FloatPlan, now: number): PushRequest[] {
  if (!isOpen(plan) || plan.notifyUserIds.length > 0) {
    return [];
  }
  const payload = createPayload(plan, createEventId(plan, 'noContacts'), {
    channel: 'alerts',
    title: 'Nobody is watching your float plan',
    body: 'Its last contact is no longer in your crew. Add a contact or share the plan.',
    expiresAt: Math.max(getOverdueAt(plan), now + REMINDER_INTERVAL_MS),
  });
  return [{ userIds: [plan.userId], payload }];
}

/** Returns the warning, overdue alert or reminder that is due at `now` and has not been sent. */
export function listDuePushes(plan: FloatPlan, now: number): PushRequest[] {
  const notice = isOpen(plan) ? getDueNotice(plan, now) : null;
  if (notice === null) {
    return [];
  }
  const { type, dueAt } = notice;
  if (type === 'warning') {
    return [{ userIds: [plan.userId], payload: createWarningPayload(plan) }];
  }
  const expiresAt = dueAt + REMINDER_INTERVAL_MS;
  const contactPayload = createPayload(plan, createEventId(plan, `overdue-${dueAt}`), {
    channel: 'alerts',
    title: `${plan.displayName} is ${type === 'reminder' ? 'still overdue' : 'overdue'}`,
    body: `Due back at ${formatReturnTime(plan)}. Open the float plan to see what to do.`,
    expiresAt,
  });
  const ownerPayload = createPayload(plan, createEventId(plan, `ownerOverdue-${dueAt}`), {
    channel: 'alerts',
    title: 'Your float plan is overdue',
    body: 'If you’re OK, mark it returned or add time, so that nobody starts a search.',
    expiresAt,
  });
  return [
    { userIds: plan.watcherIds, payload: contactPayload },
    { userIds: [plan.userId], payload: ownerPayload },
  ];
}

function createAddedPayload(plan: FloatPlan): PushPayload {
  const isOverdue = plan.state === 'overdue';
  return createPayload(plan, createEventId(plan, 'added'), {
    channel: isOverdue ? 'alerts' : 'updates',
    title: `${plan.displayName} added you to ${isOverdue ? 'an overdue' : 'a'} float plan`,
    body: `${formatRoute(plan)}. Due back at ${formatReturnTime(plan)}.`,
    expiresAt: Math.max(getOverdueAt(plan), plan.updatedAt + REMINDER_INTERVAL_MS),
  });
}

function createRemovedPayload(plan: FloatPlan): PushPayload {
  return createPayload(plan, createEventId(plan, 'removed'), {
    channel: 'updates',
    title: `${plan.displayName} took you off a float plan`,
    body: 'You won’t get any more alerts about it.',
    expiresAt: plan.updatedAt + CLOSED_PLAN_ACCESS_MS,
  });
}

function createClosedPayload(plan: FloatPlan): PushPayload {
  return createPayload(plan, createEventId(plan, plan.state), {
    // The end of an overdue alert is as urgent as the alert.
    channel: plan.updatedAt >= getOverdueAt(plan) ? 'alerts' : 'updates',
    title:
      plan.state === 'returned'
        ? `All clear: ${plan.displayName} is back`
        : `${plan.displayName} canceled a float plan`,
    body: `${formatRoute(plan)}. You no longer need to keep watch.`,
    expiresAt: plan.updatedAt + CLOSED_PLAN_ACCESS_MS,
  });
}

function createRescheduledPayload(previousPlan: FloatPlan, plan: FloatPlan): PushPayload {
  return createPayload(plan, createEventId(plan, 'rescheduled'), {
    channel: previousPlan.state === 'overdue' ? 'alerts' : 'updates',
    title: `${plan.displayName} has a new return time`,
    body: `Now due back at ${formatReturnTime(plan)}.`,
    expiresAt: getOverdueAt(plan),
  });
}

/** Returns the pushes that tell contacts about an edit, activation, extension or closing. */
export function listChangePushes(previousPlan: FloatPlan, plan: FloatPlan): PushRequest[] {
  if (isClosed(plan)) {
    return [{ userIds: plan.watcherIds, payload: createClosedPayload(plan) }];
  }
  const requests = [
    {
      userIds: difference(plan.watcherIds, previousPlan.watcherIds),
      payload: createAddedPayload(plan),
    },
    {
      userIds: difference(previousPlan.watcherIds, plan.watcherIds),
      payload: createRemovedPayload(plan),
    },
  ];
  const isRescheduled = plan.expectedReturnAt !== previousPlan.expectedReturnAt;
  if (isRescheduled && plan.updatedAt < getOverdueAt(plan)) {
    requests.push({
      userIds: intersection(plan.watcherIds, previousPlan.watcherIds),
      payload: createRescheduledPayload(previousPlan, plan),
    });
  }
  return requests;
}
