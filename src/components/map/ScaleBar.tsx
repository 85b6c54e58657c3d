import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { calculateMetersPerPoint } from '../../../domain/geo/viewport';
import { useAppSelector } from '../../store/hooks';
import { selectMapStyle, selectMapViewport } from '../../store/slices/mapSlice';
import { useChartPalette } from '../chart/useChartPalette';
import { AppText } from '../common';
import { calculateScaleBar } from './mapScale';

const MAX_BAR_WIDTH = 84;

export function ScaleBar(): ReactElement | null {
  const viewport = useAppSelector(selectMapViewport);
  const palette = useChartPalette(useAppSelector(selectMapStyle));
  if (viewport === null) {
    return null;
  }
  const { label, width } = calculateScaleBar(calculateMetersPerPoint(viewport), MAX_BAR_WIDTH);
  return (
    <View accessible role="img" aria-label={`Map scale: ${label}`} style={styles.scale}>
      <AppText
        variant="caption"
        isBold
        style={[styles.label, { color: palette.hazard, textShadowColor: palette.textHalo }]}
      >
        {label}
      </AppText>
      <View style={[styles.bar, { width, borderColor: palette.hazard }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { alignItems: 'flex-end', pointerEvents: 'none' },
  label: { marginRight: 5, textShadowOffset: { width: 0, height: 0 }, textShadowRadius: 3 },
  bar: { height: 6, marginTop: -3, borderWidth: 1.5, borderTopWidth: 0 },
});
