import { format, getHours, isSameDay, isSameYear } from 'date-fns';

import type { Measurement } from '../format/measurements';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import type { FallbackReason } from './localTrip';
import type { Trip } from './trip';

const MAX_TITLE_LENGTH = 200;

const FALLBACK_MESSAGES: Record<FallbackReason, string> = {
  permissionDenied: 'Background location is off in your phone’s settings.',
  planLapsed: 'Your Plus plan has ended.',
  serviceFailed: 'Background tracking couldn’t start.',
};

/** Explains foreground mode, after the `reason` why a background trip changed to it, if any. */
export function describeForegroundTrip(reason: FallbackReason | null): string {
  const message = 'This trip pauses when the app is closed or the screen is locked.';
  return reason === null ? message : `${FALLBACK_MESSAGES[reason]} ${message}`;
}

/** Examples: `China Camp to Oyster Point`, `Around Ayala Cove`. A null name is open water. */
export function composeTripTitle(startName: string | null, endName: string | null): string | null {
  if (startName === null) {
    return endName && `To ${endName}`;
  }
  if (endName === null) {
    return `From ${startName}`;
  }
  const title = startName === endName ? `Around ${startName}` : `${startName} to ${endName}`;
  return title.slice(0, MAX_TITLE_LENGTH);
}

function getDayPeriod(timestamp: number): string {
  const hour = getHours(timestamp);
  if (hour < 5 || hour >= 21) {
    return 'Night';
  }
  if (hour < 12) {
    return 'Morning';
  }
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** Returns the title, or one like `Morning trip` until the place names are known. */
export function getTripTitle({ title, startedAt }: Trip): string {
  return title ?? `${getDayPeriod(startedAt)} trip`;
}

export function formatTripDistance(distanceNm: number): Measurement {
  return { value: distanceNm.toFixed(distanceNm < 1 ? 2 : 1), unit: 'nm' };
}

/** Examples: `40 s`, `12 min`, `6:08 h`. A negative `durationMs` gives `0 s`. */
export function formatTripDuration(durationMs: number): Measurement {
  if (durationMs < MINUTE_MS) {
    return { value: String(Math.max(Math.floor(durationMs / SECOND_MS), 0)), unit: 's' };
  }
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = String(Math.floor((durationMs % HOUR_MS) / MINUTE_MS));
  return hours === 0
    ? { value: minutes, unit: 'min' }
    : { value: `${hours}:${minutes.padStart(2, '0')}`, unit: 'h' };
}

/** Example: `Sun, Jun 10 · 7:54 AM`. It names the year when that is not the year of `now`. */
export function formatTripStart({ startedAt }: Trip, now: number): string {
  const datePattern = isSameYear(startedAt, now) ? 'EEE, MMM d' : 'MMM d, yyyy';
  return format(startedAt, `${datePattern} · h:mm a`);
}

/** Example: `Sun, Jun 10 · 7:54 AM to 2:02 PM`. */
export function formatTripPeriod(trip: Trip, now: number): string {
  const endedAt = trip.endedAt ?? now;
  const endPattern = isSameDay(trip.startedAt, endedAt) ? 'h:mm a' : 'MMM d, h:mm a';
  return `${formatTripStart(trip, now)} to ${format(endedAt, endPattern)}`;
}
