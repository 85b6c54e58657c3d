import Supercluster from 'supercluster';

import type { Coordinates } from '../geo/coordinates';
import type { Viewport } from '../geo/viewport';
import type { Position } from '../position/position';

/** In screen points. Closer than this, two markers cover each other's labels. */
const CLUSTER_RADIUS = 72;
/** From this zoom on every boat has its own marker, so that rafted boats can be opened. */
export const UNCLUSTERED_ZOOM = 15;
const TILE_SIZE = 256;
/** The fraction of the viewport added on each side, so that a short pan shows no gap. */
const VIEWPORT_MARGIN = 0.5;

export interface BoatCluster {
  center: Coordinates;
  /** Sorted. */
  userIds: string[];
}

export interface BoatLayout {
  /** Sorted. */
  singleUserIds: string[];
  clusters: BoatCluster[];
}

function expandViewport({ west, south, east, north }: Viewport): [number, number, number, number] {
  const lonMargin = (east - west) * VIEWPORT_MARGIN;
  const latMargin = (north - south) * VIEWPORT_MARGIN;
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

/** Groups the boats whose markers would overlap, and omits those far outside `viewport`. */
export function clusterBoats(positions: Position[], viewport: Viewport): BoatLayout {
  const zoomLevel = Math.max(Math.floor(viewport.zoom), 0);
  const index = new Supercluster<{ userId: string }>({
    minZoom: zoomLevel,
    maxZoom: zoomLevel,
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS / 2 ** (viewport.zoom - zoomLevel),
    minPoints: viewport.zoom < UNCLUSTERED_ZOOM ? 2 : Infinity,
  }).load(
    positions.map(({ userId, lat, lon }) => ({
      type: 'Feature',
      properties: { userId },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  );

  const layout: BoatLayout = { singleUserIds: [], clusters: [] };
  for (const { properties, geometry } of index.getClusters(expandViewport(viewport), zoomLevel)) {
    if ('cluster' in properties) {
      const [lon, lat] = geometry.coordinates;
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      const userIds = leaves.map(leaf => leaf.properties.userId).sort();
      layout.clusters.push({ center: { lat, lon }, userIds });
    } else {
      layout.singleUserIds.push(properties.userId);
    }
  }
  // The index returns features in spatial order, which changes when any boat moves.
  layout.singleUserIds.sort();
  layout.clusters.sort((left, right) => (left.userIds[0] < right.userIds[0] ? -1 : 1));
  return layout;
}
