import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEPTH_BANDS_FT } from '../../../domain/charts/chartFeatures';
import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';
import { AppText } from '../common';

/** The deeper bands differ too little to tell apart in a key. */
const SHOWN_BANDS_FT = DEPTH_BANDS_FT.filter(depthFt => depthFt <= 60);

interface DepthScaleProps {
  dryingColor: string;
  bandColors: string[];
}

export function DepthScale({ dryingColor, bandColors }: DepthScaleProps): ReactElement {
  const { colors } = useTheme();
  const steps = [
    { label: 'Dries', color: dryingColor },
    ...SHOWN_BANDS_FT.map((depthFt, index) => ({ label: `${depthFt}+`, color: bandColors[index] })),
  ];
  return (
    <View style={styles.scale}>
      <View style={[styles.ramp, { borderColor: colors.outlineStrong }]}>
        {steps.map(({ label, color }) => (
          <View key={label} style={[styles.step, { backgroundColor: color }]} />
        ))}
      </View>
      <View style={styles.labels}>
        {steps.map(({ label }) => (
          <AppText key={label} variant="caption" isCentered style={styles.step}>
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.xs },
  ramp: { flexDirection: 'row', height: 32, borderWidth: 1, borderRadius: 8, overflow: 'hidden' },
  labels: { flexDirection: 'row' },
  step: { flex: 1 },
});
