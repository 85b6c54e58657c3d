import type { CrewMember } from '../crew/crew';
import { formatList, getFirstName } from '../format/text';
import { formatDuration } from '../format/time';
import { MINUTE_MS } from '../time';
import type { FloatPlanDetails } from './details';
import { isOpen, type FloatPlan } from './floatPlan';
import { getOverdueAt } from './schedule';
import { getPlanStatus } from './status';
import { formatZonedTime } from './zonedTime';

/** Returns the time until, or since, the return time, as at least one minute. */
function formatTimeFromReturn(plan: FloatPlan, now: number): string {
  return formatDuration(Math.max(Math.abs(plan.expectedReturnAt - now), MINUTE_MS));
}

/** Says "late" only when the server has marked the plan overdue. */
export function formatCountdown(plan: FloatPlan, now: number): string {
  const duration = formatTimeFromReturn(plan, now);
  if (plan.state === 'overdue') {
    return now < plan.expectedReturnAt ? 'Overdue' : `${duration} late`;
  }
  return now < plan.expectedReturnAt ? duration : `${duration} ago`;
}

/** Returns the state of an open plan in a few words, for its owner. */
export function formatOwnerHeadline(plan: FloatPlan, now: number): string {
  if (plan.state === 'overdue') {
    return 'You’re overdue';
  }
  const duration = formatTimeFromReturn(plan, now);
  return now < plan.expectedReturnAt ? `Due back in ${duration}` : `You’re ${duration} late`;
}

/** Returns the state of an open plan in a few words, for a contact. */
export function formatContactHeadline(plan: FloatPlan, now: number): string {
  const name = getFirstName(plan.displayName);
  switch (getPlanStatus(plan, now)) {
    case 'overdue':
      return `${name} is overdue`;
    case 'unconfirmed':
      return `Check on ${name}`;
    case 'late':
      return `${name} was due ${formatTimeFromReturn(plan, now)} ago`;
    default:
      return `${name} is due in ${formatTimeFromReturn(plan, now)}`;
  }
}

/** Example: `If you’re not back by 5:45 PM PDT, we alert Dana and Maya.` */
export function formatWatchTerms(
  details: FloatPlanDetails,
  members: CrewMember[],
  now: number,
): string {
  const overdueTime = formatZonedTime(getOverdueAt(details), details.timeZone, now);
  const names = members
    .filter(({ userId }) => details.notifyUserIds.includes(userId))
    .map(({ displayName }) => getFirstName(displayName));
  return `If you’re not back by ${overdueTime}, we alert ${formatList(names) || 'your contacts'}.`;
}

/** Returns what happens next with `plan`, for its owner. */
export function formatOwnerGuidance(plan: FloatPlan, members: CrewMember[], now: number): string {
  if (isOpen(plan) && plan.notifyUserIds.length === 0) {
    return 'This plan has no contacts, so we can’t alert anyone.';
  }
  switch (getPlanStatus(plan, now)) {
    case 'draft':
      return 'Nobody is watching yet. Activate this plan before you leave.';
    case 'returned':
    case 'cancelled':
      return 'The watch has ended.';
    case 'overdue':
      return 'We alert your contacts every hour until you mark this returned or add time.';
    case 'unconfirmed':
      return 'Your contacts may already be alerted. Mark this returned or add time.';
    default:
      return formatWatchTerms(plan, members, now);
  }
}

/** Returns what happens next with `plan`, for a contact. */
export function formatContactGuidance(plan: FloatPlan, now: number): string {
  const name = getFirstName(plan.displayName);
  switch (getPlanStatus(plan, now)) {
    case 'returned':
      return `${name} marked this plan returned. You no longer need to keep watch.`;
    case 'cancelled':
      return `${name} canceled this plan. You no longer need to keep watch.`;
    case 'overdue':
      return `${name} has not marked this plan returned. Start with the steps below.`;
    case 'unconfirmed':
      return `This phone hasn’t heard whether ${name} is back. Start with the steps below.`;
    default:
      return `If ${name} isn’t back by ${formatZonedTime(getOverdueAt(plan), plan.timeZone, now)}, we alert you and show you what to do.`;
  }
}
