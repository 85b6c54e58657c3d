import type { ReactElement } from 'react';

import { formatDuration } from '../../../domain/format/time';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { enablePermission } from '../../store/slices/deviceSlice';
import { selectIsLocationDenied } from '../../store/slices/locationSlice';
import { MapChip } from './MapChip';
import { useOwnFix } from './useOwnFix';

/** Android reports the permission as granted while the system's Location switch is off. */
const NO_FIX_HINT = 'Check that Location is on';

/** Says why the user's own boat is missing from the map, or out of date. */
export function LocationChip(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isDenied = useAppSelector(selectIsLocationDenied);
  const { fix, isCurrent, now } = useOwnFix();

  if (isDenied) {
    return (
      <MapChip
        tone="warning"
        icon="my-location"
        label="Turn on location"
        onPress={() => dispatch(enablePermission('location'))}
      />
    );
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
