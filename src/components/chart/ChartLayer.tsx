import { memo, type ReactElement } from 'react';

import type { ChartMarker, ChartScene } from '../../../domain/charts/chartScene';
import type { MapStyle } from '../../store/slices/mapSlice';
import { ChartAreaShape } from './ChartAreaShape';
import { ChartLineShape } from './ChartLineShape';
import { ChartPointMarker } from './ChartPointMarker';
import { getSurfaceColor, isImageryStyle } from './chartStyles';
import { useChartPalette } from './useChartPalette';

interface ChartLayerProps {
  scene: ChartScene;
  mapStyle: MapStyle;
  onMarkerPress?: (marker: ChartMarker) => void;
}

export const ChartLayer = memo(
  ({ scene, mapStyle, onMarkerPress }: ChartLayerProps): ReactElement => {
    const palette = useChartPalette(mapStyle);
    return (
      <>
        {scene.areas.map(area => (
          <ChartAreaShape
            key={area.id}
            area={area}
            color={getSurfaceColor(area.surface, palette)}
            isTranslucent={isImageryStyle(mapStyle)}
          />
        ))}
        {scene.lines.map(line => (
          <ChartLineShape key={line.id} line={line} palette={palette} />
        ))}
        {scene.markers.map(marker => (
          <ChartPointMarker
            key={marker.id}
            marker={marker}
            palette={palette}
            onPress={onMarkerPress}
          />
        ))}
      </>
    );
  },
);
