import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import type { ChartPlaceKind, ChartPointFeature } from '../../../domain/charts/chartFeatures';
import type { ChartMarker } from '../../../domain/charts/chartScene';
import type { ChartPalette } from '../../theme/chartColors';
import { convertToCoordinates } from '../map/mapGeometry';
import { MapMarker } from '../map/MapMarker';
import { ChartSymbol } from './ChartSymbol';
import { formatFeatureName, isSelectableFeature } from './featureText';

const WATER_PLACE_KINDS: ChartPlaceKind[] = ['bay', 'cove', 'channel', 'water'];

interface ChartPointMarkerProps {
  marker: ChartMarker;
  palette: ChartPalette;
  onPress?: (marker: ChartMarker) => void;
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

export const ChartPointMarker = memo(
  ({ marker, palette, onPress }: ChartPointMarkerProps): ReactElement => {
    const { feature, label, symbolSize } = marker;
    const hasSymbol = symbolSize > 0;
    const height = symbolSize + (label?.height ?? 0);
    const isPressable = onPress !== undefined && isSelectableFeature(feature);
    return (
      <MapMarker
        coordinates={convertToCoordinates(marker.coordinate)}
        width={Math.max(symbolSize, label?.width ?? 0)}
        height={height}
        anchor={{ x: 0.5, y: hasSymbol ? symbolSize / 2 / height : 0.5 }}
        contentKey={`${symbolSize}:${label?.text}:${palette.land}`}
        layer={hasSymbol ? 'chartSymbol' : 'chartLabel'}
        accessibilityLabel={isPressable ? formatFeatureName(feature) : undefined}
        onPress={isPressable ? () => onPress(marker) : undefined}
      >
        <View style={styles.content}>
          {hasSymbol && <ChartSymbol feature={feature} size={symbolSize} palette={palette} />}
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
      </MapMarker>
    );
  },
  // Each scene creates its own marker objects.
  isEqual,
);

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
  label: { textAlign: 'center', textShadowOffset: { width: 0, height: 0 }, textShadowRadius: 2 },
});
