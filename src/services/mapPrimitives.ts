import type { ComponentType, RefAttributes } from 'react';
import type NativeMapView from 'react-native-maps';
import type {
  MapCircleProps,
  MapMarkerProps,
  MapPolygonProps,
  MapPolylineProps,
  MapUrlTileProps,
  MapViewProps,
} from 'react-native-maps';

export type MapViewHandle = Pick<
  NativeMapView,
  'animateToRegion' | 'animateCamera' | 'fitToCoordinates'
>;

export interface MapPrimitives {
  MapView: ComponentType<MapViewProps & RefAttributes<MapViewHandle>>;
  Marker: ComponentType<MapMarkerProps>;
  Polygon: ComponentType<MapPolygonProps>;
  Polyline: ComponentType<MapPolylineProps>;
  Circle: ComponentType<MapCircleProps>;
  UrlTile: ComponentType<MapUrlTileProps>;
}
