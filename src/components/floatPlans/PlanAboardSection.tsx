import { compact, upperFirst } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { formatBoatDescription } from '../../../domain/floatPlans/summary';
import { formatCount } from '../../../domain/format/text';
import { spacing } from '../../theme';
import { BoatPhoto, BottomSheet, Card, ListRow, SectionLabel } from '../common';
import { PassengerCallList } from './PassengerCallList';

interface PlanAboardSectionProps {
  plan: FloatPlan;
}

export function PlanAboardSection({ plan }: PlanAboardSectionProps): ReactElement {
  const [isPassengerSheetOpen, setIsPassengerSheetOpen] = useState(false);
  const boatLines = compact([
    upperFirst(formatBoatDescription(plan)),
    plan.boatRegistration && `Registration ${plan.boatRegistration}`,
  ]);
  return (
    <>
      <SectionLabel>Aboard</SectionLabel>
      <Card isList style={styles.card}>
        <BoatPhoto url={plan.boatPhotoUrl} boatName={plan.boatName} style={styles.photo} />
        <ListRow
          icon="sailing"
          title={plan.boatName ?? 'Boat'}
          subtitle={boatLines.join('\n') || 'No description'}
        />
        <ListRow
          icon="person"
          title={plan.displayName}
          subtitle={compact(['Skipper', plan.skipperPhone]).join(' · ')}
        />
        {plan.passengers.length > 0 && (
          <ListRow
            icon="group"
            title={formatCount(plan.passengers.length, 'passenger')}
            subtitle={plan.passengers.map(({ name }) => name).join(', ')}
            onPress={() => setIsPassengerSheetOpen(true)}
          />
        )}
        {plan.notes !== null && <ListRow icon="notes" title="Notes" subtitle={plan.notes} />}
      </Card>
      {isPassengerSheetOpen && (
        <BottomSheet title="Passengers" onClose={() => setIsPassengerSheetOpen(false)}>
          <PassengerCallList passengers={plan.passengers} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  photo: { marginVertical: spacing.sm },
});
