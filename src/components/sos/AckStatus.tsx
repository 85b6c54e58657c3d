import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing, TONE_COLORS } from '../../theme';
import { AppText, Icon } from '../common';

const APPEARANCES = {
  pending: { label: 'Not sent yet', icon: 'schedule', tone: 'warning' },
  sent: { label: 'Acknowledged', icon: 'check-circle', tone: 'success' },
} as const;

interface AckStatusProps {
  status: keyof typeof APPEARANCES;
}

/** Replaces the Acknowledge button after it is pressed. */
export function AckStatus({ status }: AckStatusProps): ReactElement {
  const { colors } = useTheme();
  const { label, icon, tone } = APPEARANCES[status];
  const { container, content } = TONE_COLORS[tone];
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.status, { backgroundColor: colors[container] }]}
    >
      <Icon name={icon} size={20} color={content} />
      <AppText
        variant="label"
        color={content}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
