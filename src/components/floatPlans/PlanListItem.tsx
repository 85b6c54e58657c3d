import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isClosed, type FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { getPlanStatus } from '../../../domain/floatPlans/status';
import { formatRoute } from '../../../domain/floatPlans/summary';
import { formatZonedDate, formatZonedTime } from '../../../domain/floatPlans/zonedTime';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../store/hooks';
import { selectHasPendingChange } from '../../store/slices/floatPlansSlice';
import { selectUserId } from '../../store/slices/sessionSlice';
import { spacing } from '../../theme';
import { AppText, Avatar, Badge, Card, Divider, ListRow, Touchable } from '../common';
import { PENDING_STYLE, PLAN_STATUS_STYLES } from './planStatusStyles';

interface PlanListItemProps {
  plan: FloatPlan;
  now: number;
}

export function PlanListItem({ plan, now }: PlanListItemProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isOwnPlan = useAppSelector(selectUserId) === plan.userId;
  const hasPendingChange = useAppSelector(state => selectHasPendingChange(state, plan.id));
  const { label, icon, tone } = hasPendingChange
    ? PENDING_STYLE
    : PLAN_STATUS_STYLES[getPlanStatus(plan, now)];
  const time = isClosed(plan)
    ? formatZonedDate(plan.closedAt ?? plan.expectedReturnAt, plan.timeZone)
    : `Due ${formatZonedTime(plan.expectedReturnAt, plan.timeZone, now)}`;

  return (
    <Touchable onPress={() => navigation.navigate('FloatPlanDetail', { planId: plan.id })}>
      <Card
        isList
        style={plan.state === 'overdue' && [styles.overdueCard, { borderLeftColor: colors.danger }]}
      >
        {isOwnPlan ? (
          <ListRow
            icon={icon}
            tone={tone}
            title={plan.destLabel}
            subtitle={`From ${plan.departLabel}`}
          />
        ) : (
          <ListRow
            leading={<Avatar userId={plan.userId} displayName={plan.displayName} size={40} />}
            title={plan.displayName}
            subtitle={formatRoute(plan)}
          />
        )}
        <Divider />
        <View style={styles.footer}>
          <AppText variant="detail" color="textSecondary" style={styles.time}>
            {time}
          </AppText>
          <Badge label={label} tone={tone} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overdueCard: { borderLeftWidth: 4, paddingLeft: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  time: { flex: 1 },
});
