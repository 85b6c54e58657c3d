import { sortBy, uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { isVisibleThroughLink, type ShareLink } from '../../../domain/shareLinks/shareLink';
import type { SharedTrack, TrackCursor } from '../../../domain/shareLinks/viewerUpdate';
import {
  getChunkIndex,
  listChunkPoints,
  type TrackChunk,
  type TrackPoint,
} from '../../../domain/trips/track';
import type { Trip } from '../../../domain/trips/trip';

const TRIP_QUERY_LIMIT = 50;
const CHUNK_PAGE_SIZE = 4;

/** Returns the trips that were under way at any time since `link` was created, oldest first. */
async function readSharedTrips(firestore: Firestore, link: ShareLink): Promise<Trip[]> {
  const query = firestore.collection(`users/${link.userId}/trips`).limit(TRIP_QUERY_LIMIT);
  // In this order, a trip that ends between the two reads is in both results, not in neither.
  const active = await query.where('state', '==', 'active').get();
  const ended = await query
    .where('endedAt', '>=', link.visibleFrom)
    .orderBy('endedAt', 'desc')
    .get();
  const trips = [...ended.docs, ...active.docs].map(snapshot => snapshot.data() as Trip);
  return sortBy(
    uniqBy(trips, ({ id }) => id),
    ['startedAt'],
  );
}

/** Reads chunks newest first, until it reaches `firstSeq` or a point from before `link`. */
async function readLatestPoints(
  firestore: Firestore,
  link: ShareLink,
  tripId: string,
  firstSeq: number,
): Promise<TrackPoint[]> {
  const query = firestore
    .collection(`users/${link.userId}/trips/${tripId}/trackChunks`)
    .where('chunkIndex', '>=', getChunkIndex(firstSeq))
    .orderBy('chunkIndex', 'desc')
    .limit(CHUNK_PAGE_SIZE);
  const points: TrackPoint[] = [];
  let pageQuery = query;
  while (true) {
    const { docs } = await pageQuery.get();
    points.unshift(...listChunkPoints(docs.map(snapshot => snapshot.data() as TrackChunk)));
    if (docs.length < CHUNK_PAGE_SIZE || !isVisibleThroughLink(link, points[0])) {
      return points.filter(({ seq }) => seq >= firstSeq);
    }
    pageQuery = query.startAfter(docs[CHUNK_PAGE_SIZE - 1]);
  }
}

async function readSharedTrack(
  firestore: Firestore,
  link: ShareLink,
  trip: Trip,
  firstSeq: number,
): Promise<SharedTrack> {
  const isComplete = trip.state === 'ended' && firstSeq >= trip.pointCount;
  const points = isComplete ? [] : await readLatestPoints(firestore, link, trip.id, firstSeq);
  const lastPoint = points.at(-1);
  return {
    tripId: trip.id,
    nextSeq: lastPoint === undefined ? firstSeq : lastPoint.seq + 1,
    points: points.filter(point => isVisibleThroughLink(link, point)),
  };
}

/** No `cursor` gives a point from before `link` was created. */
export async function readSharedTracks(
  firestore: Firestore,
  link: ShareLink,
  cursor: TrackCursor,
): Promise<SharedTrack[]> {
  const trips = await readSharedTrips(firestore, link);
  return Promise.all(
    trips.map(trip => readSharedTrack(firestore, link, trip, cursor[trip.id] ?? 0)),
  );
}
