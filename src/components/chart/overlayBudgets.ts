import { sumBy } from 'es-toolkit';

import {
  MAX_SHAPE_COUNT,
  MAX_VERTEX_COUNT,
  type ChartScene,
} from '../../../domain/charts/chartScene';
import { countAreaVertices } from '../../../domain/charts/selectShapes';
import type { MapOverlay } from '../../store/slices/mapSlice';

interface ShapeBudget {
  shapeCount: number;
  vertexCount: number;
}

/** Parts of the viewport's budget. Together they fit beside the most areas that a scene can have. */
export const ALERT_OUTLINE_BUDGET: ShapeBudget = { shapeCount: 60, vertexCount: 2500 };
export const COURSE_VECTOR_BUDGET: ShapeBudget = { shapeCount: 20, vertexCount: 40 };

/** Returns the lines that fit in `budget`. `lines` is in order of priority. */
export function limitLines<Line extends { coordinates: unknown[] }>(
  lines: Line[],
  budget: ShapeBudget,
): Line[] {
  const keptLines: Line[] = [];
  let vertexCount = 0;
  for (const line of lines.slice(0, budget.shapeCount)) {
    if (vertexCount + line.coordinates.length <= budget.vertexCount) {
      vertexCount += line.coordinates.length;
      keptLines.push(line);
    }
  }
  return keptLines;
}

/** Omits the scene's least prominent lines to free the budgets of the enabled `overlays`. */
export function reserveOverlayBudgets(
  scene: ChartScene,
  overlays: Record<MapOverlay, boolean>,
): ChartScene {
  const usedBudgets = [
    { shapeCount: scene.areas.length, vertexCount: countAreaVertices(scene.areas) },
    ...(overlays.weather ? [ALERT_OUTLINE_BUDGET] : []),
    ...(overlays.traffic ? [COURSE_VECTOR_BUDGET] : []),
  ];
  const lines = limitLines(scene.lines, {
    shapeCount: MAX_SHAPE_COUNT - sumBy(usedBudgets, ({ shapeCount }) => shapeCount),
    vertexCount: MAX_VERTEX_COUNT - sumBy(usedBudgets, ({ vertexCount }) => vertexCount),
  });
  return { ...scene, lines };
}
