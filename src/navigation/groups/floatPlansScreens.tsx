import type { Coordinates } from '../../../domain/geo/coordinates';
import type { NamedPoint } from '../../../domain/places/place';
import type { RouteField } from '../../components/floatPlans/routeFields';
import { FloatPlanDetailScreen } from '../../screens/floatPlans/FloatPlanDetailScreen';
import { FloatPlanEditorScreen } from '../../screens/floatPlans/FloatPlanEditorScreen';
import { FloatPlansScreen } from '../../screens/floatPlans/FloatPlansScreen';
import { PlaceMapScreen } from '../../screens/floatPlans/PlaceMapScreen';
import { PlaceSearchScreen } from '../../screens/floatPlans/PlaceSearchScreen';
import { Stack } from '../stack';

interface PlacePickerParams {
  field: RouteField;
  /** Where the picker starts, or null when the route has no point yet. */
  nearbyPoint: Coordinates | null;
}

export type FloatPlansParamList = {
  FloatPlans: undefined;
  FloatPlanDetail: { planId: string };
  FloatPlanEditor: {
    /** A draft or open plan to edit, or a closed plan to reuse. */
    sourcePlanId?: string;
    /** The result of a place picker. */
    pickedPlace?: { field: RouteField; point: NamedPoint };
  };
  PlaceSearch: PlacePickerParams;
  PlaceMap: PlacePickerParams;
};

export const floatPlansScreens = (
  <Stack.Group>
    <Stack.Screen name="FloatPlans" component={FloatPlansScreen} />
    <Stack.Screen name="FloatPlanDetail" component={FloatPlanDetailScreen} />
    <Stack.Screen name="FloatPlanEditor" component={FloatPlanEditorScreen} />
    <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
    <Stack.Screen name="PlaceMap" component={PlaceMapScreen} />
  </Stack.Group>
);
