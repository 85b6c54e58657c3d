import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  HAZARD_TITLES,
  hazardTypeSchema,
  type HazardForm,
} from '../../../domain/alerts/hazardReport';
import { spacing } from '../../theme';
import { AppText, type IconName } from '../common';
import { HazardTypeOption } from './HazardTypeOption';

const HAZARD_ICONS: Record<HazardForm['type'], IconName> = {
  debris: 'scatter-plot',
  obstruction: 'dangerous',
  shoaling: 'water',
  aid: 'flag',
  fishingGear: 'phishing',
  boatAdrift: 'sailing',
  wildlife: 'pets',
  other: 'warning',
};

interface HazardTypeFieldProps {
  control: Control<HazardForm>;
}

export function HazardTypeField({ control }: HazardTypeFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'type' });
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textSecondary">
        What did you see?
      </AppText>
      <View role="radiogroup" aria-label="Hazard type" style={styles.options}>
        {hazardTypeSchema.options.map(type => (
          <HazardTypeOption
            key={type}
            icon={HAZARD_ICONS[type]}
            label={HAZARD_TITLES[type]}
            isSelected={type === field.value}
            onPress={() => field.onChange(type)}
          />
        ))}
      </View>
      {fieldState.error && (
        <AppText aria-live="polite" variant="detail" color="onDangerContainer">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
});
