import type { ReactElement } from 'react';

import { useOpenTab } from '../../navigation/useOpenTab';
import { useAppSelector } from '../../store/hooks';
import { selectHasLocationPermission } from '../../store/slices/deviceSlice';
import { selectActiveTrip, selectRemoteTrip } from '../../store/slices/tripsSlice';
import { Button, Notice } from '../common';
import { LocationOffNotice } from '../crew/LocationOffNotice';

/** Says why a link would stop updating. Renders nothing during a background trip. */
export function LinkTrackingNotice(): ReactElement | null {
  const openTab = useOpenTab();
  const hasLocationPermission = useAppSelector(selectHasLocationPermission);
  const tripMode = useAppSelector(
    state => (selectActiveTrip(state) ?? selectRemoteTrip(state))?.mode,
  );

  if (!hasLocationPermission) {
    return <LocationOffNotice />;
  }
  if (tripMode === undefined) {
    return (
      <Notice
        tone="primary"
        title="No trip is running."
        message="Start one to show your track and keep links updating with the screen off."
        action={
          <Button label="Open map" variant="outline" isCompact onPress={() => openTab('Map')} />
        }
      />
    );
  }
  return tripMode === 'foreground' ? (
    <Notice
      icon="info-outline"
      tone="primary"
      message="On this trip, links update only while Sternlight is open."
    />
  ) : null;
}
