import { EMPTY_CHART_SCENE } from './chartScene';
import type { ChartLayers, ChartScene, ChartViewport } from './chartScene';
import { classifyCoverage } from './coverage';
import { selectMarkers } from './selectMarkers';
import { selectAreas, selectLines } from './selectShapes';
import type { LoadTile } from './tileCache';
import { MAX_TILE_ZOOM } from './tileFormat';
import { loadVisibleTiles } from './visibleTiles';

/** Tiles of zoom 13 serve the map from zoom 12.65 up to 13.65. */
const TILE_ZOOM_BIAS = 0.35;

export function getTileZoom(zoom: number): number {
  return Math.min(Math.floor(zoom + TILE_ZOOM_BIAS), MAX_TILE_ZOOM);
}

export async function loadScene(
  loadTile: LoadTile,
  viewport: ChartViewport,
  layers: ChartLayers,
): Promise<ChartScene> {
  let tileZoom = getTileZoom(viewport.zoom);
  let visibleTiles = await loadVisibleTiles(loadTile, viewport, tileZoom);
  if (visibleTiles.length === 0) {
    return EMPTY_CHART_SCENE;
  }
  const coverage = classifyCoverage(visibleTiles);
  const markers = selectMarkers(visibleTiles, layers, viewport.zoom);

  let areas = selectAreas(visibleTiles, layers);
  while (areas === null) {
    // The areas exceed their budget, so the shapes come from the next, more generalized, zoom.
    tileZoom -= 1;
    visibleTiles = await loadVisibleTiles(loadTile, viewport, tileZoom);
    areas = selectAreas(visibleTiles, layers);
  }
  return { areas, lines: selectLines(visibleTiles, layers, areas), markers, coverage };
}
