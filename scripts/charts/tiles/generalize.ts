import { area, stripDuplicates } from 'clipper2-ts';
import simplify from 'simplify-js';

import type { ChartLineKind } from '../../../domain/charts/chartFeatures';
import { MIN_HARBOR_ZOOM } from '../../../domain/charts/tileFormat';
import { FIRST_DEPTH_INDEX } from '../features/chartContent';
import type { ChartContent } from '../features/chartContent';
import { bufferLines, closeRing, offsetRegion, uniteRegions } from '../geometry';
import type { Path, Point, Region } from '../geometry';
import { getZoomDivisor, UNITS_PER_POINT } from '../units';

/** An overview has far more shoreline on the screen, so it is simplified more. */
const OVERVIEW_TOLERANCES = { shore: 0.55 * UNITS_PER_POINT, depth: 1.1 * UNITS_PER_POINT };
const HARBOR_TOLERANCES = { shore: 0.35 * UNITS_PER_POINT, depth: 0.65 * UNITS_PER_POINT };
const FIRST_PASS_SHARE = 0.3;
const LINE_TOLERANCE = 0.5 * UNITS_PER_POINT;

/** Islets or shoals up to this size are joined across gaps of up to this many tolerances. */
const MAX_CLUSTERED_AREA = 30 * UNITS_PER_POINT ** 2;
const MAX_CLUSTER_GAP = 4.5;

const MIN_LINE_ZOOMS: Partial<Record<ChartLineKind, number>> = {
  pier: 13,
  bridge: 10,
  restrictedArea: 11,
  foulArea: 14,
  trafficLane: 8,
  ferryRoute: 11,
  anchorage: 11,
};

function roundPoint({ x, y }: Point): Point {
  return { x: Math.round(x), y: Math.round(y) };
}

/** Moves the boundary outward by `distance`, after removing the detail below `tolerance`. */
function widenRegion(region: Region, tolerance: number, distance: number): Region {
  const rings: Region = [];
  const collapsedRings: Path[] = [];
  for (const ring of region) {
    const outline = simplify(closeRing(ring), tolerance, true).map(roundPoint);
    if (area(outline) * area(ring) > 0) {
      rings.push(outline.slice(1));
    } else if (area(ring) > 0) {
      collapsedRings.push(stripDuplicates(outline, false));
    }
  }
  return [...offsetRegion(rings, distance), ...bufferLines(collapsedRings, distance)];
}

function clusterSmallRings(region: Region, tolerance: number): Region {
  const radius = (MAX_CLUSTER_GAP * tolerance) / 2;
  const smallRings = region.filter(ring => area(ring) > 0 && area(ring) <= MAX_CLUSTERED_AREA);
  return offsetRegion(offsetRegion(smallRings, radius), -radius);
}

/**
 * Returns a simpler region that contains `region`. It is simplified before widening, for speed, and
 * again after its parts have merged. Each pass can move the boundary inward by its tolerance, so
 * the region is widened by their sum.
 */
export function simplifyOutward(region: Region, tolerance: number): Region {
  const firstTolerance = tolerance * FIRST_PASS_SHARE;
  const widenedRegion = uniteRegions(
    widenRegion(region, firstTolerance, firstTolerance + tolerance),
  );
  const rings = uniteRegions(widenedRegion, clusterSmallRings(widenedRegion, tolerance));
  return uniteRegions(rings.map(ring => simplify(closeRing(ring), tolerance, true)));
}

/** Converts a cell's content to the tile units of `zoom`. At its `maxZoom` nothing is omitted. */
export function generalizeContent(
  content: ChartContent,
  zoom: number,
  maxZoom: number,
): ChartContent {
  const divisor = getZoomDivisor(zoom);
  const tolerances = zoom < MIN_HARBOR_ZOOM ? OVERVIEW_TOLERANCES : HARBOR_TOLERANCES;
  const scalePoint = ({ x, y }: Point): Point => ({ x: x / divisor, y: y / divisor });
  const isShown = (minZoom = 0): boolean => zoom >= Math.min(minZoom, maxZoom);
  return {
    surfaces: content.surfaces.map((region, index) =>
      simplifyOutward(
        region.map(ring => ring.map(scalePoint)),
        index < FIRST_DEPTH_INDEX ? tolerances.shore : tolerances.depth,
      ),
    ),
    lineGroups: content.lineGroups
      .filter(({ kind }) => isShown(MIN_LINE_ZOOMS[kind]))
      .map(({ kind, paths }) => ({
        kind,
        paths: paths.map(path =>
          simplify(path.map(scalePoint), LINE_TOLERANCE, true).map(roundPoint),
        ),
      })),
    points: content.points
      .filter(({ minZoom }) => isShown(minZoom))
      .map(point => ({
        ...point,
        position: roundPoint(scalePoint(point.position)),
        isRequired: zoom >= maxZoom && ['aid', 'hazard'].includes(point.feature.kind),
      })),
  };
}
