import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectNearbyCount, selectOwnFix } from '../../store/slices/boatsSlice';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { Notice } from '../common';

/** Says why the list of nearby boats is empty, or may be incomplete. */
export function NearbyListStatus(): ReactElement | null {
  const hasFix = useAppSelector(state => selectOwnFix(state) !== null);
  const isOffline = useAppSelector(selectIsOffline);
  const nearbyCount = useAppSelector(selectNearbyCount);

  if (!hasFix) {
    return <Notice icon="location-off" message="Nearby boats show once you have a position." />;
  }
  if (isOffline) {
    return <Notice icon="cloud-off" message="Can’t check for nearby boats without a signal." />;
  }
  if (nearbyCount === null) {
    return <Notice tone="neutral" icon="radar" message="Looking for boats…" />;
  }
  if (nearbyCount === 0) {
    return (
      <Notice
        tone="neutral"
        icon="sailing"
        message="No other Sternlight boaters are visible. Keep a lookout: most boats don’t show here."
      />
    );
  }
  return null;
}
