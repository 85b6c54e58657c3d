import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import type { ChartPlaceKind, ChartPointFeature } from '../../../domain/charts/chartFeatures';
import type { ChartMarker } from '../../../domain/charts/chartScene';
import type { ChartPalette } from '../../theme/chartColors';
import { ChartSymbol } from './ChartSymbol';

const WATER_PLACE_KINDS: ChartPlaceKind[] = ['bay', 'cove', 'channel', 'water'];

interface ChartMarkerContentProps {
  marker: ChartMarker;
  palette: ChartPalette;
}

/** Follows paper charts: water features in italics, and drying heights underlined. */
function getLabelStyle(feature: ChartPointFeature, palette: ChartPalette): TextStyle {
  const waterStyle: TextStyle = { color: palette.waterText, fontStyle: 'italic' };
  switch (feature.kind) {
    case 'sounding':
      return { ...waterStyle, textDecorationLine: feature.depthFt < 0 ? 'underline' : 'none' };
    case 'placeName':
      return WATER_PLACE_KINDS.includes(feature.placeKind)
        ? waterStyle
        : { color: palette.landText, fontWeight: '500' };
    default:
      return { color: palette.hazard, fontWeight: '700' };
  }
}

/** A marker's symbol above its label. The app's map and the web viewer both draw it. */
export function ChartMarkerContent({ marker, palette }: ChartMarkerContentProps): ReactElement {
  const { feature, label, symbolSize } = marker;
  return (
    <View style={styles.content}>
      {symbolSize > 0 && <ChartSymbol feature={feature} size={symbolSize} palette={palette} />}
      {label && (
        <Text
          // The scene reserves a box of a fixed size for each label.
          allowFontScaling={false}
          style={[
            styles.label,
            getLabelStyle(feature, palette),
            {
              fontSize: label.fontSize,
              lineHeight: label.lineHeight,
              textShadowColor: palette.textHalo,
            },
          ]}
        >
          {label.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
  label: { textAlign: 'center', textShadowOffset: { width: 0, height: 0 }, textShadowRadius: 2 },
});
