import { Stack } from '../stack';

export type SosParamList = {
  SendSos: undefined;
  OwnSos: undefined;
  IncomingSos: { alertId: string };
};

export const sosScreens = <Stack.Group>{null}</Stack.Group>;
