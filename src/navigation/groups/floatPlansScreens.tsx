import { Stack } from '../stack';

export type FloatPlansParamList = {
  FloatPlans: undefined;
  FloatPlanDetail: { planId: string };
};

export const floatPlansScreens = <Stack.Group>{null}</Stack.Group>;
