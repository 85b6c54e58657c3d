import { Stack } from '../stack';

export type MapParamList = {
  MapLegend: undefined;
};

export const mapScreens = <Stack.Group>{null}</Stack.Group>;
