import { orderBy, partition } from 'es-toolkit';

import { isClosed, isOpen, type FloatPlan } from './floatPlan';
import { needsContactAction, sortByUrgency } from './status';

interface PlanSection {
  title: string;
  data: FloatPlan[];
}

/** Returns the non-empty sections of the plan list, most urgent first. */
export function groupPlans(
  ownPlans: FloatPlan[],
  watchedPlans: FloatPlan[],
  now: number,
): PlanSection[] {
  const [urgentPlans, otherWatchedPlans] = partition(
    sortByUrgency(watchedPlans.filter(isOpen), now),
    plan => needsContactAction(plan, now),
  );
  const closedPlans = [...ownPlans, ...watchedPlans].filter(isClosed);
  return [
    { title: 'Needs you now', data: urgentPlans },
    { title: 'Your plan', data: ownPlans.filter(isOpen) },
    { title: 'You’re watching', data: otherWatchedPlans },
    { title: 'Drafts', data: ownPlans.filter(({ state }) => state === 'draft') },
    { title: 'Past plans', data: orderBy(closedPlans, ['updatedAt'], ['desc']) },
  ].filter(({ data }) => data.length > 0);
}
