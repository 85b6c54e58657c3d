import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateMetersPerPoint } from '../../../domain/geo/viewport';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppSelector } from '../../store/hooks';
import { selectMapViewport } from '../../store/slices/mapSlice';
import { spacing } from '../../theme';
import { AppText } from '../common';
import { calculateScaleBar } from './mapScale';

const MAX_BAR_WIDTH = 84;

export function ScaleBar(): ReactElement | null {
  const { colors } = useTheme();
  const viewport = useAppSelector(selectMapViewport);
  if (viewport === null) {
    return null;
  }
  const { label, width } = calculateScaleBar(calculateMetersPerPoint(viewport), MAX_BAR_WIDTH);
  return (
    <View
      accessible
      role="img"
      aria-label={`Map scale: ${label}`}
      style={[styles.scale, { backgroundColor: colors.surface }]}
    >
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
        {label}
      </AppText>
      <View style={[styles.bar, { width, borderColor: colors.textSecondary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    marginTop: spacing.sm,
    padding: 6,
    paddingTop: 3,
    borderRadius: 9,
    opacity: 0.9,
    pointerEvents: 'none',
  },
  bar: { height: 5, marginTop: -2, borderWidth: 1.5, borderTopWidth: 0 },
});
