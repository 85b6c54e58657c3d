import { isEqual } from 'es-toolkit';

import type { Position } from '../position/position';

export type PositionsByUserId = Record<string, Position>;
/** The query result of each cell, or null while the server has not confirmed one. */
export type CellResults = Record<string, Position[] | null>;

/**
 * Replaces the `cachedPositions` of every confirmed cell and keeps those of the other cells. An
 * unchanged position keeps its object identity, so that its marker does not render again.
 */
export function mergeCellResults(
  cachedPositions: PositionsByUserId,
  results: CellResults,
): PositionsByUserId {
  const keptPositions = Object.values(cachedPositions).filter(
    ({ geohashCell }) => !results[geohashCell],
  );
  const receivedPositions = Object.values(results).flatMap(positions => positions ?? []);

  const merged: PositionsByUserId = {};
  for (const position of [...keptPositions, ...receivedPositions]) {
    const cachedPosition = cachedPositions[position.userId];
    merged[position.userId] = isEqual(cachedPosition, position) ? cachedPosition : position;
  }
  return merged;
}
