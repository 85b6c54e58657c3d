import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';

import type { ChartMarker } from '../../../domain/charts/chartScene';
import type { ChartPalette } from '../../theme/chartColors';
import { convertToCoordinates } from '../map/mapGeometry';
import { MapMarker } from '../map/MapMarker';
import { ChartMarkerContent } from './ChartMarkerContent';
import { formatFeatureName, isSelectableFeature } from './featureText';

interface ChartPointMarkerProps {
  marker: ChartMarker;
  palette: ChartPalette;
  onPress?: (marker: ChartMarker) => void;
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
        <ChartMarkerContent marker={marker} palette={palette} />
      </MapMarker>
    );
  },
  // Each scene creates its own marker objects.
  isEqual,
);
