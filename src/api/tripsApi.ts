import { keyBy, pick } from 'es-toolkit';
import { collection, query, where } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import { MINUTE_MS } from '../../domain/time';
import {
  getChunkIndex,
  listChunkPoints,
  type TrackChunk,
  type TrackPoint,
} from '../../domain/trips/track';
import { createTrip, deleteTripEndpoint, TRIP_PAGE_SIZE, type Trip } from '../../domain/trips/trip';
import type { Unsubscribe } from '../utils/subscription';
import type { FirebaseServices } from './firebase';
import { awaitRequest, callEndpoint, REQUEST_TIMEOUT_MS } from './request';
import { subscribeToQuery, type Observer } from './subscriptions';

/** A point takes about 300 bytes of a request, so a full chunk completes at 10 kbit/s. */
const TIMEOUT_PER_POINT_MS = 240;
const TRACK_READ_TIMEOUT_MS = MINUTE_MS;

export type TripKey = Pick<Trip, 'id' | 'userId'>;

function getTripReference(firebase: FirebaseServices, trip: TripKey): lite.DocumentReference {
  return lite.doc(firebase.firestoreLite, 'users', trip.userId, 'trips', trip.id);
}

function getChunkCollection(firebase: FirebaseServices, trip: TripKey): lite.CollectionReference {
  return lite.collection(getTripReference(firebase, trip), 'trackChunks');
}

/** Stores `trip` as it was at its start. Only the server can write `mode: background`. */
export function storeTripStart(firebase: FirebaseServices, trip: Trip): Promise<void> {
  const { id, userId, startedAt } = trip;
  const newTrip = createTrip({ id, userId, startedAt, mode: 'foreground' });
  return awaitRequest(firebase, lite.setDoc(getTripReference(firebase, trip), newTrip));
}

/** Merges `points`, which must all belong to one chunk, into that chunk. */
export function storeTrackPoints(
  firebase: FirebaseServices,
  trip: TripKey,
  points: TrackPoint[],
): Promise<void> {
  const chunkIndex = getChunkIndex(points[0].seq);
  const chunk: TrackChunk = {
    tripId: trip.id,
    chunkIndex,
    points: keyBy(points, ({ seq }) => seq),
  };
  // `merge: true` would list every field of every point in the request.
  const mergeFields = ['tripId', 'chunkIndex', ...points.map(({ seq }) => `points.${seq}`)];
  const reference = lite.doc(getChunkCollection(firebase, trip), String(chunkIndex));
  return awaitRequest(
    firebase,
    lite.setDoc(reference, chunk, { mergeFields }),
    REQUEST_TIMEOUT_MS + points.length * TIMEOUT_PER_POINT_MS,
  );
}

export function storeTripEnd(firebase: FirebaseServices, trip: Trip): Promise<void> {
  const changes = pick(trip, [
    'state',
    'endedAt',
    'distanceNm',
    'maxSpeedMph',
    'pointCount',
    'thumbnailPath',
  ]);
  return awaitRequest(firebase, lite.updateDoc(getTripReference(firebase, trip), changes));
}

export function storeTripTitle(
  firebase: FirebaseServices,
  trip: TripKey,
  title: string,
): Promise<void> {
  return awaitRequest(firebase, lite.updateDoc(getTripReference(firebase, trip), { title }));
}

export async function deleteTrip(firebase: FirebaseServices, tripId: string): Promise<void> {
  await callEndpoint(firebase, deleteTripEndpoint, { tripId });
}

async function fetchTrips(
  firebase: FirebaseServices,
  userId: string,
  constraints: lite.QueryConstraint[],
): Promise<Trip[]> {
  const trips = lite.collection(firebase.firestoreLite, 'users', userId, 'trips');
  const { docs } = await awaitRequest(firebase, lite.getDocs(lite.query(trips, ...constraints)));
  return docs.map(snapshot => snapshot.data() as Trip);
}

/** Returns the newest trips that started before `startedBefore`, or the newest of all for null. */
export function fetchTripPage(
  firebase: FirebaseServices,
  userId: string,
  startedBefore: number | null,
): Promise<Trip[]> {
  return fetchTrips(firebase, userId, [
    lite.orderBy('startedAt', 'desc'),
    ...(startedBefore === null ? [] : [lite.startAfter(startedBefore)]),
    lite.limit(TRIP_PAGE_SIZE),
  ]);
}

export function fetchActiveTrips(firebase: FirebaseServices, userId: string): Promise<Trip[]> {
  return fetchTrips(firebase, userId, [lite.where('state', '==', 'active')]);
}

export async function fetchTrack(
  firebase: FirebaseServices,
  trip: TripKey,
  firstChunkIndex = 0,
): Promise<TrackPoint[]> {
  const request = lite.getDocs(
    lite.query(getChunkCollection(firebase, trip), lite.where('chunkIndex', '>=', firstChunkIndex)),
  );
  const { docs } = await awaitRequest(firebase, request, TRACK_READ_TIMEOUT_MS);
  return listChunkPoints(docs.map(snapshot => snapshot.data() as TrackChunk));
}

export function subscribeToActiveTrips(
  firebase: FirebaseServices,
  userId: string,
  observer: Observer<Trip[]>,
): Unsubscribe {
  const trips = collection(firebase.firestore, 'users', userId, 'trips');
  return subscribeToQuery(query(trips, where('state', '==', 'active')), observer);
}
