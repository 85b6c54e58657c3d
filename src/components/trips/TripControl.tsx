import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMarkReturnedOffer } from '../../hooks/useMarkReturnedOffer';
import { useAppSelector, useAppStore } from '../../store/hooks';
import {
  selectActiveLocalTrip,
  selectPastTrips,
  selectRemoteTrip,
  tripEnded,
} from '../../store/slices/tripsSlice';
import { radii, shadows, spacing } from '../../theme';
import { Button } from '../common';
import { ActiveTripPanel } from './ActiveTripPanel';
import { EndTripSheet } from './EndTripSheet';
import { RemoteTripSheet } from './RemoteTripSheet';
import { StartTripSheet } from './StartTripSheet';

/** The map's Start trip button, which becomes the running trip's panel. */
export function TripControl(): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const localTrip = useAppSelector(selectActiveLocalTrip);
  const remoteTrip = useAppSelector(selectRemoteTrip);
  const offerMarkReturned = useMarkReturnedOffer();
  const [openSheet, setOpenSheet] = useState<'start' | 'end' | 'remote' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  async function endTrip(): Promise<void> {
    closeSheet();
    store.dispatch(tripEnded(Date.now()));
    await offerMarkReturned();
    const trip = selectPastTrips(store.getState()).find(({ id }) => id === localTrip?.trip.id);
    // An incoming SOS can open during the offer, and the trip must not cover it.
    if (trip && navigation.isFocused()) {
      navigation.navigate('TripDetail', { trip });
    }
  }

  if (localTrip !== null) {
    return (
      <>
        <ActiveTripPanel trip={localTrip.trip} onStop={() => setOpenSheet('end')} />
        {openSheet === 'end' && (
          <EndTripSheet localTrip={localTrip} onEnd={endTrip} onClose={closeSheet} />
        )}
      </>
    );
  }
  if (remoteTrip !== null) {
    return (
      <>
        <Button
          label="Trip on another device"
          icon="devices"
          variant="outline"
          isCompact
          onPress={() => setOpenSheet('remote')}
          style={styles.button}
        />
        {openSheet === 'remote' && <RemoteTripSheet trip={remoteTrip} onClose={closeSheet} />}
      </>
    );
  }
  return (
    <>
      <Button
        label="Start trip"
        icon="play-arrow"
        onPress={() => setOpenSheet('start')}
        style={[styles.button, styles.startButton]}
      />
      {openSheet === 'start' && <StartTripSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56, maxWidth: '100%', borderRadius: radii.round, ...shadows.floating },
  startButton: { paddingHorizontal: spacing.xxl },
});
