import type { ReactElement } from 'react';

import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectActiveIncomingAlerts } from '../../store/slices/incomingSosSlice';
import { IncomingSosChip } from './IncomingSosChip';
import { SosChip } from './SosChip';

/** More chips would cover the map on a small phone. */
const MAX_CHIP_COUNT = 2;

interface IncomingSosChipsProps {
  /** Limits the chips to one. */
  isCompact: boolean;
}

/** Reopens an active incoming SOS from the map, also when its marker is out of view. */
export function IncomingSosChips({ isCompact }: IncomingSosChipsProps): ReactElement {
  const openTab = useOpenTab();
  const alerts = useAppSelector(selectActiveIncomingAlerts);
  if (alerts.length > (isCompact ? 1 : MAX_CHIP_COUNT)) {
    return (
      <SosChip
        label={`${alerts.length} boaters need help`}
        detail="See all"
        onPress={() => openTab('Alerts')}
      />
    );
  }
  return (
    <>
      {alerts.map(alert => (
        <IncomingSosChip key={alert.id} alert={alert} />
      ))}
    </>
  );
}
