import type { ReactElement } from 'react';

import { isOpen, type FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { getPlanStatus, needsContactAction } from '../../../domain/floatPlans/status';
import { formatContactGuidance } from '../../../domain/floatPlans/statusText';
import { getFirstName } from '../../../domain/format/text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectArePlansSynced } from '../../store/slices/floatPlansSlice';
import { shareFloatPlan } from '../../store/thunks/floatPlansThunks';
import { Badge, IconButton, Notice, Screen } from '../common';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { OverdueSteps } from './OverdueSteps';
import { PlanAboardSection } from './PlanAboardSection';
import { PlanCountdownCard } from './PlanCountdownCard';
import { PlanRouteSection } from './PlanRouteSection';
import { PlanStateCard } from './PlanStateCard';
import { PLAN_STATUS_STYLES } from './planStatusStyles';
import { SkipperPositionCard } from './SkipperPositionCard';
import { usePlanClock } from './usePlanClock';

interface WatchedPlanViewProps {
  plan: FloatPlan;
}

/** A plan as its contact sees it. */
export function WatchedPlanView({ plan }: WatchedPlanViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const now = usePlanClock();
  const isSynced = useAppSelector(selectArePlansSynced);
  const guidance = formatContactGuidance(plan, now);
  const { label, tone } = PLAN_STATUS_STYLES[getPlanStatus(plan, now)];

  return (
    <Screen
      title={`${getFirstName(plan.displayName)}’s float plan`}
      actions={
        <IconButton icon="ios-share" label="Share" onPress={() => dispatch(shareFloatPlan(plan))} />
      }
    >
      {isOpen(plan) ? (
        <>
          <PlanCountdownCard
            plan={plan}
            now={now}
            badge={<Badge label={label} tone={tone} />}
            guidance={guidance}
          />
          {!isSynced && (
            <Notice
              icon="cloud-off"
              title="Saved copy."
              message="The plan may have changed since this phone last had a signal."
            />
          )}
          <SkipperPositionCard skipperId={plan.userId} />
          {needsContactAction(plan, now) && <OverdueSteps plan={plan} />}
          <NotificationsOffNotice />
        </>
      ) : (
        <PlanStateCard plan={plan} guidance={guidance} />
      )}
      <PlanRouteSection plan={plan} now={now} />
      <PlanAboardSection plan={plan} />
    </Screen>
  );
}
