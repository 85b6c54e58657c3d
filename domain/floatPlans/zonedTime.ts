import { attempt } from 'es-toolkit';

function formatInZone(timestamp: number, options: Intl.DateTimeFormatOptions): string {
  // Some ICU versions put a narrow no-break space before AM and PM.
  return new Intl.DateTimeFormat('en-US', options).format(timestamp).replace(/\s/g, ' ');
}

function formatZonedClock(timestamp: number, timeZone: string): string {
  return formatInZone(timestamp, {
    timeZone,
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

/** Example: `Sun, Nov 1`. */
export function formatZonedDate(timestamp: number, timeZone: string): string {
  return formatInZone(timestamp, { timeZone, weekday: 'short', month: 'short', day: 'numeric' });
}

/** Example: `1:50 AM EDT on Sun, Nov 1`. For text that may be read on another day. */
export function formatZonedDateTime(timestamp: number, timeZone: string): string {
  return `${formatZonedClock(timestamp, timeZone)} on ${formatZonedDate(timestamp, timeZone)}`;
}

/** `1:50 AM EDT` on the day of `now` in `timeZone`, otherwise with the date. */
export function formatZonedTime(timestamp: number, timeZone: string, now: number): string {
  return formatZonedDate(timestamp, timeZone) === formatZonedDate(now, timeZone)
    ? formatZonedClock(timestamp, timeZone)
    : formatZonedDateTime(timestamp, timeZone);
}

export function isValidTimeZone(timeZone: string): boolean {
  const [error] = attempt(() => formatZonedClock(0, timeZone));
  return error === null;
}

/** Returns the IANA name of the device's time zone. */
export function getLocalTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
