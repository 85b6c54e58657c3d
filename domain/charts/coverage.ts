import type { ChartScene } from './chartScene';
import { COVERAGE_GRID_SIZE, TILE_EXTENT } from './tileFormat';
import type { VisibleTile } from './visibleTiles';

const SQUARE_SIZE = TILE_EXTENT / COVERAGE_GRID_SIZE;
const MIN_FULL_FRACTION = 0.99;

/** Returns the share of the viewport that lies in the square at `left` and `top`. */
function measureSquare({ viewBox }: VisibleTile, left: number, top: number, size: number): number {
  const width = Math.min(viewBox.right, left + size) - Math.max(viewBox.left, left);
  const height = Math.min(viewBox.bottom, top + size) - Math.max(viewBox.top, top);
  const viewArea = (viewBox.right - viewBox.left) * (viewBox.bottom - viewBox.top);
  return width > 0 && height > 0 ? (width * height) / viewArea : 0;
}

function measureCoveredFraction(visibleTile: VisibleTile): number {
  const mask = visibleTile.tile.getCoverageMask();
  if (!mask.includes('0')) {
    return measureSquare(visibleTile, 0, 0, TILE_EXTENT);
  }
  let fraction = 0;
  for (let index = 0; index < mask.length; index++) {
    if (mask[index] === '1') {
      const left = (index % COVERAGE_GRID_SIZE) * SQUARE_SIZE;
      const top = Math.floor(index / COVERAGE_GRID_SIZE) * SQUARE_SIZE;
      fraction += measureSquare(visibleTile, left, top, SQUARE_SIZE);
    }
  }
  return fraction;
}

export function classifyCoverage(visibleTiles: VisibleTile[]): ChartScene['coverage'] {
  const fraction = visibleTiles.reduce((sum, tile) => sum + measureCoveredFraction(tile), 0);
  if (fraction === 0) {
    return 'none';
  }
  return fraction >= MIN_FULL_FRACTION ? 'full' : 'partial';
}
