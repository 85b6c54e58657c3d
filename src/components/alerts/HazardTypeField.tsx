import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import {
  HAZARD_TITLES,
  hazardTypeSchema,
  type HazardForm,
} from '../../../domain/alerts/hazardReport';
import { AppText, ChipGroup } from '../common';

const OPTIONS = hazardTypeSchema.options.map(value => ({ value, label: HAZARD_TITLES[value] }));

interface HazardTypeFieldProps {
  control: Control<HazardForm>;
}

export function HazardTypeField({ control }: HazardTypeFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'type' });
  return (
    <View>
      <AppText variant="label" color="textSecondary">
        What did you see?
      </AppText>
      <ChipGroup
        label="Hazard type"
        options={OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      {fieldState.error && (
        <AppText aria-live="polite" variant="detail" color="onDangerContainer">
          {fieldState.error.message}
        </AppText>
      )}
    </View>
  );
}
