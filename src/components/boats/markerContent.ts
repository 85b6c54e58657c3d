import { formatSpeed, joinMeasurement } from '../../../domain/format/measurements';
import { formatDuration } from '../../../domain/format/time';
import { isPositionStale } from '../../../domain/nearby/nearby';
import type { Position } from '../../../domain/position/position';

/** Each new heading redraws the marker's bitmap. */
const HEADING_STEP_DEG = 5;

/** Everything in a marker's bitmap that depends on the boat's position or its age. */
export interface MarkerContent {
  displayName: string;
  /** Examples: `7.4 mph`, and `2.0 mph · 7 min` when stale. */
  detail: string;
  headingDeg: number | null;
  isStale: boolean;
}

export function createMarkerContent(position: Position, now: number): MarkerContent {
  const { displayName, headingDeg, speedMph, recordedAt } = position;
  const isStale = isPositionStale(position, now);
  const speed = joinMeasurement(formatSpeed(speedMph));
  return {
    displayName,
    detail: isStale ? `${speed} · ${formatDuration(now - recordedAt)}` : speed,
    headingDeg:
      headingDeg === null ? null : Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG,
    isStale,
  };
}
