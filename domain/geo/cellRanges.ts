const GEOHASH_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';

interface CellRange {
  firstCell: string;
  lastCell: string;
}

function isNextCell(cell: string, candidate: string): boolean {
  const nextCharacter = GEOHASH_ALPHABET.charAt(GEOHASH_ALPHABET.indexOf(cell.slice(-1)) + 1);
  return candidate === cell.slice(0, -1) + nextCharacter;
}

/** Joins consecutive geohashes into inclusive ranges, which cover exactly `sortedCells`. */
export function listCellRanges(sortedCells: string[]): CellRange[] {
  const ranges: CellRange[] = [];
  for (const cell of sortedCells) {
    const lastRange = ranges.at(-1);
    if (lastRange !== undefined && isNextCell(lastRange.lastCell, cell)) {
      lastRange.lastCell = cell;
    } else {
      ranges.push({ firstCell: cell, lastCell: cell });
    }
  }
  return ranges;
}
