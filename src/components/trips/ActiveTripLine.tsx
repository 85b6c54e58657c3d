import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectActiveLocalTrip } from '../../store/slices/tripsSlice';
import { LocalTrackLine } from './LocalTrackLine';

export function ActiveTripLine(): ReactElement | null {
  const localTrip = useAppSelector(selectActiveLocalTrip);
  return localTrip && <LocalTrackLine key={localTrip.trip.id} localTrip={localTrip} />;
}
