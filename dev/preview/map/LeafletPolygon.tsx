import L from 'leaflet';
import { useMemo } from 'react';
import type { MapPolygonProps } from 'react-native-maps';

import {
  convertToLeafletPath,
  getRenderer,
  useLayer,
  useLeafletMap,
} from '../../../viewer/map/leafletLayers';

/** Ignores `zIndex`, as Android does. */
export function LeafletPolygon({
  coordinates,
  holes,
  fillColor,
  strokeColor,
  strokeWidth = 1,
}: MapPolygonProps): null {
  const map = useLeafletMap();
  const polygon = useMemo(() => {
    const rings = [coordinates, ...(holes ?? [])].map(ring => convertToLeafletPath(map, ring));
    return L.polygon(rings, {
      renderer: getRenderer(map, 0),
      interactive: false,
      smoothFactor: 0,
      fillColor,
      fillOpacity: 1,
      color: strokeColor,
      weight: strokeWidth,
    });
  }, [map, coordinates, holes, fillColor, strokeColor, strokeWidth]);
  useLayer(polygon);
  return null;
}
