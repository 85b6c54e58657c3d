import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectHasCrowdedCell } from '../../store/slices/boatsSlice';
import { MapChip } from '../map/MapChip';

export function NearbyLimitNotice(): ReactElement | null {
  if (!useAppSelector(selectHasCrowdedCell)) {
    return null;
  }
  return <MapChip icon="sailing" tone="warning" label="Busy area · not all boats shown" />;
}
