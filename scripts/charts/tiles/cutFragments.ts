import { getBoundsPaths } from 'clipper2-ts';
import { groupBy, mapValues } from 'es-toolkit';

import { doBoxesOverlap } from '../../../domain/charts/box';
import type { ChartContent } from '../features/chartContent';
import { extractContent } from '../features/extractContent';
import type { CellSummary } from '../planChart';
import type { S57Feature } from '../source/s57';
import { getZoomDivisor } from '../units';
import { clipContent, getPaddedBlockBox } from './blocks';
import type { Block } from './blocks';
import { generalizeContent } from './generalize';

/** Yields the generalized part of one cell in each of the `blocks` that it reaches. */
export function* cutFragments(
  cell: CellSummary,
  features: S57Feature[],
  blocks: Block[],
): Generator<{ block: Block; fragment: ChartContent }> {
  const content = extractContent(features, cell.placeNames, cell.coverage);
  const cellBox = getBoundsPaths(cell.coverage);
  const nearbyBlocks = blocks.filter(block =>
    doBoxesOverlap(
      cellBox,
      mapValues(getPaddedBlockBox(block), value => value * getZoomDivisor(block.zoom)),
    ),
  );
  for (const zoomBlocks of Object.values(groupBy(nearbyBlocks, ({ zoom }) => zoom))) {
    const generalizedContent = generalizeContent(content, zoomBlocks[0].zoom, cell.maxZoom);
    for (const block of zoomBlocks) {
      const fragment = clipContent(generalizedContent, getPaddedBlockBox(block));
      if (fragment.surfaces.some(region => region.length > 0)) {
        yield { block, fragment };
      }
    }
  }
}
