import { getNextServerSeq, type LocalTrip } from '../../../../domain/trips/localTrip';
import { getChunkIndex } from '../../../../domain/trips/track';
import { fetchTrack } from '../../../api/tripsApi';
import { serverPointsReceived } from '../../slices/tripsSlice';
import { readLocalTrack } from '../../trackArchive';
import type { ListenerContext } from '../context';
import { trackReachability } from '../trackReachability';

/**
 * Reads the end of a restored trip's track from the server. After failed storage writes the restored
 * trip is behind the server, and its new points would overwrite uploaded ones.
 */
export async function reconcileTrip(
  { store, services }: ListenerContext,
  localTrip: LocalTrip,
): Promise<void> {
  const { trip, syncedPointCount } = localTrip;
  const nextSeq = getNextServerSeq(localTrip);
  const request = fetchTrack(services.firebase, trip, getChunkIndex(nextSeq));
  const serverPoints = (await trackReachability(store, request)).filter(
    ({ seq }) => seq >= nextSeq,
  );
  if (serverPoints.length > 0) {
    const localPoints = await readLocalTrack(services.storage, localTrip);
    const queuedPoints = localPoints.filter(({ seq }) => seq >= syncedPointCount);
    store.dispatch(serverPointsReceived({ tripId: trip.id, queuedPoints, serverPoints }));
  }
}
