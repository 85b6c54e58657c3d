import type { MapStyleElement, MapViewProps } from 'react-native-maps';

import type { MapStyle } from '../../store/slices/mapSlice';
import type { ChartPalette } from '../../theme/chartColors';

const HIDDEN = [{ visibility: 'off' }];

function createColorRules(palette: ChartPalette): MapStyleElement[] {
  return [
    { featureType: 'landscape', elementType: 'geometry', stylers: [{ color: palette.land }] },
    { featureType: 'poi', elementType: 'geometry', stylers: [{ color: palette.land }] },
    { featureType: 'transit', elementType: 'geometry', stylers: [{ color: palette.structure }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    {
      featureType: 'road',
      elementType: 'geometry.stroke',
      stylers: [{ color: palette.structure }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.landText }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
  ];
}

/**
 * Returns the settings of Google's own map. Under a chart style it takes the chart's colours, so
 * that it continues the chart beyond its coverage.
 */
export function getBaseMapProps(
  style: MapStyle,
  palette: ChartPalette,
  hasChartCoverage: boolean,
): Pick<MapViewProps, 'mapType' | 'customMapStyle'> {
  if (style === 'satellite') {
    return { mapType: 'hybrid', customMapStyle: [] };
  }
  const rules = createColorRules(palette);
  if (style !== 'road') {
    rules.push(
      ...['poi', 'transit', 'road'].map(featureType => ({ featureType, stylers: HIDDEN })),
    );
    if (hasChartCoverage) {
      // The chart has its own place names.
      rules.push({ elementType: 'labels', stylers: HIDDEN });
    }
  }
  return { mapType: 'standard', customMapStyle: rules };
}
