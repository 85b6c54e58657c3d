import { coordinatesSchema } from '../geo/coordinates';
import { calculateDistanceM } from '../geo/geodesy';
import { MINUTE_MS, SECOND_MS } from '../time';
import {
  canReachFix,
  extendSequence,
  getAcceptedFix,
  MAX_BOAT_SPEED_MPS,
  normalizeFix,
  startSequence,
  type AcceptedFix,
  type FixSequence,
} from './fixSequence';
import { isInFuture, resolveFixTime, type ReceiverOffset } from './fixTime';
import type { LocationFix } from './position';

/** A less accurate fix comes from cell towers or approximate location, and measures no movement. */
const MAX_PRECISE_ACCURACY_M = 100;
const COARSE_FIX_INTERVAL_MS = MINUTE_MS;
const SEQUENCE_TIMEOUT_MS = 30 * MINUTE_MS;
const MIN_CANDIDATE_FIX_COUNT = 3;
const CONFIRMING_FIX_COUNT = 6;
const CONFIRMING_DURATION_MS = 20 * SECOND_MS;
/** Assumed until a speed is known. A faster boat is accepted as a confirmed candidate. */
const TYPICAL_SPEED_MPS = 5;

/** Fixes that agree with each other but not with the accepted ones. One of the two is wrong. */
interface Candidate {
  sequence: FixSequence;
  heldFixes: AcceptedFix[];
}

export interface FixFilter {
  /** The time of the last fix before a pause or restart, which the device may deliver again. */
  resumedAfter: number;
  sequence: FixSequence | null;
  candidate: Candidate | null;
  receiverOffset: ReceiverOffset | null;
}

interface FilterResult {
  filter: FixFilter;
  /** Oldest first. Empty for a rejected fix, and several when a candidate is confirmed. */
  acceptedFixes: AcceptedFix[];
}

export function createFixFilter(resumedAfter = 0): FixFilter {
  return { resumedAfter, sequence: null, candidate: null, receiverOffset: null };
}

function isMalformed(fix: LocationFix): boolean {
  // Receivers without a position report (0, 0), and iOS reports a negative accuracy.
  const hasPosition = (fix.lat !== 0 || fix.lon !== 0) && fix.accuracyM >= 0;
  return !hasPosition || !coordinatesSchema.safeParse(fix).success;
}

function isCoarse(fix: LocationFix): boolean {
  return fix.accuracyM > MAX_PRECISE_ACCURACY_M;
}

function isExpired({ lastFix }: FixSequence, now: number): boolean {
  return now - lastFix.recordedAt > SEQUENCE_TIMEOUT_MS || isInFuture(lastFix.recordedAt, now);
}

function isOutOfOrder(fix: LocationFix, filter: FixFilter, now: number): boolean {
  const latestSequence = filter.candidate?.sequence ?? filter.sequence;
  const latestTime = latestSequence?.lastFix.recordedAt ?? filter.resumedAfter;
  // A latest time in the future means that the device clock was set back.
  return fix.recordedAt <= latestTime && !isInFuture(latestTime, now);
}

function isRedundantCoarseFix(fix: LocationFix, { lastFix }: FixSequence): boolean {
  return isCoarse(fix) && fix.recordedAt - lastFix.recordedAt < COARSE_FIX_INTERVAL_MS;
}

/** In time the accepted sequence can reach a burst of outliers too. The burst is still nearer. */
function continuesBurst(fix: LocationFix, burst: FixSequence, accepted: FixSequence): boolean {
  return (
    burst.fixCount > 1 &&
    calculateDistanceM(burst.lastFix, fix) < calculateDistanceM(accepted.lastFix, fix)
  );
}

function isConfirmed({ sequence, heldFixes }: Candidate, accepted: FixSequence): boolean {
  const { fixCount, lastFix } = sequence;
  const durationMs = lastFix.recordedAt - heldFixes[0].fix.recordedAt;
  const hasMajority = fixCount >= MIN_CANDIDATE_FIX_COUNT && fixCount > accepted.fixCount;
  return hasMajority || (fixCount >= CONFIRMING_FIX_COUNT && durationMs >= CONFIRMING_DURATION_MS);
}

function acceptSequence(
  filter: FixFilter,
  sequence: FixSequence,
  acceptedFixes: AcceptedFix[] = [getAcceptedFix(sequence)],
): FilterResult {
  return { filter: { ...filter, sequence, candidate: null }, acceptedFixes };
}

function createCandidate(sequence: FixSequence, earlierFixes: AcceptedFix[] = []): Candidate {
  return { sequence, heldFixes: [...earlierFixes, getAcceptedFix(sequence)] };
}

function filterCurrentFix(filter: FixFilter, fix: LocationFix, now: number): FilterResult {
  const { sequence, candidate } = filter;
  if (isOutOfOrder(fix, filter, now)) {
    return { filter, acceptedFixes: [] };
  }
  if (sequence === null || isExpired(candidate?.sequence ?? sequence, now)) {
    return acceptSequence(filter, startSequence(fix));
  }
  if (isRedundantCoarseFix(fix, sequence)) {
    return { filter, acceptedFixes: [] };
  }
  if (isCoarse(fix) || isCoarse(sequence.lastFix)) {
    return acceptSequence(filter, startSequence(fix));
  }
  const previousFix = (candidate?.sequence ?? sequence).lastFix;
  const isReachable = canReachFix(sequence, fix, previousFix, TYPICAL_SPEED_MPS);
  const extendsCandidate =
    candidate !== null &&
    canReachFix(candidate.sequence, fix, previousFix, MAX_BOAT_SPEED_MPS) &&
    (!isReachable || continuesBurst(fix, candidate.sequence, sequence));
  if (extendsCandidate) {
    const extended = createCandidate(extendSequence(candidate.sequence, fix), candidate.heldFixes);
    return isConfirmed(extended, sequence)
      ? acceptSequence(filter, extended.sequence, extended.heldFixes)
      : { filter: { ...filter, candidate: extended }, acceptedFixes: [] };
  }
  return isReachable
    ? acceptSequence(filter, extendSequence(sequence, fix))
    : { filter: { ...filter, candidate: createCandidate(startSequence(fix)) }, acceptedFixes: [] };
}

/** Passes one device reading, received at `now`, through the filter. */
export function filterFix(filter: FixFilter, fix: LocationFix, now: number): FilterResult {
  if (isMalformed(fix)) {
    return { filter, acceptedFixes: [] };
  }
  const { recordedAt, receiverOffset } = resolveFixTime(fix.recordedAt, filter.receiverOffset, now);
  const nextFilter = { ...filter, receiverOffset };
  return recordedAt === null
    ? { filter: nextFilter, acceptedFixes: [] }
    : filterCurrentFix(nextFilter, normalizeFix({ ...fix, recordedAt }), now);
}
