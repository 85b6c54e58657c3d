import { subscribeToOwnActiveAlerts, subscribeToSosAcks } from '../../api/sosApi';
import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import type { RootState } from '../rootReducer';
import { activeAlertReceived, selectDeliveredAlert, sosAcksReceived } from '../slices/sosSlice';
import type { ListenerContext } from './context';
import { startIncomingSosListeners } from './incomingSosListeners';
import { observeState } from './observeState';
import { startSosUploads } from './sosUploads';

function selectDeliveredAlertId(state: RootState): string | null {
  return selectDeliveredAlert(state)?.id ?? null;
}

export function startSosListeners(context: ListenerContext): Unsubscribe {
  const { store, services, userId } = context;

  function subscribeToAcks(alertId: string): Unsubscribe {
    return subscribeToSosAcks(services.firebase, alertId, {
      onData: acks => store.dispatch(sosAcksReceived(acks)),
    });
  }

  return combineSubscriptions([
    startSosUploads(context),
    startIncomingSosListeners(context),
    subscribeToOwnActiveAlerts(services.firebase, userId, {
      onData: ([alert = null]) => store.dispatch(activeAlertReceived({ alert, now: Date.now() })),
    }),
    observeState(store, selectDeliveredAlertId, alertId =>
      alertId === null ? undefined : subscribeToAcks(alertId),
    ),
  ]);
}
