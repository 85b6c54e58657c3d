import { sumBy } from 'es-toolkit';

import type { Coordinates } from '../geo/coordinates';
import { calculateDistanceM } from '../geo/geodesy';
import { isMoving } from '../position/uploadInterval';
import { METERS_PER_NAUTICAL_MILE } from '../units';
import type { TripTotals } from './trip';

/** One hour of points while under way. */
export const POINTS_PER_CHUNK = 240;

export interface TrackPoint extends Coordinates {
  /** The point's index in its trip, from 0. */
  seq: number;
  speedMph: number;
  recordedAt: number;
  /** True for a trip's first point and the first point after a gap. No line leads to it. */
  isSegmentStart: boolean;
}

/** `users/{uid}/trips/{tripId}/trackChunks/{chunkIndex}`. */
export interface TrackChunk {
  tripId: string;
  chunkIndex: number;
  /** Keyed by `seq`, so that a repeated write changes nothing. */
  points: Record<string, TrackPoint>;
}

export function getChunkIndex(seq: number): number {
  return Math.floor(seq / POINTS_PER_CHUNK);
}

/** Returns the points of `chunks` in `seq` order. */
export function listChunkPoints(chunks: TrackChunk[]): TrackPoint[] {
  return chunks
    .flatMap(chunk => Object.values(chunk.points))
    .sort((left, right) => left.seq - right.seq);
}

/** Splits ordered `points` at each gap. */
export function splitSegments(points: TrackPoint[]): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    if (point.isSegmentStart || segments.length === 0) {
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  }
  return segments;
}

/** Derives totals from `points` alone, for a trip whose recording device did not end it. */
export function calculateTrackTotals(points: TrackPoint[]): TripTotals {
  const distanceM = sumBy(points.slice(1), (point, previousIndex) =>
    point.isSegmentStart || !isMoving(point.speedMph)
      ? 0
      : calculateDistanceM(points[previousIndex], point),
  );
  return {
    distanceNm: distanceM / METERS_PER_NAUTICAL_MILE,
    maxSpeedMph: points.reduce((maxSpeedMph, point) => Math.max(maxSpeedMph, point.speedMph), 0),
    pointCount: points.length,
  };
}
