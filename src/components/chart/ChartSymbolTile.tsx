import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartPointFeature } from '../../../domain/charts/chartFeatures';
import { useAppSelector } from '../../store/hooks';
import { selectMapStyle } from '../../store/slices/mapSlice';
import { radii } from '../../theme';
import { ChartSymbol } from './ChartSymbol';
import { useChartPalette } from './useChartPalette';

const SYMBOL_SIZE_RATIO = 0.66;

interface ChartSymbolTileProps {
  feature: ChartPointFeature;
  size: number;
}

/** A symbol on the water colour of the chosen map style, for a card or a list row. */
export function ChartSymbolTile({ feature, size }: ChartSymbolTileProps): ReactElement {
  const palette = useChartPalette(useAppSelector(selectMapStyle));
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: palette.water }]}
    >
      <ChartSymbol
        feature={feature}
        size={Math.round(size * SYMBOL_SIZE_RATIO)}
        palette={palette}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
