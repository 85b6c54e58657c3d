import { format, isSameDay } from 'date-fns';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

/** Examples: `40 s`, `7 min`, `2 h 14 min`, `3 days`. A negative `durationMs` gives `0 s`. */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  }
  if (durationMs >= 2 * DAY_MS) {
    return `${Math.floor(durationMs / DAY_MS)} days`;
  }
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Example: `8 s ago`. */
export function formatAge(timestamp: number, now: number): string {
  return now - timestamp < SECOND_MS ? 'just now' : `${formatDuration(now - timestamp)} ago`;
}

/** Device-local time: `5:30 PM` on the day of `now`, otherwise `Tue 9:00 AM`. */
export function formatClockTime(timestamp: number, now: number): string {
  return format(timestamp, isSameDay(timestamp, now) ? 'h:mm a' : 'EEE h:mm a');
}
