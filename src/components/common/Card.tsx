import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, shadows, spacing } from '../../theme';

interface CardProps extends ViewProps {
  /** Removes the gaps and most vertical padding, for rows that have their own. */
  isList?: boolean;
}

export function Card({ isList = false, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, isList && styles.list, { backgroundColor: colors.surface }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radii.card, ...shadows.card },
  list: { paddingVertical: spacing.xs, gap: 0 },
});
