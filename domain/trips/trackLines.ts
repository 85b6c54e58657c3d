import simplify from 'simplify-js';

import type { Coordinates } from '../geo/coordinates';
import { wrapLongitude } from '../geo/geodesy';
import { splitSegments, type TrackPoint } from './track';

/** About 2 m, which is within a receiver's accuracy. */
const TOLERANCE_DEG = 0.00002;

function simplifySegment(segment: TrackPoint[]): Coordinates[] {
  const originLon = segment[0].lon;
  // Longitudes relative to the first point are continuous across the antimeridian.
  const vertices = segment.map(({ lat, lon }) => ({ x: wrapLongitude(lon - originLon), y: lat }));
  return simplify(vertices, TOLERANCE_DEG).map(({ x, y }) => ({
    lat: y,
    lon: wrapLongitude(originLon + x),
  }));
}

/** Returns one simplified line for each unbroken part of the track. */
export function listTrackLines(points: TrackPoint[]): Coordinates[][] {
  return splitSegments(points).map(simplifySegment);
}
