import L from 'leaflet';
import { useMemo } from 'react';

import type { TrackPoint } from '../../domain/trips/track';
import { listTrackLines } from '../../domain/trips/trackLines';
import { useTheme, type Theme } from '../../src/contexts/ThemeContext';
import { markerColors } from '../../src/theme/chartColors';
import { convertToMapPath } from './camera';
import { getPaneName, useLayer, useLeafletMap } from './leafletLayers';
import { Z_INDEXES } from './zIndexes';

interface TrackLayerProps {
  points: TrackPoint[];
}

function createTrackShapes(map: L.Map, points: TrackPoint[], { colors, isDark }: Theme): L.Layer[] {
  if (points.length === 0) {
    return [];
  }
  const lines = listTrackLines(points).map(line => convertToMapPath(map, line));
  const options = {
    pane: getPaneName(map, Z_INDEXES.track),
    interactive: false,
    smoothFactor: 0.3,
  };
  const lineColor = isDark ? colors.onBrandSecondary : colors.brand;
  return [
    L.polyline(lines, { ...options, color: colors.background, weight: 6 }),
    L.polyline(lines, { ...options, color: lineColor, weight: 3, className: 'track-line' }),
    L.circleMarker(lines[0][0], {
      ...options,
      radius: 6.5,
      color: markerColors.outline,
      weight: 2.5,
      fillColor: markerColors.start,
      fillOpacity: 1,
    }),
  ];
}

/** Draws one trip's track from its first shared point, with nothing across its gaps. */
export function TrackLayer({ points }: TrackLayerProps): null {
  const map = useLeafletMap();
  const theme = useTheme();
  useLayer(
    useMemo(() => L.layerGroup(createTrackShapes(map, points, theme)), [map, points, theme]),
  );
  return null;
}
