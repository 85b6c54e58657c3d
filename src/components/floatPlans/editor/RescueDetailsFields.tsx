import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { AppText, Card, FormField } from '../../common';
import type { PlanFormControl } from './planFormControl';

interface RescueDetailsFieldsProps {
  control: PlanFormControl;
}

export function RescueDetailsFields({ control }: RescueDetailsFieldsProps): ReactElement {
  return (
    <Card>
      <AppText variant="detail" color="textSecondary">
        Rescuers ask for these first. We remember them for your next plan.
      </AppText>
      <FormField
        control={control}
        name="skipperPhone"
        label="Your phone"
        inputMode="tel"
        autoComplete="tel"
      />
      <View style={styles.row}>
        <View style={styles.cell}>
          <FormField
            control={control}
            name="boatType"
            label="Boat type"
            placeholder="e.g. sailboat"
            autoCapitalize="none"
            autoComplete="off"
          />
        </View>
        <View style={styles.cell}>
          <FormField
            control={control}
            name="boatLengthFt"
            label="Length (ft)"
            inputMode="decimal"
            autoComplete="off"
          />
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.cell}>
          <FormField
            control={control}
            name="boatColor"
            label="Color"
            placeholder="e.g. white hull"
            autoCapitalize="none"
            autoComplete="off"
          />
        </View>
        <View style={styles.cell}>
          <FormField
            control={control}
            name="boatRegistration"
            label="Registration"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        </View>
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
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
