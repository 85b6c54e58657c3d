import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { BrandHeader, type BrandHeaderProps } from './BrandHeader';
import { LightStatusBar } from './LightStatusBar';

interface BrandScreenProps extends BrandHeaderProps {
  children: ReactNode;
  /** Stays visible below the content. */
  footer?: ReactElement;
}

/** The navy header with a rounded sheet over it. */
export function BrandScreen({ children, footer, ...headerProps }: BrandScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[styles.screen, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
    >
      <LightStatusBar />
      <View style={{ height: insets.top, backgroundColor: colors.brand }} />
      <ScrollView
        bounces={false}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <BrandHeader {...headerProps} />
        <View style={[styles.sheet, { backgroundColor: colors.surface }]}>{children}</View>
      </ScrollView>
      {footer && <View style={[styles.footer, { borderColor: colors.outline }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
