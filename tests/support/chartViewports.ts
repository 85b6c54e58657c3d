import type { ChartLayers, ChartScene, ChartViewport } from '../../domain/charts/chartScene';
import {
  projectLatitude,
  projectLongitude,
  unprojectLatitude,
  unprojectLongitude,
} from '../../domain/charts/mercator';
import { countAreaVertices } from '../../domain/charts/selectShapes';
import { TILE_SIZE } from '../../domain/charts/tileFormat';
import type { Coordinates } from '../../domain/geo/coordinates';
import { wrapLongitude } from '../../domain/geo/geodesy';

/** The largest phone, in points. */
const SCREEN_WIDTH = 430;
const SCREEN_HEIGHT = 932;

export const ALL_LAYERS: ChartLayers = {
  land: true,
  depthAreas: true,
  contours: true,
  soundings: true,
  structures: true,
  placeNames: true,
  aids: true,
  hazards: true,
  traffic: true,
};

export function createViewport({ lat, lon }: Coordinates, zoom: number): ChartViewport {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const halfWidth = SCREEN_WIDTH / 2 / worldSize;
  const halfHeight = SCREEN_HEIGHT / 2 / worldSize;
  const bounds = {
    west: wrapLongitude(unprojectLongitude(projectLongitude(lon) - halfWidth)),
    south: unprojectLatitude(projectLatitude(lat) + halfHeight),
    east: wrapLongitude(unprojectLongitude(projectLongitude(lon) + halfWidth)),
    north: unprojectLatitude(projectLatitude(lat) - halfHeight),
  };
  return { bounds, zoom };
}

export function countVertices({ areas, lines }: ChartScene): number {
  return lines.reduce((count, line) => count + line.coordinates.length, countAreaVertices(areas));
}
