import { Stack } from '../stack';

export type AlertsParamList = {
  AlertDetail: { alertId: string };
};

export const alertsScreens = <Stack.Group>{null}</Stack.Group>;
