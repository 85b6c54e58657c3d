import { isEqual } from 'es-toolkit';

import {
  createAlertNotification,
  listNotifiableAlerts,
  recordNotifiedEvents,
} from '../../../domain/alerts/alertNotifications';
import { isFixRecent } from '../../../domain/alerts/alertsStatus';
import type { SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { logWarning } from '../../utils/log';
import type { Unsubscribe } from '../../utils/subscription';
import type { RootState } from '../rootReducer';
import { selectLocalAlerts, selectOwnReportState } from '../slices/alertsSelectors';
import { selectLatestFix } from '../slices/locationSlice';
import { notifiedEventsChanged } from '../slices/alertsSlice';
import type { ListenerContext } from './context';
import { observeState } from './observeState';

const NO_ALERTS: SafetyAlert[] = [];

/** At launch, the stored fix can be where the user was days ago. */
function selectAlertsAtRecentFix(state: RootState): SafetyAlert[] {
  const fix = selectLatestFix(state);
  return fix && isFixRecent(fix, Date.now()) ? selectLocalAlerts(state) : NO_ALERTS;
}

/**
 * Notifies once for each event whose area contains the user. The phone decides, not the server,
 * so that a boat without a signal is still notified when it moves into a stored alert.
 */
export function startAlertNotificationListener({ store, services }: ListenerContext): Unsubscribe {
  function notifyNewEvents(localAlerts: SafetyAlert[]): void {
    const now = Date.now();
    const state = store.getState();
    const { notifiedEvents } = state.alerts;
    const alerts = listNotifiableAlerts(localAlerts, now);

    for (const alert of alerts) {
      if (!(alert.eventKey in notifiedEvents) && selectOwnReportState(state, alert.id) === null) {
        const content = createAlertNotification(alert, selectLatestFix(state), now);
        services.notifications
          .showNotification(alert.eventKey, content)
          .catch(error => logWarning('Failed to show a safety alert notification', error));
      }
    }
    const updatedEvents = recordNotifiedEvents(notifiedEvents, alerts, now);
    if (!isEqual(updatedEvents, notifiedEvents)) {
      store.dispatch(notifiedEventsChanged(updatedEvents));
    }
  }

  return observeState(store, selectAlertsAtRecentFix, notifyNewEvents);
}
