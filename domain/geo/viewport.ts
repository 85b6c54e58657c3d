import {
  projectLatitude,
  projectLongitude,
  unprojectLatitude,
  unprojectLongitude,
} from '../charts/mercator';
import type { Coordinates } from './coordinates';
import { wrapLongitude } from './geodesy';

const WORLD_SIZE_AT_ZOOM_0 = 256;
const EQUATOR_LENGTH_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Screen points from the north-west corner of the Web Mercator world. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The size of a map view in screen points. The camera is centred inside `padding`. */
export interface MapFrame {
  width: number;
  height: number;
  padding: Insets;
}

export interface Camera {
  center: Coordinates;
  zoom: number;
}

/** The area under a whole map view. Across the antimeridian, `west` or `east` exceeds ±180. */
export interface Viewport {
  west: number;
  south: number;
  east: number;
  north: number;
  zoom: number;
}

function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

export function projectToWorld({ lat, lon }: Coordinates, zoom: number): WorldPoint {
  const size = getWorldSize(zoom);
  return { x: projectLongitude(lon) * size, y: projectLatitude(lat) * size };
}

/** The longitude is not wrapped. */
export function unprojectFromWorld({ x, y }: WorldPoint, zoom: number): Coordinates {
  const size = getWorldSize(zoom);
  return { lat: unprojectLatitude(y / size), lon: unprojectLongitude(x / size) };
}

export function calculateMetersPerPoint({ north, south, zoom }: Viewport): number {
  const latRad = ((north + south) / 2) * RADIANS_PER_DEGREE;
  return (EQUATOR_LENGTH_M * Math.cos(latRad)) / getWorldSize(zoom);
}

export function calculateViewport(
  { center, zoom }: Camera,
  { width, height, padding }: MapFrame,
): Viewport {
  const { x, y } = projectToWorld(center, zoom);
  const left = x - (width + padding.left - padding.right) / 2;
  const top = y - (height + padding.top - padding.bottom) / 2;
  const { lat: north, lon: west } = unprojectFromWorld({ x: left, y: top }, zoom);
  const { lat: south, lon: east } = unprojectFromWorld({ x: left + width, y: top + height }, zoom);
  return { west, south, east, north, zoom };
}

/** Returns the closest camera, up to `maxZoom`, that keeps `points` `margin` inside the padding. */
export function fitCamera(
  points: Coordinates[],
  { width, height, padding }: MapFrame,
  margin: Insets,
  maxZoom: number,
): Camera {
  const [origin] = points;
  let [west, south, east, north] = [origin.lon, origin.lat, origin.lon, origin.lat];
  for (const point of points) {
    const lon = origin.lon + wrapLongitude(point.lon - origin.lon);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, point.lat);
    north = Math.max(north, point.lat);
  }
  const min = projectToWorld({ lat: north, lon: west }, 0);
  const max = projectToWorld({ lat: south, lon: east }, 0);

  const innerWidth = Math.max(width - padding.left - padding.right, 1);
  const innerHeight = Math.max(height - padding.top - padding.bottom, 1);
  // In a small map, the margin takes at most two thirds of each side's length.
  const freeWidth = Math.max(innerWidth - margin.left - margin.right, innerWidth / 3);
  const freeHeight = Math.max(innerHeight - margin.top - margin.bottom, innerHeight / 3);
  const scale = Math.min(freeWidth / (max.x - min.x), freeHeight / (max.y - min.y), 2 ** maxZoom);

  const center = unprojectFromWorld(
    {
      x: (min.x + max.x + (margin.right - margin.left) / scale) / 2,
      y: (min.y + max.y + (margin.bottom - margin.top) / scale) / 2,
    },
    0,
  );
  return { center: { lat: center.lat, lon: wrapLongitude(center.lon) }, zoom: Math.log2(scale) };
}

/** Returns the largest distance that an edge has moved, in screen points at the zoom of `to`. */
export function calculateViewportShift(from: Viewport, to: Viewport): number {
  const [fromEdges, toEdges] = [from, to].map(({ west, south, east, north }) => {
    const topLeft = projectToWorld({ lat: north, lon: west }, to.zoom);
    const bottomRight = projectToWorld({ lat: south, lon: east }, to.zoom);
    return [topLeft.x, topLeft.y, bottomRight.x, bottomRight.y];
  });
  return Math.max(...toEdges.map((edge, index) => Math.abs(edge - fromEdges[index])));
}
