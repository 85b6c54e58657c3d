import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';

interface InsetBoxProps {
  children: ReactNode;
}

/** Sets a position or a note apart inside a card or sheet. */
export function InsetBox({ children }: InsetBoxProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.box, { backgroundColor: colors.surfaceMuted }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 2, padding: spacing.md, borderRadius: radii.control },
});
