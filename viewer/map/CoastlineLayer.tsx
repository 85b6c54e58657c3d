import { decode } from '@mapbox/polyline';
import L from 'leaflet';
import { useCallback, useMemo } from 'react';

import type { ChartBounds } from '../../domain/charts/chartScene';
import { listTileAddresses } from '../../domain/charts/visibleTiles';
import { COASTLINE_TILE_ZOOM, type CoastlineTile } from '../../domain/shareLinks/coastline';
import type { ChartPalette } from '../../src/theme/chartColors';
import { fetchCoastlineTile } from '../api';
import { convertToMapPath } from './camera';
import { getRenderer, useLayer, useLeafletMap } from './leafletLayers';
import { useLoadedValue } from './useLoadedValue';
import { useOceanPalette } from './useOceanPalette';
import { Z_INDEXES } from './zIndexes';

interface CoastlineLayerProps {
  bounds: ChartBounds;
}

/** Outlines are drawn under the fills, so that the next tile's land covers a tile's cut edge. */
function createTileShapes(map: L.Map, tile: CoastlineTile, palette: ChartPalette): L.Layer[] {
  const rings = tile.map(ring =>
    convertToMapPath(
      map,
      decode(ring).map(([lat, lon]) => ({ lat, lon })),
    ),
  );
  return [
    L.polygon(rings, {
      renderer: getRenderer(map, Z_INDEXES.coastlineOutline),
      interactive: false,
      fill: false,
      color: palette.coastline,
      weight: 2,
    }),
    L.polygon(rings, {
      renderer: getRenderer(map, Z_INDEXES.coastlineFill),
      interactive: false,
      stroke: false,
      fillColor: palette.land,
      fillOpacity: 1,
    }),
  ];
}

/** Draws land where the chart has no data. */
export function CoastlineLayer({ bounds }: CoastlineLayerProps): null {
  const map = useLeafletMap();
  const palette = useOceanPalette();
  const loadTiles = useCallback(
    () => Promise.all(listTileAddresses(bounds, COASTLINE_TILE_ZOOM).map(fetchCoastlineTile)),
    [bounds],
  );
  const tiles = useLoadedValue(loadTiles);
  useLayer(
    useMemo(
      () => L.layerGroup(tiles?.flatMap(tile => createTileShapes(map, tile, palette))),
      [map, tiles, palette],
    ),
  );
  return null;
}
