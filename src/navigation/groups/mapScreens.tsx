import { MapLegendScreen } from '../../screens/map/MapLegendScreen';
import { Stack } from '../stack';

export type MapParamList = {
  MapLegend: undefined;
};

export const mapScreens = (
  <Stack.Group>
    <Stack.Screen name="MapLegend" component={MapLegendScreen} />
  </Stack.Group>
);
