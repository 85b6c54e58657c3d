import { round } from 'es-toolkit';

import type { AcceptedFix } from '../position/fixSequence';
import type { FilteredFix } from '../position/position';
import { isFixDue } from '../position/uploadInterval';
import { MINUTE_MS } from '../time';
import { METERS_PER_NAUTICAL_MILE } from '../units';
import type { TrackPoint } from './track';
import type { TripTotals } from './trip';

/** A longer loss of signal is drawn as a gap. Its straight-line distance still counts. */
const MAX_FIX_INTERVAL_MS = 5 * MINUTE_MS;
/** About 0.1 m. */
const COORDINATE_DECIMALS = 6;
const SPEED_DECIMALS = 2;

/** The unbroken part of the track that is being recorded. */
export interface OpenSegment {
  lastFix: FilteredFix;
  /** Null until a second fix confirms the first, which keeps a lone outlier out of the track. */
  lastPointAt: number | null;
}

export interface TrackRecorder {
  totals: TripTotals;
  segment: OpenSegment | null;
}

export interface RecorderResult extends TrackRecorder {
  newPoints: TrackPoint[];
}

/** Makes the segment's last fix a point, unless it already is one. */
function appendLastFix(result: RecorderResult, segment: OpenSegment): RecorderResult {
  const { totals, newPoints } = result;
  const { lastFix, lastPointAt } = segment;
  if (lastPointAt === lastFix.recordedAt) {
    return result;
  }
  const point: TrackPoint = {
    seq: totals.pointCount,
    lat: round(lastFix.lat, COORDINATE_DECIMALS),
    lon: round(lastFix.lon, COORDINATE_DECIMALS),
    speedMph: round(lastFix.speedMph, SPEED_DECIMALS),
    recordedAt: lastFix.recordedAt,
    isSegmentStart: lastPointAt === null,
  };
  return {
    totals: { ...totals, pointCount: totals.pointCount + 1 },
    segment: { lastFix, lastPointAt: lastFix.recordedAt },
    newPoints: [...newPoints, point],
  };
}

function addMovement(totals: TripTotals, distanceM: number, speedMph: number): TripTotals {
  return {
    pointCount: totals.pointCount,
    distanceNm: totals.distanceNm + distanceM / METERS_PER_NAUTICAL_MILE,
    maxSpeedMph: Math.max(totals.maxSpeedMph, speedMph),
  };
}

/** Ends the open segment at its last fix. Call it when recording pauses or the trip ends. */
export function closeSegment({ totals, segment }: TrackRecorder): RecorderResult {
  const result: RecorderResult = { totals, segment: null, newPoints: [] };
  if (segment === null || segment.lastPointAt === null) {
    return result;
  }
  return { ...appendLastFix(result, segment), segment: null };
}

/** Adds an accepted fix to the totals, and to the track when a point is due. */
export function recordFix(recorder: TrackRecorder, accepted: AcceptedFix): RecorderResult {
  const { segment } = recorder;
  const { fix, distanceM, isContinuous } = accepted;
  const newSegment: OpenSegment = { lastFix: fix, lastPointAt: null };
  if (segment === null || !isContinuous) {
    return { ...closeSegment(recorder), segment: newSegment };
  }

  const speedMph = Math.max(segment.lastFix.speedMph, fix.speedMph);
  const totals = addMovement(recorder.totals, distanceM, speedMph);
  const moved: RecorderResult = { totals, segment, newPoints: [] };
  if (fix.recordedAt - segment.lastFix.recordedAt > MAX_FIX_INTERVAL_MS) {
    return appendLastFix(appendLastFix(moved, segment), newSegment);
  }

  const result = segment.lastPointAt === null ? appendLastFix(moved, segment) : moved;
  const lastPointAt = segment.lastPointAt ?? segment.lastFix.recordedAt;
  const extendedSegment: OpenSegment = { lastFix: fix, lastPointAt };
  return isFixDue(fix, lastPointAt)
    ? appendLastFix(result, extendedSegment)
    : { ...result, segment: extendedSegment };
}
