import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import {
  selectActiveIncomingAlerts,
  selectUndismissedEndedAlerts,
} from '../../store/slices/incomingSosSlice';
import { IncomingSosCard } from './IncomingSosCard';

/** The active incoming alerts, then the ended ones whose outcome the user has not dismissed. */
export function IncomingSosCards(): ReactElement {
  const activeAlerts = useAppSelector(selectActiveIncomingAlerts);
  const endedAlerts = useAppSelector(selectUndismissedEndedAlerts);
  return (
    <>
      {[...activeAlerts, ...endedAlerts].map(alert => (
        <IncomingSosCard key={alert.id} alert={alert} />
      ))}
    </>
  );
}
