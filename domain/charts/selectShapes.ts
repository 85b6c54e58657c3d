import { sumBy } from 'es-toolkit';

import { doBoxesOverlap, expandBox } from './box';
import type { ChartLineKind, ChartSurface } from './chartFeatures';
import { MAX_SHAPE_COUNT, MAX_VERTEX_COUNT } from './chartScene';
import type { ChartArea, ChartLayers, ChartLine } from './chartScene';
import type { ChartTile, TileShape } from './chartTile';
import type { VisibleTile } from './visibleTiles';

/** Shapes this many points outside the viewport are kept, for strokes and the start of a pan. */
const VIEWPORT_MARGIN = 16;

/** Areas may take this much of the scene, and lines take the rest. */
const MAX_AREA_COUNT = 320;
const MAX_AREA_VERTEX_COUNT = 11_500;

const AREA_KINDS: { kind: ChartSurface['kind']; layer: keyof ChartLayers }[] = [
  { kind: 'depth', layer: 'depthAreas' },
  { kind: 'unsurveyed', layer: 'depthAreas' },
  { kind: 'drying', layer: 'depthAreas' },
  { kind: 'land', layer: 'land' },
];

/** When not all lines fit, those with the lowest size times `weight` are omitted. */
const LINE_KINDS: { kind: ChartLineKind; layer: keyof ChartLayers; weight: number }[] = [
  { kind: 'contour', layer: 'contours', weight: 1 },
  { kind: 'coastline', layer: 'land', weight: 16 },
  { kind: 'pier', layer: 'structures', weight: 3 },
  { kind: 'bridge', layer: 'structures', weight: 64 },
  { kind: 'anchorage', layer: 'traffic', weight: 4 },
  { kind: 'ferryRoute', layer: 'traffic', weight: 4 },
  { kind: 'trafficLane', layer: 'traffic', weight: 8 },
  { kind: 'foulArea', layer: 'hazards', weight: 3 },
  { kind: 'restrictedArea', layer: 'hazards', weight: 8 },
];

function findVisibleShapes<Shape>(
  { tile, viewBox, scale }: VisibleTile,
  getShapes: (tile: ChartTile) => TileShape<Shape>[],
): TileShape<Shape>[] {
  const box = expandBox(viewBox, VIEWPORT_MARGIN / scale);
  return getShapes(tile).filter(shape => doBoxesOverlap(shape.summary, box));
}

export function countAreaVertices(areas: ChartArea[]): number {
  return areas.reduce(
    (count, { coordinates, holes }) =>
      holes.reduce((sum, hole) => sum + hole.length, count + coordinates.length),
    0,
  );
}

/** Returns null when the areas exceed their budget: omitting one could hide a shoal. */
export function selectAreas(visibleTiles: VisibleTile[], layers: ChartLayers): ChartArea[] | null {
  const shapes = AREA_KINDS.filter(({ layer }) => layers[layer]).flatMap(({ kind }) =>
    visibleTiles.flatMap(visibleTile =>
      findVisibleShapes(visibleTile, tile => tile.getAreas(kind)),
    ),
  );
  const isWithinBudget =
    shapes.length <= MAX_AREA_COUNT &&
    sumBy(shapes, ({ summary }) => summary.vertexCount) <= MAX_AREA_VERTEX_COUNT;
  return isWithinBudget ? shapes.map(shape => shape.decode()) : null;
}

/** Returns the most prominent lines that fit in the scene beside `areas`. */
export function selectLines(
  visibleTiles: VisibleTile[],
  layers: ChartLayers,
  areas: ChartArea[],
): ChartLine[] {
  const candidates = LINE_KINDS.filter(({ layer }) => layers[layer]).flatMap(({ kind, weight }) =>
    visibleTiles.flatMap(visibleTile =>
      findVisibleShapes(visibleTile, tile => tile.getLines(kind)).map(shape => {
        const { left, top, right, bottom } = shape.summary;
        return { shape, prominence: (right - left + bottom - top) * visibleTile.scale * weight };
      }),
    ),
  );
  candidates.sort((a, b) => b.prominence - a.prominence);

  const lines: ChartLine[] = [];
  let vertexCount = countAreaVertices(areas);
  for (const { shape } of candidates.slice(0, MAX_SHAPE_COUNT - areas.length)) {
    if (vertexCount + shape.summary.vertexCount <= MAX_VERTEX_COUNT) {
      vertexCount += shape.summary.vertexCount;
      lines.push(shape.decode());
    }
  }
  return lines;
}
