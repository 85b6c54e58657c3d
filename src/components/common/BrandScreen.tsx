import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { LightStatusBar } from './LightStatusBar';
import { Logo } from './Logo';

const TALL_WINDOW_HEIGHT = 760;

interface BrandScreenProps {
  title: string;
  subtitle: string;
  children: ReactNode;
  /** Replaces the logo. */
  illustration?: ReactNode;
  /** A back or close button in the header's corner. */
  cornerAction?: ReactNode;
  /** Stays visible below the content. */
  footer?: ReactNode;
}

/** The navy header with a rounded sheet over it. */
export function BrandScreen({
  title,
  subtitle,
  children,
  illustration,
  cornerAction,
  footer,
}: BrandScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  return (
    <View
      style={[styles.screen, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
    >
      <LightStatusBar />
      <View style={{ height: insets.top, backgroundColor: colors.brand }} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          style={[styles.header, isTall && styles.tallHeader, { backgroundColor: colors.brand }]}
        >
          {illustration ?? <Logo size={isTall ? 76 : 48} />}
          <AppText role="heading" variant="display" color="onBrand" isCentered>
            {title}
          </AppText>
          <AppText color="onBrandSecondary" isCentered>
            {subtitle}
          </AppText>
          <View style={styles.corner}>{cornerAction}</View>
        </View>
        <View style={[styles.sheet, { backgroundColor: colors.surface }]}>{children}</View>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  header: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: radii.sheet + spacing.lg,
  },
  tallHeader: { paddingTop: spacing.xxl, paddingBottom: radii.sheet + spacing.xxl },
  corner: { position: 'absolute', top: 0, left: spacing.xs },
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: 20,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  footer: { gap: spacing.xs, paddingHorizontal: 20, paddingVertical: spacing.sm },
});
