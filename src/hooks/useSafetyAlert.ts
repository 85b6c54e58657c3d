import { useMemo } from 'react';

import { isAlertValid, type SafetyAlert } from '../../domain/alerts/safetyAlert';
import { useAppSelector, useAppStore } from '../store/hooks';
import { selectKnownAlerts } from '../store/slices/alertsSelectors';
import { useAlertClock } from './useAlertClock';
import { useLocalAlerts } from './useLocalAlerts';

/**
 * Returns the alert with this id, or the update that replaced it, or null once the event has
 * ended. A notification passes the event key in place of an id.
 */
export function useSafetyAlert(idOrEventKey: string): SafetyAlert | null {
  const now = useAlertClock();
  const store = useAppStore();
  const localAlerts = useLocalAlerts();
  const validAlerts = useAppSelector(selectKnownAlerts).filter(alert => isAlertValid(alert, now));
  // Read once, because an update removes the alert that holds the key.
  const eventKey = useMemo(
    () =>
      selectKnownAlerts(store.getState()).find(({ id }) => id === idOrEventKey)?.eventKey ??
      idOrEventKey,
    [store, idOrEventKey],
  );
  return (
    validAlerts.find(alert => alert.id === idOrEventKey) ??
    [...localAlerts, ...validAlerts].find(alert => alert.eventKey === eventKey) ??
    null
  );
}
