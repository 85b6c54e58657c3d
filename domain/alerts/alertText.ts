import { formatRelativePosition } from '../format/measurements';
import { formatAge, formatClockTime } from '../format/time';
import type { Coordinates } from '../geo/coordinates';
import { calculateDistanceM } from '../geo/geodesy';
import type { AlertSeverity, SafetyAlert } from './safetyAlert';

/** Nearer than this, a bearing is only the rounding of a reported position. */
const MIN_BEARING_DISTANCE_M = 15;

const SEVERITY_LABELS: Record<AlertSeverity, string> = {
  info: 'Notice',
  warning: 'Warning',
  severe: 'Severe',
};

function formatPeriod({ startsAt, validUntil }: SafetyAlert, now: number): string {
  const end = `until ${formatClockTime(validUntil, now)}`;
  return startsAt > now ? `from ${formatClockTime(startsAt, now)} ${end}` : end;
}

/** Example: `0.8 mi NE · 25 min ago`. Without `ownCoordinates`, only the age. */
export function formatPositionAndAge(
  ownCoordinates: Coordinates | null,
  target: Coordinates,
  timestamp: number,
  now: number,
): string {
  const age = formatAge(timestamp, now);
  if (ownCoordinates === null) {
    return age;
  }
  return calculateDistanceM(ownCoordinates, target) < MIN_BEARING_DISTANCE_M
    ? `At your position · ${age}`
    : `${formatRelativePosition(ownCoordinates, target)} · ${age}`;
}

/** Examples: `Severe · until 10:15 AM`, `0.8 mi NE · 25 min ago`. */
export function formatAlertSubtitle(
  alert: SafetyAlert,
  ownCoordinates: Coordinates | null,
  now: number,
): string {
  if (alert.source === 'weather') {
    return `${SEVERITY_LABELS[alert.severity]} · ${formatPeriod(alert, now)}`;
  }
  return formatPositionAndAge(ownCoordinates, alert, alert.issuedAt, now);
}
