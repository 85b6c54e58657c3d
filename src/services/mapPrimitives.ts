import type { ComponentType, RefAttributes } from 'react';
import type NativeMapView from 'react-native-maps';
import type {
  MapMarker,
  MapMarkerProps,
  MapPolygonProps,
  MapPolylineProps,
  MapUrlTileProps,
  MapViewProps,
} from 'react-native-maps';

export type MapViewHandle = Pick<NativeMapView, 'animateCamera'>;
export type MarkerHandle = Pick<MapMarker, 'redraw'>;

/** The components of react-native-maps that the app draws with. */
export interface MapPrimitives {
  MapView: ComponentType<MapViewProps & RefAttributes<MapViewHandle>>;
  Marker: ComponentType<MapMarkerProps & RefAttributes<MarkerHandle>>;
  Polygon: ComponentType<MapPolygonProps>;
  Polyline: ComponentType<MapPolylineProps>;
  UrlTile: ComponentType<MapUrlTileProps>;
  /** The directory in which Android keeps the tiles of a `UrlTile`. iOS has no tile cache. */
  tileCachePath?: string;
}
