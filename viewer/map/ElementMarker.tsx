import L from 'leaflet';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import type { Coordinates } from '../../domain/geo/coordinates';
import { convertToMapPath } from './camera';
import { getPaneName, useLayer, useLeafletMap } from './leafletLayers';

interface ElementMarkerProps {
  coordinates: Coordinates;
  /** Pixels from the top of `children` to `coordinates`. They are centred horizontally. */
  anchorY: number;
  zIndex: number;
  children: ReactNode;
}

/** Renders React elements at a position, so that no text reaches Leaflet as HTML. */
export function ElementMarker({
  coordinates: { lat, lon },
  anchorY,
  zIndex,
  children,
}: ElementMarkerProps): ReactElement {
  const map = useLeafletMap();
  const [element] = useState(() => document.createElement('div'));
  const marker = useMemo(() => {
    const icon = L.divIcon({
      html: element,
      className: '',
      iconSize: [0, 0],
      iconAnchor: [0, anchorY],
    });
    const [latLng] = convertToMapPath(map, [{ lat, lon }]);
    return L.marker(latLng, {
      icon,
      pane: getPaneName(map, zIndex),
      interactive: false,
      keyboard: false,
    });
  }, [map, element, lat, lon, anchorY, zIndex]);
  useLayer(marker);
  return createPortal(<div className="marker-content">{children}</div>, element);
}
