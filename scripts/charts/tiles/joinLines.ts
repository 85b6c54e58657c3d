import { getPointKey, measureLength } from '../geometry';
import type { Path, Point } from '../geometry';

/** Joins lines that meet end to end. */
export function joinLines(lines: Path[]): Path[] {
  const linesByEnd = new Map<string, Path>();
  const joinedLines = new Set<Path>();

  function extendLine(line: Path): Path {
    const endKey = getPointKey(line[line.length - 1]);
    const next = linesByEnd.get(endKey);
    if (!next || !joinedLines.delete(next)) {
      return line;
    }
    return [...line, ...(getPointKey(next[0]) === endKey ? next : next.toReversed()).slice(1)];
  }

  for (const line of lines) {
    const joinedLine = extendLine(extendLine(line.toReversed()).toReversed());
    joinedLines.add(joinedLine);
    linesByEnd.set(getPointKey(joinedLine[0]), joinedLine);
    linesByEnd.set(getPointKey(joinedLine[joinedLine.length - 1]), joinedLine);
  }
  return [...joinedLines];
}

function measureSegmentDistance(point: Point, start: Point, end: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const projection =
    ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(start.x + fraction * dx - point.x, start.y + fraction * dy - point.y);
}

/** Inserts a trip along `branch` and back into `trunk`, when `branch` starts on it. */
function insertBranch(trunk: Path, branch: Path, tolerance: number): boolean {
  const index = trunk.findIndex(
    (end, endIndex) =>
      endIndex > 0 && measureSegmentDistance(branch[0], trunk[endIndex - 1], end) <= tolerance,
  );
  if (index > 0) {
    trunk.splice(index, 0, ...branch, ...branch.toReversed().slice(1));
  }
  return index > 0;
}

/**
 * Merges each line that ends within `tolerance` of a longer one into it, so a dock with its finger
 * piers is one shape instead of dozens.
 */
export function mergeBranches(lines: Path[], tolerance: number): Path[] {
  const trunks: Path[] = [];
  for (const line of lines.toSorted((a, b) => measureLength(b) - measureLength(a))) {
    const reversedLine = line.toReversed();
    const isMerged = trunks.some(
      trunk => insertBranch(trunk, line, tolerance) || insertBranch(trunk, reversedLine, tolerance),
    );
    if (!isMerged) {
      trunks.push([...line]);
    }
  }
  return trunks;
}
