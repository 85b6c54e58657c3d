import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { calculateProgress } from '../../../domain/floatPlans/status';
import { formatCountdown } from '../../../domain/floatPlans/statusText';
import { formatZonedTime } from '../../../domain/floatPlans/zonedTime';
import { LIGHT_THEME, ThemeContext, useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText, Card } from '../common';

interface PlanCountdownCardProps {
  plan: FloatPlan;
  now: number;
  badge: ReactNode;
  guidance: string;
}

/** The header of an open plan: the time left, or how late its owner is. */
export function PlanCountdownCard({
  plan,
  now,
  badge,
  guidance,
}: PlanCountdownCardProps): ReactElement {
  const { colors } = useTheme();
  const isOverdue = plan.state === 'overdue';
  const hasTimeLeft = !isOverdue && now < plan.expectedReturnAt;
  const secondaryColor = isOverdue ? 'onDanger' : 'onBrandSecondary';
  return (
    <Card style={[styles.card, { backgroundColor: isOverdue ? colors.danger : colors.brand }]}>
      <View style={styles.header}>
        <AppText variant="detail" color={secondaryColor} style={styles.returnTime}>
          {`Due back at ${formatZonedTime(plan.expectedReturnAt, plan.timeZone, now)}`}
        </AppText>
        {/* The card has the same fill in both themes, and a dark badge would merge with it. */}
        <ThemeContext value={LIGHT_THEME}>{badge}</ThemeContext>
      </View>
      <AppText
        variant="display"
        color="onBrand"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.countdown}
      >
        {formatCountdown(plan, now)}
      </AppText>
      {hasTimeLeft && (
        <View style={styles.track}>
          <View style={[styles.remaining, { backgroundColor: colors.onBrand }]} />
          <View
            style={{
              flexGrow: calculateProgress(plan, now),
              backgroundColor: colors.onBrandSecondary,
            }}
          />
        </View>
      )}
      <AppText variant="detail" color={secondaryColor}>
        {guidance}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  returnTime: { flexShrink: 1 },
  countdown: { fontSize: 38, lineHeight: 46 },
  track: {
    flexDirection: 'row',
    height: 6,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  remaining: { position: 'absolute', inset: 0, opacity: 0.22 },
});
