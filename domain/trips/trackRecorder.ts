import { round } from 'es-toolkit';

import type { AcceptedFix } from '../position/fixSequence';
import type { FilteredFix } from '../position/position';
import { isFixDue } from '../position/uploadInterval';
import { MINUTE_MS } from '../time';
import { METERS_PER_NAUTICAL_MILE } from '../units';
import {
  addCalculatedSpeed,
  addDeviceSpeed,
  getMaxSpeedMph,
  type MaxSpeedTracker,
} from './maxSpeed';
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
  maxSpeed: MaxSpeedTracker;
}

export interface TrackRecorder {
  totals: TripTotals;
  segment: OpenSegment | null;
}

export interface RecorderResult extends TrackRecorder {
  newPoints: TrackPoint[];
}

function startSegment(fix: FilteredFix, maxSpeed: MaxSpeedTracker): OpenSegment {
  return { lastFix: fix, lastPointAt: null, maxSpeed };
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
    segment: { ...segment, lastPointAt: lastFix.recordedAt },
    newPoints: [...newPoints, point],
  };
}

function addMovement(totals: TripTotals, distanceM: number, maxSpeed: MaxSpeedTracker): TripTotals {
  return {
    pointCount: totals.pointCount,
    distanceNm: totals.distanceNm + distanceM / METERS_PER_NAUTICAL_MILE,
    maxSpeedMph: getMaxSpeedMph(maxSpeed),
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
  const { fix, distanceM, isContinuous, isSpeedCalculated } = accepted;
  const addSpeed = isSpeedCalculated ? addCalculatedSpeed : addDeviceSpeed;
  if (segment === null || !isContinuous) {
    const maxSpeed = { confirmedMph: recorder.totals.maxSpeedMph, samples: [] };
    return { ...closeSegment(recorder), segment: startSegment(fix, addSpeed(maxSpeed, fix)) };
  }

  const maxSpeed = addSpeed(segment.maxSpeed, fix);
  const totals = addMovement(recorder.totals, distanceM, maxSpeed);
  const moved: RecorderResult = { totals, segment, newPoints: [] };
  if (fix.recordedAt - segment.lastFix.recordedAt > MAX_FIX_INTERVAL_MS) {
    return appendLastFix(appendLastFix(moved, segment), startSegment(fix, maxSpeed));
  }

  const result = segment.lastPointAt === null ? appendLastFix(moved, segment) : moved;
  const lastPointAt = segment.lastPointAt ?? segment.lastFix.recordedAt;
  const extendedSegment: OpenSegment = { lastFix: fix, lastPointAt, maxSpeed };
  return isFixDue(fix, lastPointAt)
    ? appendLastFix(result, extendedSegment)
    : { ...result, segment: extendedSegment };
}
