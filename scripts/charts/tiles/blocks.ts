/** Tiles are generalized in square blocks, so that a shape looks the same in each of its tiles. */
import { getBounds, Rect64Utils } from 'clipper2-ts';
import { range } from 'es-toolkit';

import { doBoxesOverlap, expandBox, isPointInBox } from '../../../domain/charts/box';
import type { Box } from '../../../domain/charts/box';
import { TILE_EXTENT } from '../../../domain/charts/tileFormat';
import type { TileAddress } from '../../../domain/charts/tileFormat';
import type { ChartContent } from '../features/chartContent';
import { createBoxRegion, intersectRegions, keepLinesInside } from '../geometry';
import type { Path, Region } from '../geometry';
import { getZoomDivisor, UNITS_PER_POINT } from '../units';

const TILES_PER_SIDE = 4;
const BLOCK_EXTENT = TILES_PER_SIDE * TILE_EXTENT;

/** A block sees this much of its neighbours, so both decide alike about shapes on their edge. */
const BLOCK_MARGIN = 64 * UNITS_PER_POINT;

export interface Block {
  zoom: number;
  column: number;
  row: number;
}

export function getBlockName({ zoom, column, row }: Block): string {
  return `${zoom}-${column}-${row}`;
}

function createSquare(column: number, row: number, size: number): Box {
  return {
    left: column * size,
    top: row * size,
    right: (column + 1) * size,
    bottom: (row + 1) * size,
  };
}

export function getPaddedBlockBox({ column, row }: Block): Box {
  return expandBox(createSquare(column, row, BLOCK_EXTENT), BLOCK_MARGIN);
}

export function getTileBox({ x, y }: TileAddress): Box {
  return createSquare(x, y, TILE_EXTENT);
}

export function listBlockTiles({ zoom, column, row }: Block): TileAddress[] {
  return range(TILES_PER_SIDE ** 2).map(index => ({
    zoom,
    x: column * TILES_PER_SIDE + (index % TILES_PER_SIDE),
    y: row * TILES_PER_SIDE + Math.floor(index / TILES_PER_SIDE),
  }));
}

/** Returns the blocks at `zoom` that share some area with `coverage`, which is in source units. */
export function listCoveredBlocks(coverage: Region, zoom: number): Block[] {
  const size = BLOCK_EXTENT * getZoomDivisor(zoom);
  const { left, top, right, bottom } = getBounds(coverage.flat());
  return range(Math.floor(top / size), Math.ceil(bottom / size))
    .flatMap(row =>
      range(Math.floor(left / size), Math.ceil(right / size)).map(column => ({
        zoom,
        column,
        row,
      })),
    )
    .filter(({ column, row }) => clipRegion(coverage, createSquare(column, row, size)).length > 0);
}

/** Applies `clip` only to the paths that cross the edge of `box`. */
function clipPaths(paths: Path[], box: Box, clip: (paths: Path[], mask: Region) => Path[]): Path[] {
  const innerPaths: Path[] = [];
  const crossingPaths: Path[] = [];
  for (const path of paths) {
    const pathBox = getBounds(path);
    if (Rect64Utils.containsRect(box, pathBox)) {
      innerPaths.push(path);
    } else if (doBoxesOverlap(box, pathBox)) {
      crossingPaths.push(path);
    }
  }
  return [
    ...innerPaths,
    ...(crossingPaths.length > 0 ? clip(crossingPaths, createBoxRegion(box)) : []),
  ];
}

function clipRegion(region: Region, box: Box): Region {
  return clipPaths(region, box, intersectRegions);
}

export function clipContent(
  { surfaces, lineGroups, points }: ChartContent,
  box: Box,
): ChartContent {
  return {
    surfaces: surfaces.map(region => clipRegion(region, box)),
    lineGroups: lineGroups.map(({ kind, paths }) => ({
      kind,
      paths: clipPaths(paths, box, keepLinesInside),
    })),
    points: points.filter(({ position }) => isPointInBox(position.x, position.y, box)),
  };
}
