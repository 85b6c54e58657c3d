import { MINUTE_MS, SECOND_MS } from '../time';

const MAX_FIX_AGE_MS = 2 * MINUTE_MS;
const MAX_FIX_LEAD_MS = 10 * SECOND_MS;
const OFFSET_TOLERANCE_MS = 2 * SECOND_MS;
const OFFSET_CONFIRMATION_MS = 5 * SECOND_MS;

/** How far fix timestamps have been from the device clock since `observedAt`. */
export interface ReceiverOffset {
  offsetMs: number;
  observedAt: number;
}

interface FixTime {
  /** On the device clock. Null for a cached or misdated fix. */
  recordedAt: number | null;
  receiverOffset: ReceiverOffset | null;
}

export function isInFuture(recordedAt: number, now: number): boolean {
  return recordedAt - now > MAX_FIX_LEAD_MS;
}

export function isFixCurrent(recordedAt: number, now: number): boolean {
  return now - recordedAt <= MAX_FIX_AGE_MS && !isInFuture(recordedAt, now);
}

/**
 * Rejects a timestamp that is far from `now`, unless the offset stays constant. Android dates GPS
 * fixes by satellite time, so a constant offset means current fixes and a wrong device clock.
 */
export function resolveFixTime(
  timestamp: number,
  previousOffset: ReceiverOffset | null,
  now: number,
): FixTime {
  if (isFixCurrent(timestamp, now)) {
    return { recordedAt: Math.round(timestamp), receiverOffset: null };
  }
  const offsetMs = timestamp - now;
  if (previousOffset && Math.abs(offsetMs - previousOffset.offsetMs) <= OFFSET_TOLERANCE_MS) {
    const isConfirmed = now - previousOffset.observedAt >= OFFSET_CONFIRMATION_MS;
    return { recordedAt: isConfirmed ? now : null, receiverOffset: previousOffset };
  }
  return { recordedAt: null, receiverOffset: { offsetMs, observedAt: now } };
}
