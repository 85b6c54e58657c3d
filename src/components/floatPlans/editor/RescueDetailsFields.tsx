import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { AppText, Card, FormField } from '../../common';
import type { PlanFormControl } from './planFormControl';

const BOAT_FIELDS = [
  { name: 'boatType', label: 'Boat type', placeholder: 'e.g. sailboat' },
  { name: 'boatLengthFt', label: 'Length (ft)', inputMode: 'decimal' },
  { name: 'boatColor', label: 'Color', placeholder: 'e.g. white hull' },
  {
    name: 'boatRegistration',
    label: 'Registration',
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
] as const;

interface RescueDetailsFieldsProps {
  control: PlanFormControl;
}

export function RescueDetailsFields({ control }: RescueDetailsFieldsProps): ReactElement {
  return (
    <Card>
      <AppText variant="detail" color="textSecondary">
        Rescuers ask for these first. We remember them for your next plan.
      </AppText>
      <View style={styles.grid}>
        {BOAT_FIELDS.map(fieldProps => (
          <View key={fieldProps.name} style={styles.cell}>
            <FormField control={control} autoCapitalize="none" autoComplete="off" {...fieldProps} />
          </View>
        ))}
      </View>
      <FormField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Stops, safety gear, radio, where your car is parked"
        multiline
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { width: '45%', flexGrow: 1 },
});
