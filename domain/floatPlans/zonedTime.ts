import { attempt } from 'es-toolkit';

/** Returns null when this system's time zone database lacks `options.timeZone`. */
function createFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat | null {
  const [, formatter] = attempt(() => new Intl.DateTimeFormat('en-US', options));
  return formatter;
}

export function isValidTimeZone(timeZone: string): boolean {
  return createFormatter({ timeZone }) !== null;
}

function formatInZone(
  timestamp: number,
  { timeZone, ...fields }: Intl.DateTimeFormatOptions,
): string {
  // A contact's older phone may not know the owner's zone, such as Europe/Kyiv. It uses its own.
  const formatter =
    createFormatter({ ...fields, timeZone }) ?? new Intl.DateTimeFormat('en-US', fields);
  // Some ICU versions put a narrow no-break space before AM and PM.
  return formatter.format(timestamp).replace(/\s/g, ' ');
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

/** Returns the IANA name of the device's time zone. */
export function getLocalTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
