import L from 'leaflet';

import type { ChartArchive } from '../../domain/charts/chartArchive';
import type { ChartViewport } from '../../domain/charts/chartScene';
import type { Coordinates } from '../../domain/geo/coordinates';
import { wrapLongitude } from '../../domain/geo/geodesy';
import { convertToLatLng } from '../../src/components/map/mapGeometry';
import { convertToLeafletPath } from './leafletLayers';

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 17;
/** The coastline is generalized to about a kilometer, so the camera does not frame it closer. */
export const COASTLINE_ZOOM = 10;
const CHART_ZOOM = 13.5;
/** In pixels. It keeps the boat and its label clear of the map's edges and controls. */
const FRAME_MARGIN = { top: 48, right: 80, bottom: 110, left: 72 };

function getFramePadding(
  map: L.Map,
): Pick<L.FitBoundsOptions, 'paddingTopLeft' | 'paddingBottomRight'> {
  const { top, right, bottom, left } = FRAME_MARGIN;
  const coveredWidth = getComputedStyle(map.getContainer()).getPropertyValue('--covered-width');
  return {
    paddingTopLeft: [left + parseFloat(coveredWidth), top],
    paddingBottomRight: [right, bottom],
  };
}

export function convertToMapPath(map: L.Map, points: Coordinates[]): L.LatLng[] {
  return convertToLeafletPath(map, points.map(convertToLatLng));
}

export function getViewport(map: L.Map): ChartViewport {
  const bounds = map.getBounds();
  return {
    bounds: {
      west: wrapLongitude(bounds.getWest()),
      south: bounds.getSouth(),
      east: wrapLongitude(bounds.getEast()),
      north: bounds.getNorth(),
    },
    zoom: map.getZoom(),
  };
}

export function isWithinChartBounds(
  { metadata }: ChartArchive,
  { lat, lon }: Coordinates,
): boolean {
  const { west, south, east, north } = metadata.bounds;
  return L.latLngBounds([south, west], [north, east]).contains([lat, lon]);
}

export function framePoints(map: L.Map, points: Coordinates[], isCharted: boolean): void {
  map.fitBounds(L.latLngBounds(convertToMapPath(map, points)), {
    ...getFramePadding(map),
    maxZoom: isCharted ? CHART_ZOOM : COASTLINE_ZOOM,
    animate: false,
  });
}
