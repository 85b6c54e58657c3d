import type { Coordinates } from '../geo/coordinates';
import { calculateBearingDeg, calculateDistanceM } from '../geo/geodesy';
import { METERS_PER_FOOT, METERS_PER_MILE } from '../units';

/** A figure and its unit, kept apart so that a stat can style them differently. */
export interface Measurement {
  value: string;
  unit: string;
}

export const UNKNOWN_MEASUREMENT: Measurement = { value: '—', unit: '' };

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** Example: `6.2 mph`. */
export function joinMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`.trim();
}

export function formatSpeed(speedMph: number): Measurement {
  return { value: speedMph.toFixed(1), unit: 'mph' };
}

/** Uses feet below 0.1 mile, tenths of a statute mile below 100, and whole miles above. */
export function formatDistance(distanceM: number): Measurement {
  const distanceMiles = distanceM / METERS_PER_MILE;
  if (distanceMiles < 0.1) {
    return { value: String(Math.round(distanceM / METERS_PER_FOOT)), unit: 'ft' };
  }
  return { value: distanceMiles.toFixed(distanceMiles < 100 ? 1 : 0), unit: 'mi' };
}

export function formatCompassPoint(bearingDeg: number): string {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
}

/** Example: `048°` and `NE`. */
export function formatBearing(bearingDeg: number | null): Measurement {
  if (bearingDeg === null) {
    return UNKNOWN_MEASUREMENT;
  }
  const degrees = String(Math.round(bearingDeg) % 360).padStart(3, '0');
  return { value: `${degrees}°`, unit: formatCompassPoint(bearingDeg) };
}

/** Example: `2.5 mi NE`. */
export function formatRelativePosition(from: Coordinates, to: Coordinates): string {
  const distance = joinMeasurement(formatDistance(calculateDistanceM(from, to)));
  return `${distance} ${formatCompassPoint(calculateBearingDeg(from, to))}`;
}
