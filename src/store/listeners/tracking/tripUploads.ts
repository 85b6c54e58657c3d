import {
  getNextUploadStep,
  listNextUploadPoints,
  type LocalTrip,
  type UploadStep,
} from '../../../../domain/trips/localTrip';
import { encodeThumbnailPath } from '../../../../domain/trips/thumbnail';
import { getChunkIndex, POINTS_PER_CHUNK } from '../../../../domain/trips/track';
import { enableBackgroundTrackingEndpoint } from '../../../../domain/trips/trip';
import { deleteTrip, storeTrackPoints, storeTripEnd, storeTripStart } from '../../../api/tripsApi';
import { logWarning } from '../../../utils/log';
import type { Unsubscribe } from '../../../utils/subscription';
import type { RootState } from '../../rootReducer';
import { enqueueCommand, selectIsVisibilityRestrictionPending } from '../../slices/commandsSlice';
import { selectIsOffline } from '../../slices/connectivitySlice';
import { showToast } from '../../slices/toastSlice';
import {
  pointsDequeued,
  selectDeletedTripIds,
  selectLocalTrips,
  tripCreationAnswered,
  tripDeletionAnswered,
  tripRefused,
  tripUploaded,
} from '../../slices/tripsSlice';
import { assignTripTitle } from '../../thunks/tripThunks';
import { readLocalChunk, readLocalTrack } from '../../trackArchive';
import type { ListenerContext } from '../context';
import { startUploadLoop } from '../uploadLoop';
import { reconcileTrip } from './reconcileTrip';
import { submitWrite } from './submitWrite';

type TripUpload = { step: UploadStep; localTrip: LocalTrip } | { step: 'delete'; tripId: string };

function selectNextUpload(state: RootState): TripUpload | null {
  // Offline, the small connectivity probe tests the link, so that no chunk competes with an SOS.
  if (selectIsOffline(state) || selectIsVisibilityRestrictionPending(state)) {
    return null;
  }
  for (const localTrip of selectLocalTrips(state)) {
    const step = getNextUploadStep(localTrip);
    if (step !== null) {
      return { step, localTrip };
    }
  }
  const tripId = selectDeletedTripIds(state).at(0);
  return tripId === undefined ? null : { step: 'delete', tripId };
}

async function uploadStart(context: ListenerContext, { trip }: LocalTrip): Promise<void> {
  const { store, services } = context;
  await submitWrite(context, `start of trip ${trip.id}`, storeTripStart(services.firebase, trip));
  store.dispatch(tripCreationAnswered(trip.id));
  if (trip.mode === 'background') {
    // A command has its own upload path, so the track never waits for the plan check.
    store.dispatch(
      enqueueCommand(
        enableBackgroundTrackingEndpoint,
        { tripId: trip.id },
        { key: trip.id, refusalMessage: 'Background tracking is locked.' },
      ),
    );
  }
}

/** Uploads the queued points of the oldest chunk that has any. */
async function uploadPoints(context: ListenerContext, localTrip: LocalTrip): Promise<void> {
  const { store, services } = context;
  const { trip, syncedPointCount: firstSeq } = localTrip;
  const chunkIndex = getChunkIndex(firstSeq);
  const chunkPoints = await readLocalChunk(services.storage, localTrip, chunkIndex);
  const points = listNextUploadPoints(localTrip, chunkPoints);
  const chunkEndSeq = Math.min(trip.pointCount, (chunkIndex + 1) * POINTS_PER_CHUNK);
  const endSeq = points.length > 0 ? firstSeq + points.length : chunkEndSeq;
  const description = `points ${firstSeq} to ${endSeq - 1} of trip ${trip.id}`;

  if (points.length > 0) {
    await submitWrite(context, description, storeTrackPoints(services.firebase, trip, points));
  } else {
    logWarning(`Storage has no value for ${description}`);
    store.dispatch(showToast('Part of a trip’s track is missing from this phone.', 'error'));
  }
  store.dispatch(pointsDequeued({ tripId: trip.id, syncedPointCount: endSeq }));
}

async function uploadEnd(context: ListenerContext, localTrip: LocalTrip): Promise<void> {
  const { store, services } = context;
  const points = await readLocalTrack(services.storage, localTrip);
  const pointCount = localTrip.trip.pointCount + localTrip.serverOnlyPointCount;
  const trip = { ...localTrip.trip, pointCount, thumbnailPath: encodeThumbnailPath(points) };
  if (await submitWrite(context, `end of trip ${trip.id}`, storeTripEnd(services.firebase, trip))) {
    store.dispatch(tripUploaded(trip));
    void store.dispatch(assignTripTitle(trip, points));
  } else {
    store.dispatch(tripRefused(trip.id));
  }
}

async function uploadDeletion(context: ListenerContext, tripId: string): Promise<void> {
  const { store, services } = context;
  await submitWrite(context, `deletion of trip ${tripId}`, deleteTrip(services.firebase, tripId));
  store.dispatch(tripDeletionAnswered(tripId));
}

/** Uploads each trip in order (start, points oldest first, end), and then the deletions. */
export function startTripUploads(context: ListenerContext): Unsubscribe {
  const restoredTrips = selectLocalTrips(context.store.getState());
  const unreconciledIds = new Set(restoredTrips.map(({ trip }) => trip.id));

  async function uploadItem(upload: TripUpload): Promise<void> {
    if (upload.step !== 'delete' && unreconciledIds.has(upload.localTrip.trip.id)) {
      await reconcileTrip(context, upload.localTrip);
      unreconciledIds.delete(upload.localTrip.trip.id);
      // The loop selects the step again, from the reconciled trip.
      return;
    }
    await context.flushStorage();
    switch (upload.step) {
      case 'create':
        return uploadStart(context, upload.localTrip);
      case 'points':
        return uploadPoints(context, upload.localTrip);
      case 'end':
        return uploadEnd(context, upload.localTrip);
      case 'delete':
        return uploadDeletion(context, upload.tripId);
    }
  }

  return startUploadLoop(context.store, { selectNextItem: selectNextUpload, uploadItem });
}
