import { distanceBetween } from 'geofire-common';
import { computeDestinationPoint, getGreatCircleBearing } from 'geolib';

import type { Coordinates } from './coordinates';

/** The mean radius, which `distanceBetween` uses too. */
const EARTH_RADIUS_M = 6_371_000;

/** Returns the great-circle distance in metres. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lon], [to.lat, to.lon]) * 1000;
}

/** Returns the initial great-circle bearing, in degrees true in [0, 360). */
export function calculateBearingDeg(from: Coordinates, to: Coordinates): number {
  return getGreatCircleBearing({ lat: from.lat, lon: from.lon }, { lat: to.lat, lon: to.lon });
}

/** Returns the point `distanceM` from `from` along the great circle with `bearingDeg`. */
export function calculateDestination(
  from: Coordinates,
  distanceM: number,
  bearingDeg: number,
): Coordinates {
  const point = computeDestinationPoint(
    { lat: from.lat, lon: from.lon },
    distanceM,
    bearingDeg,
    EARTH_RADIUS_M,
  );
  return { lat: point.latitude, lon: point.longitude };
}

/** Maps a longitude, or a difference of longitudes, into [-180, 180). */
export function wrapLongitude(lon: number): number {
  return ((((lon + 180) % 360) + 360) % 360) - 180;
}
