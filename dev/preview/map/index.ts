import 'leaflet/dist/leaflet.css';
import './map.css';

import type { MapPrimitives } from '../../../src/services/mapPrimitives';
import { LeafletMapView } from './LeafletMapView';
import { LeafletMarker } from './LeafletMarker';
import { LeafletPolygon } from './LeafletPolygon';
import { LeafletPolyline } from './LeafletPolyline';
import { LeafletUrlTile } from './LeafletUrlTile';
import seamarkTileUrl from './seamarkTile.svg?no-inline';

export { httpChartStorage } from './httpChartStorage';

/** The preview's own server answers every seamark tile request with the same grid tile. */
export const PREVIEW_SEAMARK_TILE_URL = `${seamarkTileUrl}#{z}/{x}/{y}`;

export const leafletMapPrimitives: MapPrimitives = {
  MapView: LeafletMapView,
  Marker: LeafletMarker,
  Polygon: LeafletPolygon,
  Polyline: LeafletPolyline,
  UrlTile: LeafletUrlTile,
};
