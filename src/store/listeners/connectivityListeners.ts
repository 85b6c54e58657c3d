import { noop } from 'es-toolkit';

import { SECOND_MS } from '../../../domain/time';
import { reconnectListeners } from '../../api/subscriptions';
import { fetchUser } from '../../api/userApi';
import { combineSubscriptions, startInterval, type Unsubscribe } from '../../utils/subscription';
import type { RootState } from '../rootReducer';
import { selectIsOffline } from '../slices/connectivitySlice';
import type { ListenerContext } from './context';
import { observeState } from './observeState';
import { trackReachability } from './trackReachability';

export const PROBE_INTERVAL_MS = 3 * SECOND_MS;

function selectNeedsProbe({ connectivity }: RootState): boolean {
  const { isNetworkConnected, isServerReachable, areListenersSynced } = connectivity;
  return isNetworkConnected && !(isServerReachable && areListenersSynced);
}

/** Detects the end of an outage that the operating system does not report, and reconnects. */
export function startConnectivityListeners({
  store,
  services,
  userId,
}: ListenerContext): Unsubscribe {
  let wasOffline = false;

  function probeServer(): void {
    // `trackReachability` records the outcome, which is the probe's only purpose.
    trackReachability(store, fetchUser(services.firebase, userId)).catch(noop);
  }

  return combineSubscriptions([
    observeState(store, selectNeedsProbe, needsProbe =>
      needsProbe ? startInterval(probeServer, PROBE_INTERVAL_MS) : undefined,
    ),
    observeState(store, selectIsOffline, isOffline => {
      if (wasOffline && !isOffline) {
        void reconnectListeners(services.firebase);
      }
      wasOffline = isOffline;
    }),
  ]);
}
