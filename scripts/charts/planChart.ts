import { getBoundsPaths } from 'clipper2-ts';
import { clamp, orderBy, range, uniqBy } from 'es-toolkit';

import { doBoxesOverlap, isPointInBox } from '../../domain/charts/box';
import type { ChartBounds } from '../../domain/charts/chartScene';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../domain/charts/tileFormat';
import { filterByClass, getRegion } from './features/featureGeometry';
import { mergePlaceNames } from './features/mergePlaceNames';
import { extractPlaceNames } from './features/placeNames';
import type { PlacePoint } from './features/placeNames';
import {
  createBoxRegion,
  intersectRegions,
  offsetRegion,
  subtractRegion,
  uniteRegions,
} from './geometry';
import type { Region } from './geometry';
import type { S57Cell } from './source/s57';
import { getBlockName, listCoveredBlocks } from './tiles/blocks';
import type { Block } from './tiles/blocks';
import { convertBoundsToBox } from './units';

/** The scale denominator of zoom 0, for the standard screen pixel of 0.28 mm. */
const ZOOM_0_SCALE = 559_082_264;

/** Source units. Adjacent cells can be this far apart, and no overview cell should show between. */
const CELL_GAP_WIDTH = 4;

const DATA_AVAILABLE_CATEGORY = 1;

/** What planning needs from a cell. It is small, so all summaries fit in memory. */
export interface CellSummary {
  name: string;
  scale: number;
  issuedAt: number;
  /** The highest tile zoom that the cell's detail justifies. */
  maxZoom: number;
  coverage: Region;
  placeNames: PlacePoint[];
}

export interface ChartPlan {
  /** The cells that show, each with its coverage cut to where it is the most detailed one. */
  cells: CellSummary[];
  placeNames: PlacePoint[];
  blocks: Block[];
}

/** A cancelled cell has no coverage. */
export function summarizeCell(name: string, cell: S57Cell, bounds: ChartBounds): CellSummary {
  const { scale, issuedAt } = cell;
  const features = cell.isCancelled ? [] : cell.features;
  const box = convertBoundsToBox(bounds);
  const maxZoom = clamp(
    Math.ceil(Math.log2(ZOOM_0_SCALE / scale)) + 1,
    MIN_TILE_ZOOM,
    MAX_TILE_ZOOM,
  );
  const dataRegion = filterByClass(features, 'M_COVR')
    .filter(({ attributes }) => attributes.CATCOV === DATA_AVAILABLE_CATEGORY)
    .flatMap(getRegion);
  const placeNames = extractPlaceNames(features, maxZoom)
    .filter(({ position }) => isPointInBox(position.x, position.y, box))
    .sort((a, b) => a.rank - b.rank);
  const coverage = intersectRegions(dataRegion, createBoxRegion(box));
  return { name, scale, issuedAt, maxZoom, coverage, placeNames };
}

function findExposedCoverage(coverage: Region, moreDetailedCells: CellSummary[]): Region {
  const box = getBoundsPaths(coverage);
  const masks = moreDetailedCells
    .map(cell => cell.coverage)
    .filter(mask => doBoxesOverlap(getBoundsPaths(mask), box));
  return subtractRegion(coverage, offsetRegion(uniteRegions(...masks), CELL_GAP_WIDTH));
}

export function planChart(summaries: CellSummary[]): ChartPlan {
  const sortedCells = orderBy(summaries, ['scale', 'issuedAt', 'name'], ['asc', 'desc', 'asc']);
  const placeNames = mergePlaceNames(sortedCells);
  const cells = sortedCells
    .map((cell, index) => {
      const coverage = findExposedCoverage(cell.coverage, sortedCells.slice(0, index));
      const box = getBoundsPaths(coverage);
      const cellPlaceNames = placeNames.filter(({ position }) =>
        isPointInBox(position.x, position.y, box),
      );
      return { ...cell, coverage, placeNames: cellPlaceNames };
    })
    .filter(({ coverage }) => coverage.length > 0);
  const blocks = cells.flatMap(({ coverage, maxZoom }) =>
    range(MIN_TILE_ZOOM, maxZoom + 1).flatMap(zoom => listCoveredBlocks(coverage, zoom)),
  );
  return { cells, placeNames, blocks: uniqBy(blocks, getBlockName) };
}
