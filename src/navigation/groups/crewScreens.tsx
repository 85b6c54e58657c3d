import { Stack } from '../stack';

export type CrewParamList = {
  WhoCanSeeMe: undefined;
};

export const crewScreens = <Stack.Group>{null}</Stack.Group>;
