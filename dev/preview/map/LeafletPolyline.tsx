import L from 'leaflet';
import { useMemo } from 'react';
import type { MapPolylineProps } from 'react-native-maps';

import {
  convertToLeafletPath,
  getRenderer,
  useLayer,
  useLeafletMap,
} from '../../../viewer/map/leafletLayers';

/** Measures `lineDashPattern` in physical pixels, as Android does. */
export function LeafletPolyline({
  coordinates,
  strokeColor,
  strokeWidth = 1,
  lineCap = 'round',
  lineDashPattern,
  zIndex = 0,
}: MapPolylineProps): null {
  const map = useLeafletMap();
  const dashArray = lineDashPattern?.map(length => length / window.devicePixelRatio).join(' ');
  const polyline = useMemo(
    () =>
      L.polyline(convertToLeafletPath(map, coordinates), {
        renderer: getRenderer(map, zIndex),
        interactive: false,
        smoothFactor: 0.3,
        color: strokeColor,
        weight: strokeWidth,
        lineCap,
        dashArray,
      }),
    [map, coordinates, strokeColor, strokeWidth, lineCap, dashArray, zIndex],
  );
  useLayer(polyline);
  return null;
}
