import { doBoxesOverlap, type Box } from '../../../domain/charts/box';
import type { WorldPoint } from '../../../domain/geo/viewport';

export const BOAT_LABEL_HEIGHT = 22;

/** In order of preference. */
const LABEL_SIDES = ['below', 'above', 'right', 'left'] as const;
/** The opaque part of a symbol. A label may cover the halo or heading pointer around it. */
const SYMBOL_CORE_SIZE = 32;

export type LabelSide = (typeof LABEL_SIDES)[number];

/** Sizes are in screen points. */
export interface MarkerSize {
  symbolSize: number;
  labelWidth: number;
}

interface LabeledBoat extends MarkerSize {
  userId: string;
  center: WorldPoint;
}

export function createCenteredBox({ x, y }: WorldPoint, width: number, height = width): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

export function createSymbolBox(center: WorldPoint): Box {
  return createCenteredBox(center, SYMBOL_CORE_SIZE);
}

function createLabelBox({ x, y }: WorldPoint, size: MarkerSize, side: LabelSide): Box {
  const offsetX = (size.symbolSize + size.labelWidth) / 2;
  const offsetY = (size.symbolSize + BOAT_LABEL_HEIGHT) / 2;
  const centers: Record<LabelSide, WorldPoint> = {
    below: { x, y: y + offsetY },
    above: { x, y: y - offsetY },
    right: { x: x + offsetX, y },
    left: { x: x - offsetX, y },
  };
  return createCenteredBox(centers[side], size.labelWidth, BOAT_LABEL_HEIGHT);
}

/** Returns the bounds of a symbol and its label, relative to the boat's position. */
export function calculateMarkerBounds(size: MarkerSize, side: LabelSide | null): Box {
  const origin = { x: 0, y: 0 };
  const symbol = createCenteredBox(origin, size.symbolSize);
  const label = side === null ? symbol : createLabelBox(origin, size, side);
  return {
    left: Math.min(symbol.left, label.left),
    top: Math.min(symbol.top, label.top),
    right: Math.max(symbol.right, label.right),
    bottom: Math.max(symbol.bottom, label.bottom),
  };
}

/**
 * Returns, by user id, the first side where a label overlaps no symbol, obstacle or earlier label,
 * or null when there is none. `boats` is in order of priority.
 */
export function chooseLabelSides(
  boats: LabeledBoat[],
  obstacles: Box[],
): Record<string, LabelSide | null> {
  const occupiedBoxes = [...obstacles, ...boats.map(({ center }) => createSymbolBox(center))];
  const sides: Record<string, LabelSide | null> = {};
  for (const boat of boats) {
    const freeSide = LABEL_SIDES.find(side => {
      const labelBox = createLabelBox(boat.center, boat, side);
      return !occupiedBoxes.some(box => doBoxesOverlap(box, labelBox));
    });
    if (freeSide !== undefined) {
      occupiedBoxes.push(createLabelBox(boat.center, boat, freeSide));
    }
    sides[boat.userId] = freeSide ?? null;
  }
  return sides;
}
