import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, shadows, sizes, spacing } from '../../theme';
import { AppText, Icon, Touchable } from '../common';

interface SosChipProps {
  label: string;
  detail: string | null;
  onPress: () => void;
}

export function SosChip({ label, detail, onPress }: SosChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable onPress={() => onPress()} style={[styles.chip, { backgroundColor: colors.danger }]}>
      <Icon name="sos" color="onDanger" />
      <AppText variant="label" color="onDanger" isBold numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label" color="onDanger">
        {detail}
      </AppText>
      <Icon name="chevron-right" size={20} color="onDanger" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    ...shadows.floating,
  },
  label: { flex: 1 },
});
