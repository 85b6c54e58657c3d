import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDeparture, getDestination, type FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { needsContactAction } from '../../../domain/floatPlans/status';
import { formatPointCoordinates } from '../../../domain/floatPlans/summary';
import { spacing } from '../../theme';
import { Card, ListRow, SectionLabel } from '../common';
import { LastPositionRow } from './LastPositionRow';
import { PlanRouteMap } from './PlanRouteMap';
import { ROUTE_FIELDS } from './routeFields';

interface PlanRouteSectionProps {
  plan: FloatPlan;
  now: number;
}

export function PlanRouteSection({ plan, now }: PlanRouteSectionProps): ReactElement {
  const isOverdue = plan.state === 'overdue';
  const showsCoordinates = needsContactAction(plan, now);
  const rows = [
    { ...ROUTE_FIELDS.departure, point: getDeparture(plan) },
    { ...ROUTE_FIELDS.destination, point: getDestination(plan) },
  ];
  return (
    <>
      <SectionLabel>{isOverdue ? 'Last position and route' : 'Route'}</SectionLabel>
      <Card style={styles.card}>
        <PlanRouteMap plan={plan} />
        <View style={styles.rows}>
          {isOverdue && <LastPositionRow plan={plan} now={now} />}
          {rows.map(({ label, icon, tone, point }) => (
            <ListRow
              key={label}
              icon={icon}
              tone={tone}
              title={point.name}
              subtitle={compact([label, showsCoordinates && formatPointCoordinates(point)]).join(
                '\n',
              )}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
