import L from 'leaflet';
import { memo, useMemo, type ReactElement } from 'react';

import type { ChartScene } from '../../domain/charts/chartScene';
import { ChartMarkerContent } from '../../src/components/chart/ChartMarkerContent';
import { getSurfaceColor } from '../../src/components/chart/chartStyles';
import { LINE_STYLES } from '../../src/components/chart/lineStyles';
import { convertToCoordinates } from '../../src/components/map/mapGeometry';
import type { ChartPalette } from '../../src/theme/chartColors';
import { ElementMarker } from './ElementMarker';
import { convertToLeafletPath, getRenderer, useLayer, useLeafletMap } from './leafletLayers';
import { useOceanPalette } from './useOceanPalette';
import { Z_INDEXES } from './zIndexes';

interface ChartSceneLayerProps {
  scene: ChartScene;
}

function createShapes(map: L.Map, { areas, lines }: ChartScene, palette: ChartPalette): L.Layer {
  const options = {
    renderer: getRenderer(map, Z_INDEXES.chartShape),
    interactive: false,
    smoothFactor: 0,
  };
  const polygons = areas.map(({ surface, coordinates, holes }) => {
    const rings = [coordinates, ...holes].map(ring => convertToLeafletPath(map, ring));
    // A stroke in the fill colour hides the antialiased seam between adjacent areas.
    return L.polygon(rings, {
      ...options,
      color: getSurfaceColor(surface, palette),
      weight: 1,
      fillOpacity: 1,
    });
  });
  const polylines = lines.map(({ kind, coordinates }) => {
    const { color, width } = LINE_STYLES[kind];
    return L.polyline(convertToLeafletPath(map, coordinates), {
      ...options,
      color: palette[color],
      weight: width,
    });
  });
  return L.layerGroup([...polygons, ...polylines]);
}

export const ChartSceneLayer = memo(({ scene }: ChartSceneLayerProps): ReactElement => {
  const map = useLeafletMap();
  const palette = useOceanPalette();
  useLayer(useMemo(() => createShapes(map, scene, palette), [map, scene, palette]));
  return (
    <>
      {scene.markers.map(marker => (
        <ElementMarker
          key={marker.id}
          coordinates={convertToCoordinates(marker.coordinate)}
          anchorY={(marker.symbolSize || (marker.label?.height ?? 0)) / 2}
          zIndex={Z_INDEXES.chartMarker}
        >
          <div aria-hidden>
            <ChartMarkerContent marker={marker} palette={palette} />
          </div>
        </ElementMarker>
      ))}
    </>
  );
});
