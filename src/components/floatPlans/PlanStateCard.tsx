import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { formatZonedDateTime } from '../../../domain/floatPlans/zonedTime';
import { spacing } from '../../theme';
import { AppText, Card, ListRow } from '../common';
import { PLAN_STATUS_STYLES } from './planStatusStyles';

interface PlanStateCardProps {
  plan: FloatPlan;
  guidance: string;
}

/** The header of a draft or a closed plan. */
export function PlanStateCard({ plan, guidance }: PlanStateCardProps): ReactElement {
  const { label, icon, tone } = PLAN_STATUS_STYLES[plan.state];
  const subtitle =
    plan.closedAt === null
      ? `Due ${formatZonedDateTime(plan.expectedReturnAt, plan.timeZone)}`
      : formatZonedDateTime(plan.closedAt, plan.timeZone);
  return (
    <Card style={styles.card}>
      <ListRow icon={icon} tone={tone} title={label} subtitle={subtitle} />
      <AppText variant="detail" color="textSecondary">
        {guidance}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm },
});
