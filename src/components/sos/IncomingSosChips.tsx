import type { ReactElement } from 'react';

import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectActiveIncomingAlerts } from '../../store/slices/incomingSosSlice';
import { Button } from '../common';
import { IncomingSosChip } from './IncomingSosChip';

/** More chips would cover the map on a small phone. */
const MAX_CHIPS = 2;

/** Reopens an active incoming SOS from the map, also when its marker is out of view. */
export function IncomingSosChips(): ReactElement {
  const openTab = useOpenTab();
  const alerts = useAppSelector(selectActiveIncomingAlerts);
  return (
    <>
      {alerts.slice(0, MAX_CHIPS).map(alert => (
        <IncomingSosChip key={alert.id} alert={alert} />
      ))}
      {alerts.length > MAX_CHIPS && (
        <Button
          label={`${alerts.length - MAX_CHIPS} more SOS in Alerts`}
          variant="dangerOutline"
          isCompact
          onPress={() => openTab('Alerts')}
        />
      )}
    </>
  );
}
