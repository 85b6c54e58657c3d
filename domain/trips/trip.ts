import { z } from 'zod';

import { emptySchema, idSchema, type Endpoint } from '../endpoint';

export const TRIP_PAGE_SIZE = 20;

export type TripMode = 'foreground' | 'background';

export interface TripTotals {
  distanceNm: number;
  maxSpeedMph: number;
  pointCount: number;
}

/** `users/{userId}/trips/{id}`. The server's copy gets its totals when the trip ends. */
export interface Trip extends TripTotals {
  id: string;
  userId: string;
  state: 'active' | 'ended';
  mode: TripMode;
  startedAt: number;
  endedAt: number | null;
  /** From the names of the first and last point. Null until they have been looked up. */
  title: string | null;
  /** A few points of the track as an encoded polyline, so that a list reads no chunks. */
  thumbnailPath: string;
}

export const EMPTY_TRIP_TOTALS: TripTotals = { distanceNm: 0, maxSpeedMph: 0, pointCount: 0 };

export function createTrip(fields: Pick<Trip, 'id' | 'userId' | 'mode' | 'startedAt'>): Trip {
  return {
    ...fields,
    ...EMPTY_TRIP_TOTALS,
    state: 'active',
    endedAt: null,
    title: null,
    thumbnailPath: '',
  };
}

/** `endedAt` is never before `trip.startedAt`, even if the clock was set back during the trip. */
export function markTripEnded(trip: Trip, endedAt: number): Trip {
  return { ...trip, state: 'ended', endedAt: Math.max(endedAt, trip.startedAt) };
}

const tripReferenceSchema = z.object({ tripId: idSchema });
export type TripReference = z.infer<typeof tripReferenceSchema>;

export const enableBackgroundTrackingEndpoint = {
  name: 'enableBackgroundTracking',
  inputSchema: tripReferenceSchema,
  outputSchema: emptySchema,
} satisfies Endpoint;

export const deleteTripEndpoint = {
  name: 'deleteTrip',
  inputSchema: tripReferenceSchema,
  outputSchema: emptySchema,
} satisfies Endpoint;
