import { useLayoutEffect, useState } from 'react';

import type { ChartViewport } from '../../domain/charts/chartScene';
import { getViewport } from './camera';
import { useLeafletMap } from './leafletLayers';

/** Returns the enclosing map's viewport as of the end of its latest movement. */
export function useViewport(): ChartViewport {
  const map = useLeafletMap();
  const [viewport, setViewport] = useState(() => getViewport(map));
  // A layout effect subscribes before the effect of a child moves the map.
  useLayoutEffect(() => {
    function updateViewport(): void {
      setViewport(getViewport(map));
    }
    map.on('moveend', updateViewport);
    return () => {
      map.off('moveend', updateViewport);
    };
  }, [map]);
  return viewport;
}
