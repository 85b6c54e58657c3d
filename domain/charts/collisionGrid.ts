import { doBoxesOverlap } from './box';
import type { Box } from './box';

const ROW_HEIGHT = 32;

/** The screen boxes that markers occupy, indexed by row. */
export class CollisionGrid {
  private readonly rows = new Map<number, Box[]>();

  /** Occupies `box` and returns true, unless it overlaps an occupied box. */
  reserveBox(box: Box): boolean {
    const firstRow = Math.floor(box.top / ROW_HEIGHT);
    const lastRow = Math.floor(box.bottom / ROW_HEIGHT);
    for (let row = firstRow; row <= lastRow; row++) {
      for (const other of this.rows.get(row) ?? []) {
        if (doBoxesOverlap(box, other)) {
          return false;
        }
      }
    }
    for (let row = firstRow; row <= lastRow; row++) {
      const boxes = this.rows.get(row) ?? [];
      boxes.push(box);
      this.rows.set(row, boxes);
    }
    return true;
  }
}
