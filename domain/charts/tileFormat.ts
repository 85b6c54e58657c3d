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

/** What the reader needs to select a shape without decoding it. */
export interface ShapeSummary extends Box {
  vertexCount: number;
}

const BOX_STEP = 64;
const RADIX = 128;

/** Packs a summary into one integer, rounding its box, which is in tile units, outward. */
export function packShapeSummary({ vertexCount, left, top, right, bottom }: ShapeSummary): number {
  return [
    vertexCount,
    Math.floor(left / BOX_STEP),
    Math.floor(top / BOX_STEP),
    Math.ceil(right / BOX_STEP),
    Math.ceil(bottom / BOX_STEP),
  ].reduce((packedValue, digit) => packedValue * RADIX + digit);
}

export function unpackShapeSummary(packedValue: number): ShapeSummary {
  const withoutBottom = Math.floor(packedValue / RADIX);
  const withoutRight = Math.floor(withoutBottom / RADIX);
  const withoutTop = Math.floor(withoutRight / RADIX);
  return {
    vertexCount: Math.floor(withoutTop / RADIX),
    left: (withoutTop % RADIX) * BOX_STEP,
    top: (withoutRight % RADIX) * BOX_STEP,
    right: (withoutBottom % RADIX) * BOX_STEP,
    bottom: (packedValue % RADIX) * BOX_STEP,
  };
}
