import { calculateBearingDeg, calculateDistanceM } from '../geo/geodesy';
import { SECOND_MS } from '../time';
import { MPH_PER_MPS } from '../units';
import type { FilteredFix, LocationFix } from './position';
import { isMoving } from './uploadInterval';

/** Over a shorter step, receiver noise inflates both distance and calculated speed. */
const MIN_STEP_DURATION_S = 13;
/** A fast boat completes a step early, at this displacement. */
const MAX_STEP_DISTANCE_M = 50;
export const MAX_BOAT_SPEED_MPS = 60;
const DRIFT_SPEED_MPS = 1;
const SPEED_GAIN_FACTOR = 1.5;
const SPEED_GAIN_MPS = 5;

/** Consecutive fixes that one boat can have produced. Movement is measured in steps. */
export interface FixSequence {
  fixCount: number;
  lastFix: LocationFix;
  /** The start of the current step. */
  stepOrigin: LocationFix;
  /** The length of the step that `lastFix` completed, or 0. */
  stepDistanceM: number;
  speedMps: number | null;
  headingDeg: number | null;
}

export interface AcceptedFix {
  fix: FilteredFix;
  /** What this fix adds to the distance travelled. */
  distanceM: number;
  /** False for the first fix of a sequence: the path that led to it is unknown. */
  isContinuous: boolean;
  /** True when the device gave no speed, so that `fix.speedMph` comes from positions. */
  isSpeedCalculated?: boolean;
}

function calculateElapsedS(from: LocationFix, to: LocationFix): number {
  return (to.recordedAt - from.recordedAt) / SECOND_MS;
}

export function startSequence(fix: LocationFix): FixSequence {
  const { speedMps, headingDeg } = fix;
  return { fixCount: 1, lastFix: fix, stepOrigin: fix, stepDistanceM: 0, speedMps, headingDeg };
}

/** Uses the device speed, or the step's distance over its duration when `fix.speedMps` is null. */
export function extendSequence(sequence: FixSequence, fix: LocationFix): FixSequence {
  const { stepOrigin } = sequence;
  const distanceM = calculateDistanceM(stepOrigin, fix);
  const elapsedS = calculateElapsedS(stepOrigin, fix);
  const isReportedMoving = fix.speedMps !== null && isMoving(fix.speedMps * MPH_PER_MPS);
  const jitterRadiusM = isReportedMoving ? 0 : Math.max(stepOrigin.accuracyM, fix.accuracyM);
  const extended: FixSequence = {
    fixCount: sequence.fixCount + 1,
    lastFix: fix,
    stepOrigin,
    stepDistanceM: 0,
    speedMps: fix.speedMps ?? sequence.speedMps,
    headingDeg: fix.headingDeg ?? sequence.headingDeg,
  };

  if (elapsedS < MIN_STEP_DURATION_S && distanceM < MAX_STEP_DISTANCE_M) {
    return extended;
  }
  if (distanceM <= jitterRadiusM) {
    // Jitter can lower a calculated speed, but never raise it.
    const speedMps = fix.speedMps ?? Math.min(sequence.speedMps ?? 0, distanceM / elapsedS);
    return { ...extended, speedMps, headingDeg: fix.headingDeg };
  }
  return {
    ...extended,
    stepOrigin: fix,
    stepDistanceM: distanceM,
    speedMps: fix.speedMps ?? distanceM / elapsedS,
    headingDeg: fix.headingDeg ?? calculateBearingDeg(stepOrigin, fix),
  };
}

/**
 * Returns whether the boat of `sequence` can be at `fix`. Acceleration is allowed for only since
 * `previousFix`, the last one received, so that a burst of outliers does not widen the range.
 */
export function canReachFix(
  { lastFix, speedMps }: FixSequence,
  fix: LocationFix,
  previousFix: LocationFix,
  assumedSpeedMps: number,
): boolean {
  const boatSpeedMps = Math.max(speedMps ?? assumedSpeedMps, fix.speedMps ?? 0, DRIFT_SPEED_MPS);
  const rangeM =
    boatSpeedMps * SPEED_GAIN_FACTOR * calculateElapsedS(lastFix, fix) +
    SPEED_GAIN_MPS * calculateElapsedS(previousFix, fix);
  const maxRangeM = MAX_BOAT_SPEED_MPS * calculateElapsedS(lastFix, fix);
  const uncertaintyM = lastFix.accuracyM + fix.accuracyM;
  return calculateDistanceM(lastFix, fix) <= Math.min(rangeM, maxRangeM) + uncertaintyM;
}

/** Replaces a negative or impossible speed or heading, such as the -1 of iOS, with null. */
export function normalizeFix(fix: LocationFix): LocationFix {
  const { speedMps, headingDeg } = fix;
  return {
    ...fix,
    speedMps:
      speedMps !== null && speedMps >= 0 && speedMps <= MAX_BOAT_SPEED_MPS ? speedMps : null,
    headingDeg: headingDeg !== null && headingDeg >= 0 && headingDeg <= 360 ? headingDeg : null,
  };
}

export function getAcceptedFix(sequence: FixSequence): AcceptedFix {
  const { lat, lon, accuracyM, recordedAt } = sequence.lastFix;
  const speedMph = (sequence.speedMps ?? 0) * MPH_PER_MPS;
  return {
    fix: { lat, lon, speedMph, headingDeg: sequence.headingDeg, accuracyM, recordedAt },
    distanceM: sequence.stepDistanceM,
    isContinuous: sequence.fixCount > 1,
    isSpeedCalculated: sequence.lastFix.speedMps === null && sequence.speedMps !== null,
  };
}
