/** What the chart build and the reader agree on. docs/charts.md describes the format. */
import type { Box } from './box';
import type { ChartLineKind, ChartPointFeature, ChartSurface, ChartZone } from './chartFeatures';

export const MIN_TILE_ZOOM = 3;
export const MAX_TILE_ZOOM = 16;

/** Below this zoom the chart is an overview, with simpler shapes and fewer, smaller symbols. */
export const MIN_HARBOR_ZOOM = 13;

/** Side of a tile in points, when it is shown at its own zoom. */
export const TILE_SIZE = 256;

/** Side of a tile in the integer units of its geometry. */
export const TILE_EXTENT = 4096;

/** A coverage mask has one "0" or "1" for each square of a grid this wide, row by row. */
export const COVERAGE_GRID_SIZE = 8;

/** The two types of zone belong to different overlays, so each has its own layer. */
export type PointLayerName =
  Exclude<ChartPointFeature['kind'], 'zone'> | `${ChartZone['type']}Symbol`;

export type TileLayerName = ChartSurface['kind'] | ChartLineKind | PointLayerName | 'coverage';

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

const BOX_STEP = 32;
const BOX_RADIX = 256;

/** Packs a box in tile units into one integer, rounding it outward. */
export function packBox({ left, top, right, bottom }: Box): number {
  return [
    Math.floor(left / BOX_STEP),
    Math.floor(top / BOX_STEP),
    Math.ceil(right / BOX_STEP),
    Math.ceil(bottom / BOX_STEP),
  ].reduce((packedBox, digit) => packedBox * BOX_RADIX + digit);
}

export function unpackBox(packedBox: number): Box {
  return {
    left: Math.floor(packedBox / BOX_RADIX / BOX_RADIX / BOX_RADIX) * BOX_STEP,
    top: (Math.floor(packedBox / BOX_RADIX / BOX_RADIX) % BOX_RADIX) * BOX_STEP,
    right: (Math.floor(packedBox / BOX_RADIX) % BOX_RADIX) * BOX_STEP,
    bottom: (packedBox % BOX_RADIX) * BOX_STEP,
  };
}
