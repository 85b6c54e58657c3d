import { useEffect, useState } from 'react';

import {
  EMPTY_CHART_SCENE,
  type ChartLayers,
  type ChartScene,
} from '../../../domain/charts/chartScene';
import { wrapLongitude } from '../../../domain/geo/geodesy';
import type { Viewport } from '../../../domain/geo/viewport';
import { useServices } from '../../contexts/ServicesContext';
import type { ChartStorage } from '../../services/chartStorage';
import { useAppSelector } from '../../store/hooks';
import { selectMapStyle, selectOverlays } from '../../store/slices/mapSlice';
import { logWarning } from '../../utils/log';
import { getChartLayers } from './chartStyles';
import { reserveOverlayBudgets } from './overlayBudgets';
import { openBundledArchive } from './useChartArchive';

async function loadScene(
  storage: ChartStorage,
  { west, south, east, north, zoom }: Viewport,
  layers: ChartLayers,
): Promise<ChartScene> {
  const archive = await openBundledArchive(storage);
  const bounds = { west: wrapLongitude(west), south, east: wrapLongitude(east), north };
  try {
    return (await archive?.loadScene({ bounds, zoom }, layers)) ?? EMPTY_CHART_SCENE;
  } catch (error) {
    logWarning(`Failed to load the chart scene at zoom ${zoom}`, error);
    return EMPTY_CHART_SCENE;
  }
}

/** Returns the previous scene while the next one loads, and null before the first. */
export function useChartScene(viewport: Viewport | null): ChartScene | null {
  const { chartStorage } = useServices();
  const style = useAppSelector(selectMapStyle);
  const overlays = useAppSelector(selectOverlays);
  const [scene, setScene] = useState<ChartScene | null>(null);

  useEffect(() => {
    if (viewport === null) {
      return undefined;
    }
    let isLatestRequest = true;
    const layers = getChartLayers(style, overlays, viewport.zoom);
    void loadScene(chartStorage, viewport, layers).then(loadedScene => {
      if (isLatestRequest) {
        setScene(reserveOverlayBudgets(loadedScene, overlays));
      }
    });
    return () => {
      isLatestRequest = false;
    };
  }, [chartStorage, viewport, style, overlays]);

  return scene;
}
