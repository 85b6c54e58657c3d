import L from 'leaflet';
import { useMemo, type ReactElement } from 'react';
import type { MapUrlTileProps } from 'react-native-maps';

import { getPaneName, useLayer, useLeafletMap } from '../../../viewer/map/leafletLayers';

export function LeafletUrlTile({ urlTemplate, zIndex = 0 }: MapUrlTileProps): ReactElement {
  const map = useLeafletMap();
  const tileLayer = useMemo(
    () => L.tileLayer(urlTemplate, { pane: getPaneName(map, zIndex) }),
    [map, urlTemplate, zIndex],
  );
  useLayer(tileLayer);
  return <span className="map-note">Seamark tiles show on a phone</span>;
}
