import type { ReactElement } from 'react';

import { PlanListItem } from './PlanListItem';
import { usePlanClock } from './usePlanClock';
import { usePlansNeedingAction } from './usePlansNeedingAction';

/** The Alerts tab's cards for the boaters that the user must check on. */
export function OverduePlanCards(): ReactElement[] {
  const now = usePlanClock();
  return usePlansNeedingAction(now).map(plan => (
    <PlanListItem key={plan.id} plan={plan} now={now} />
  ));
}
