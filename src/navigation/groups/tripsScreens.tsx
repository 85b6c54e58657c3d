import type { Trip } from '../../../domain/trips/trip';
import { TripDetailScreen } from '../../screens/trips/TripDetailScreen';
import { Stack } from '../stack';

export type TripsParamList = {
  /** The screen keeps showing this copy of the trip while it closes after a deletion. */
  TripDetail: { trip: Trip };
};

export const tripsScreens = (
  <Stack.Group>
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
  </Stack.Group>
);
