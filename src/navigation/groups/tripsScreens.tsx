import { Stack } from '../stack';

export type TripsParamList = {
  TripDetail: { tripId: string };
};

export const tripsScreens = <Stack.Group>{null}</Stack.Group>;
