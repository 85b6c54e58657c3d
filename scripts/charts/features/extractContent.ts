import { intersectRegions, isPointInRegion, keepLinesInside, offsetRegion } from '../geometry';
import type { Region } from '../geometry';
import type { S57Feature } from '../source/s57';
import { extractAids } from './aids';
import type { ChartContent } from './chartContent';
import { extractSoundings } from './depths';
import { extractHazards } from './hazards';
import { extractLineGroups } from './lines';
import type { PlacePoint } from './placeNames';
import { extractSurfaces } from './surfaces';
import { extractZoneSymbols } from './zones';

/** Source units. An outline this close to the edge of a cell is only where the cell cut its area. */
const CELL_EDGE_WIDTH = 3;

/** Returns what a cell shows inside `coverage`, in source units. */
export function extractContent(
  features: S57Feature[],
  placeNames: PlacePoint[],
  coverage: Region,
): ChartContent {
  const interior = offsetRegion(coverage, -CELL_EDGE_WIDTH);
  return {
    surfaces: extractSurfaces(features).map(region => intersectRegions(region, coverage)),
    lineGroups: extractLineGroups(features).map(({ kind, paths }) => ({
      kind,
      paths: keepLinesInside(paths, interior),
    })),
    points: [
      ...extractAids(features),
      ...extractHazards(features),
      ...extractZoneSymbols(features, coverage),
      ...extractSoundings(features),
      ...placeNames,
    ].filter(({ position }) => isPointInRegion(position, coverage)),
  };
}
