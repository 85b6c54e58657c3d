import {
  countArchivedChunks,
  hasArchivableChunk,
  listRecentChunkPoints,
  type LocalTrip,
} from '../../../../domain/trips/localTrip';
import { logWarning } from '../../../utils/log';
import { combineSubscriptions, type Unsubscribe } from '../../../utils/subscription';
import { chunkArchived, selectLocalTrips } from '../../slices/tripsSlice';
import { archiveChunk, listUnusedArchiveKeys } from '../../trackArchive';
import type { ListenerContext } from '../context';
import { observeState } from '../observeState';
import { startUploadLoop } from '../uploadLoop';

/**
 * Moves completed chunks from the store to their own storage keys, and removes those keys when their
 * trip leaves the queue. After a failed write the points stay in the store, and it is retried.
 */
export function startTrackArchiving({
  store,
  services,
  flushStorage,
}: ListenerContext): Unsubscribe {
  const { storage } = services;

  async function archiveOldestChunk(localTrip: LocalTrip): Promise<void> {
    const tripId = localTrip.trip.id;
    const chunkIndex = countArchivedChunks(localTrip);
    await archiveChunk(storage, tripId, listRecentChunkPoints(localTrip, chunkIndex));
    store.dispatch(chunkArchived({ tripId, chunkIndex }));
  }

  async function removeUnusedChunks(): Promise<void> {
    await flushStorage();
    const keys = await storage.getAllKeys();
    const tripIds = selectLocalTrips(store.getState()).map(({ trip }) => trip.id);
    await Promise.all(listUnusedArchiveKeys(keys, tripIds).map(key => storage.removeItem(key)));
  }

  return combineSubscriptions([
    startUploadLoop(store, {
      selectNextItem: state => selectLocalTrips(state).find(hasArchivableChunk) ?? null,
      uploadItem: archiveOldestChunk,
    }),
    observeState(
      store,
      state => selectLocalTrips(state).length,
      () => {
        removeUnusedChunks().catch(error => logWarning('Failed to remove archived chunks', error));
      },
    ),
  ]);
}
