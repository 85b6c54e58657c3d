import type { ReactElement } from 'react';

import { formatDuration } from '../../../domain/format/time';
import { useAppSelector } from '../../store/hooks';
import { selectIsLocationDenied } from '../../store/slices/locationSlice';
import { MapChip } from './MapChip';
import { useOwnFix } from './useOwnFix';

/** Android reports the permission as granted while the system's Location switch is off. */
const NO_FIX_HINT = 'Check that Location is on';

/** Says that the fix is missing or out of date although the location permission is granted. */
export function LocationChip(): ReactElement | null {
  const isDenied = useAppSelector(selectIsLocationDenied);
  const { fix, isCurrent, now } = useOwnFix();

  if (isDenied) {
    return null;
  }
  if (fix === null) {
    return <MapChip icon="location-searching" label="Waiting for GPS…" hint={NO_FIX_HINT} />;
  }
  if (!isCurrent) {
    const label = `No GPS for ${formatDuration(now - fix.recordedAt)}`;
    return <MapChip tone="warning" icon="location-disabled" label={label} hint={NO_FIX_HINT} />;
  }
  return null;
}
