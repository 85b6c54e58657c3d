import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Logo } from './Logo';

const TALL_WINDOW_HEIGHT = 760;

export interface BrandHeaderProps {
  title: string;
  subtitle: string;
  /** Replaces the logo. A short window omits it, to leave room for the content. */
  illustration?: ReactElement;
  /** A back or close button in the corner. */
  cornerAction?: ReactElement;
}

export function BrandHeader({
  title,
  subtitle,
  illustration,
  cornerAction,
}: BrandHeaderProps): ReactElement {
  const { colors } = useTheme();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  return (
    <View style={[styles.header, isTall && styles.tallHeader, { backgroundColor: colors.brand }]}>
      {isTall && (illustration ?? <Logo size={76} />)}
      <View style={styles.titleRow}>
        {!isTall && !illustration && <Logo size={34} />}
        <AppText
          role="heading"
          variant={isTall ? 'display' : 'title'}
          color="onBrand"
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <AppText color="onBrandSecondary" isCentered>
        {subtitle}
      </AppText>
      <View style={styles.corner}>{cornerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: radii.sheet + spacing.lg,
  },
  tallHeader: { paddingTop: spacing.xxl, paddingBottom: radii.sheet + spacing.xxl },
  titleRow: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.touchTarget - spacing.lg,
  },
  title: { flexShrink: 1 },
  corner: { position: 'absolute', top: 0, left: spacing.xs },
});
