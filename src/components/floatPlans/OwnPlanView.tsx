import type { ReactElement } from 'react';

import { isClosed, isOpen, type FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { formatOwnerGuidance } from '../../../domain/floatPlans/statusText';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveMembers } from '../../store/slices/crewSlice';
import { selectHasPendingChange } from '../../store/slices/floatPlansSlice';
import { shareFloatPlan } from '../../store/thunks/floatPlansThunks';
import { Button, IconButton, Screen } from '../common';
import { ActivateDraftButton } from './ActivateDraftButton';
import { CancelPlanButton } from './CancelPlanButton';
import { DeletePlanButton } from './DeletePlanButton';
import { OpenPlanControls } from './OpenPlanControls';
import { PlanAboardSection } from './PlanAboardSection';
import { PlanContactsSection } from './PlanContactsSection';
import { PlanRouteSection } from './PlanRouteSection';
import { PlanStateCard } from './PlanStateCard';
import { useOpenPlanEditor } from './useOpenPlanEditor';
import { usePlanClock } from './usePlanClock';

interface OwnPlanViewProps {
  plan: FloatPlan;
}

export function OwnPlanView({ plan }: OwnPlanViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const openPlanEditor = useOpenPlanEditor();
  const now = usePlanClock();
  const guidance = formatOwnerGuidance(plan, useAppSelector(selectActiveMembers), now);
  // A queued change could arrive after an edit and override it.
  const hasPendingChange = useAppSelector(state => selectHasPendingChange(state, plan.id));
  const canEdit = !isClosed(plan) && !hasPendingChange;

  return (
    <Screen
      title="Float plan"
      actions={
        <>
          <IconButton
            icon="ios-share"
            label="Share"
            onPress={() => dispatch(shareFloatPlan(plan))}
          />
          {canEdit && (
            <IconButton icon="edit" label="Edit" onPress={() => openPlanEditor(plan.id)} />
          )}
        </>
      }
    >
      {isOpen(plan) ? (
        <OpenPlanControls plan={plan} now={now} guidance={guidance} />
      ) : (
        <PlanStateCard plan={plan} guidance={guidance} />
      )}
      {plan.state === 'draft' && <ActivateDraftButton plan={plan} />}
      {isClosed(plan) && (
        <Button label="Use this plan again" icon="replay" onPress={() => openPlanEditor(plan.id)} />
      )}
      <PlanRouteSection plan={plan} now={now} />
      <PlanContactsSection plan={plan} />
      <PlanAboardSection plan={plan} />
      {isOpen(plan) ? <CancelPlanButton planId={plan.id} /> : <DeletePlanButton planId={plan.id} />}
    </Screen>
  );
}
