/** Integer plane geometry on Clipper2. */
import {
  area,
  booleanOp,
  booleanOpWithPolyTree,
  Clipper64,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  pointInPolygon,
  PointInPolygonResult,
  PolyTree64,
  Rect64Utils,
} from 'clipper2-ts';
import type { PolyPath64 } from 'clipper2-ts';
import { range, sumBy } from 'es-toolkit';

import type { Box } from '../../domain/charts/box';

export interface Point {
  x: number;
  y: number;
}

export type Path = Point[];

/** Rings, not closed. An outer ring has a positive area and a hole a negative one. */
export type Region = Path[];

/** A connected region: one outer ring, then its holes. */
export type Polygon = Path[];

export function getPointKey({ x, y }: Point): string {
  return `${x},${y}`;
}

export function createBoxRegion(box: Box): Region {
  return [Rect64Utils.asPath(box)];
}

export function uniteRegions(...regions: Region[]): Region {
  return booleanOp(ClipType.Union, regions.flat(), null, FillRule.NonZero);
}

export function subtractRegion(region: Region, subtrahend: Region): Region {
  return booleanOp(ClipType.Difference, region, subtrahend, FillRule.NonZero);
}

export function intersectRegions(region: Region, mask: Region): Region {
  return booleanOp(ClipType.Intersection, region, mask, FillRule.NonZero);
}

/** Moves the boundary outward by `distance`, or inward when it is negative. */
export function offsetRegion(region: Region, distance: number): Region {
  return inflatePaths(region, distance, JoinType.Miter, EndType.Polygon);
}

/** Returns the region within `distance` of `lines`. */
export function bufferLines(lines: Path[], distance: number): Region {
  return inflatePaths(lines, distance, JoinType.Miter, EndType.Square);
}

function getChildren(node: PolyPath64): PolyPath64[] {
  return range(node.count).map(index => node.child(index));
}

function collectPolygons(parent: PolyPath64): Polygon[] {
  return getChildren(parent).flatMap(outer => {
    const holes = getChildren(outer);
    return [[outer, ...holes].map(node => node.polygon ?? []), ...holes.flatMap(collectPolygons)];
  });
}

export function splitIntoPolygons(region: Region): Polygon[] {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Union, region, null, tree, FillRule.Positive);
  return collectPolygons(tree);
}

export function measureArea(region: Region): number {
  return region.reduce((sum, ring) => sum + area(ring), 0);
}

export function measureLength(line: Path): number {
  return line
    .slice(1)
    .reduce((sum, { x, y }, index) => sum + Math.hypot(x - line[index].x, y - line[index].y), 0);
}

export function closeRing(ring: Path): Path {
  return [...ring, ring[0]];
}

export function isPointInRegion(point: Point, region: Region): boolean {
  const enclosingRings = region.filter(
    ring => pointInPolygon(point, ring) !== PointInPolygonResult.IsOutside,
  );
  return sumBy(enclosingRings, ring => Math.sign(area(ring))) > 0;
}

function clipLines(clipType: ClipType, lines: Path[], region: Region): Path[] {
  const clippedLines: Path[] = [];
  if (lines.length > 0) {
    const clipper = new Clipper64();
    clipper.addOpenSubject(lines);
    clipper.addClip(region);
    clipper.execute(clipType, FillRule.NonZero, [], clippedLines);
  }
  return clippedLines;
}

export function keepLinesInside(lines: Path[], region: Region): Path[] {
  return clipLines(ClipType.Intersection, lines, region);
}

export function keepLinesOutside(lines: Path[], region: Region): Path[] {
  return clipLines(ClipType.Difference, lines, region);
}
