import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Measurement } from '../../../domain/format/measurements';
import type { TextVariant } from '../../theme';
import { AppText } from '../common';

interface MeasurementTextProps extends Measurement {
  variant: TextVariant;
}

/** A bold figure followed by its smaller unit. */
export function MeasurementText({ value, unit, variant }: MeasurementTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant={variant} isBold>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">{` ${unit}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
});
