import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { useMarkReturnedOffer } from '../../hooks/useMarkReturnedOffer';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectHasPendingChange,
  selectPendingClosedState,
} from '../../store/slices/floatPlansSlice';
import { extendFloatPlan } from '../../store/thunks/floatPlansThunks';
import { spacing } from '../../theme';
import { Badge, Button, Notice } from '../common';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { PendingChangeNotice } from './PendingChangeNotice';
import { PlanCountdownCard } from './PlanCountdownCard';
import { PENDING_STYLE, PLAN_STATUS_STYLES, type PlanStatusStyle } from './planStatusStyles';

interface OpenPlanControlsProps {
  plan: FloatPlan;
  now: number;
  guidance: string;
}

function getWatchBadge(plan: FloatPlan): Pick<PlanStatusStyle, 'label' | 'tone'> {
  if (plan.state === 'overdue') {
    return PLAN_STATUS_STYLES.overdue;
  }
  return plan.notifyUserIds.length === 0
    ? { label: 'No contacts', tone: 'warning' }
    : { label: 'Watch confirmed', tone: 'success' };
}

/** The owner's countdown, with the two actions that prevent an overdue alert. */
export function OpenPlanControls({ plan, now, guidance }: OpenPlanControlsProps): ReactElement {
  const dispatch = useAppDispatch();
  const offerMarkReturned = useMarkReturnedOffer();
  const hasPendingChange = useAppSelector(state => selectHasPendingChange(state, plan.id));
  const isClosing = useAppSelector(state => selectPendingClosedState(state, plan.id) !== null);
  const { label, tone } = hasPendingChange ? PENDING_STYLE : getWatchBadge(plan);

  return (
    <>
      <PlanCountdownCard
        plan={plan}
        now={now}
        badge={<Badge label={label} tone={tone} />}
        guidance={guidance}
      />
      <View style={styles.buttons}>
        <Button
          label="Mark returned"
          icon="check"
          isDisabled={isClosing}
          onPress={offerMarkReturned}
          style={styles.button}
        />
        <Button
          label="Add 1 hour"
          icon="more-time"
          variant="tonal"
          isDisabled={isClosing}
          onPress={() => dispatch(extendFloatPlan(plan))}
          style={styles.button}
        />
      </View>
      <PendingChangeNotice plan={plan} now={now} />
      <NotificationsOffNotice />
      {plan.notifyUserIds.length === 0 && (
        <Notice
          icon="person-off"
          title="Nobody is watching."
          message="Your last contact is no longer in your crew. Edit the plan to add one, or share it."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons stack when large text does not fit side by side.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
