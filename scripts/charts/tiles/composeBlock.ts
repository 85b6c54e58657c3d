import { groupBy } from 'es-toolkit';
import simplify from 'simplify-js';

import { FIRST_DEPTH_INDEX, LAND_INDEX, SURFACES } from '../features/chartContent';
import type { ChartContent, LineGroup } from '../features/chartContent';
import {
  closeRing,
  keepLinesInside,
  keepLinesOutside,
  measureLength,
  offsetRegion,
  uniteRegions,
} from '../geometry';
import type { Path, Region } from '../geometry';
import { UNITS_PER_POINT } from '../units';
import { joinLines } from './joinLines';
import { partitionSurfaces } from './partitionSurfaces';
import { thinPoints } from './thinPoints';

/** A line this close to the edge of a region runs along it. */
const EDGE_WIDTH = 0.3 * UNITS_PER_POINT;
const SHORE_WIDTH = 7 * UNITS_PER_POINT;
const MIN_LINE_LENGTH = 4 * UNITS_PER_POINT;
const MIN_CONTOUR_LENGTH = 16 * UNITS_PER_POINT;

/** A stroke hides this much difference between a line and the edge of the area under it. */
const STROKE_TOLERANCE = 0.3 * UNITS_PER_POINT;

/** Returns each edge between two depth bands once. */
function traceContours(surfaces: Region[]): Path[] {
  const bands = surfaces.slice(FIRST_DEPTH_INDEX);
  const widenedBands = bands.map(band => offsetRegion(band, EDGE_WIDTH));
  return bands.flatMap((band, index) =>
    keepLinesInside(band.map(closeRing), widenedBands.slice(0, index).flat()),
  );
}

function simplifyLineGroup({ kind, paths }: LineGroup): LineGroup {
  const minLength = kind === 'contour' ? MIN_CONTOUR_LENGTH : MIN_LINE_LENGTH;
  return {
    kind,
    paths: joinLines(paths)
      .filter(path => measureLength(path) >= minLength)
      .map(path => simplify(path, STROKE_TOLERANCE, true)),
  };
}

/** Combines the generalized parts of the cells in one block into what its tiles show. */
export function composeBlock(fragments: ChartContent[], zoom: number): ChartContent {
  const overlappingSurfaces = SURFACES.map((_, index) =>
    fragments.flatMap(fragment => fragment.surfaces[index]),
  );
  const surfaces = partitionSurfaces(overlappingSurfaces);
  const land = surfaces[LAND_INDEX];
  const interior = offsetRegion(uniteRegions(...overlappingSurfaces), -UNITS_PER_POINT);
  const widenedLand = offsetRegion(land, EDGE_WIDTH);

  const groupsByKind = groupBy(
    fragments.flatMap(({ lineGroups }) => lineGroups),
    ({ kind }) => kind,
  );
  const lineGroups: LineGroup[] = [
    { kind: 'coastline', paths: keepLinesInside(land.map(closeRing), interior) },
    { kind: 'contour', paths: traceContours(surfaces) },
    ...Object.values(groupsByKind).map(groups => ({
      kind: groups[0].kind,
      paths: keepLinesOutside(
        groups.flatMap(({ paths }) => paths),
        widenedLand,
      ),
    })),
  ];
  const points = fragments.flatMap(fragment => fragment.points);
  return {
    surfaces,
    lineGroups: lineGroups.map(simplifyLineGroup),
    points: thinPoints(points, zoom, offsetRegion(land, SHORE_WIDTH)),
  };
}
