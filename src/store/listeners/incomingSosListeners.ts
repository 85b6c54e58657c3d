import type { SosAlert } from '../../../domain/sos/sosAlert';
import { describeSosEnd } from '../../../domain/sos/sosMessages';
import { MINUTE_MS } from '../../../domain/time';
import { subscribeToIncomingEntries, subscribeToSosAlert } from '../../api/sosApi';
import { combineSubscriptions, startInterval, type Unsubscribe } from '../../utils/subscription';
import {
  incomingAlertReceived,
  incomingEntriesBecameStale,
  incomingEntriesReceived,
  incomingExpiryChecked,
  selectIncomingAlert,
  selectSubscribedAlertIds,
} from '../slices/incomingSosSlice';
import { showToast } from '../slices/toastSlice';
import type { ListenerContext } from './context';
import { observeKeys } from './observeKeys';

/** Follows the alerts sent to this user. It does not depend on push, which can fail. */
export function startIncomingSosListeners({
  store,
  services: { firebase },
  userId,
}: ListenerContext): Unsubscribe {
  function handleAlert(alert: SosAlert | null): void {
    if (alert === null) {
      return;
    }
    const wasActive = selectIncomingAlert(store.getState(), alert.id)?.state === 'active';
    store.dispatch(incomingAlertReceived({ alert, now: Date.now() }));
    if (wasActive && alert.state !== 'active') {
      const type = alert.state === 'resolved' ? 'success' : 'error';
      store.dispatch(showToast(`${describeSosEnd(alert).title}.`, type));
    }
  }

  function checkExpiry(): void {
    store.dispatch(incomingExpiryChecked(Date.now()));
  }

  checkExpiry();
  return combineSubscriptions([
    startInterval(checkExpiry, MINUTE_MS),
    subscribeToIncomingEntries(firebase, userId, {
      onData: entries => store.dispatch(incomingEntriesReceived(entries)),
      onStale: () => store.dispatch(incomingEntriesBecameStale()),
    }),
    observeKeys(store, selectSubscribedAlertIds, alertId =>
      subscribeToSosAlert(firebase, alertId, { onData: handleAlert }),
    ),
  ]);
}
