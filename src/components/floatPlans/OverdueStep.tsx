import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText } from '../common';

interface OverdueStepProps {
  stepNumber: number;
  title: string;
  children: ReactNode;
}

export function OverdueStep({ stepNumber, title, children }: OverdueStepProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.step}>
      <View style={[styles.number, { backgroundColor: colors.textPrimary }]}>
        <AppText variant="label" color="surface" isBold allowFontScaling={false}>
          {stepNumber}
        </AppText>
      </View>
      <View style={styles.content}>
        <AppText role="heading" variant="subheading" isBold>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  content: { flex: 1 },
});
