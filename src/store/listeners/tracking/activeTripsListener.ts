import { noop } from 'es-toolkit';

import { fetchActiveTrips, subscribeToActiveTrips } from '../../../api/tripsApi';
import { combineSubscriptions, type Unsubscribe } from '../../../utils/subscription';
import { selectReconnectCount } from '../../slices/connectivitySlice';
import { selectIsForeground } from '../../slices/deviceSlice';
import { selectAreActiveTripsKnown, serverActiveTripsChanged } from '../../slices/tripsSlice';
import type { ListenerContext } from '../context';
import { observeState } from '../observeState';

/** Follows the account's active trips while the app is open, to notice another device's. */
export function startActiveTripsListener({
  store,
  services,
  userId,
}: ListenerContext): Unsubscribe {
  function markUnknown(): void {
    store.dispatch(serverActiveTripsChanged(null));
  }

  function watchActiveTrips(): Unsubscribe {
    const unsubscribe = subscribeToActiveTrips(services.firebase, userId, {
      onData: trips => store.dispatch(serverActiveTripsChanged(trips)),
      onStale: markUnknown,
    });
    return combineSubscriptions([unsubscribe, markUnknown]);
  }

  /** The live position waits for this answer, and one read is faster than reopening the stream. */
  async function readActiveTrips(): Promise<void> {
    const trips = await fetchActiveTrips(services.firebase, userId);
    if (selectIsForeground(store.getState()) && !selectAreActiveTripsKnown(store.getState())) {
      store.dispatch(serverActiveTripsChanged(trips));
    }
  }

  return combineSubscriptions([
    observeState(store, selectIsForeground, isForeground =>
      isForeground ? watchActiveTrips() : undefined,
    ),
    observeState(store, selectReconnectCount, reconnectCount => {
      if (reconnectCount > 0) {
        // After a failure, the listener still delivers the answer.
        readActiveTrips().catch(noop);
      }
    }),
  ]);
}
