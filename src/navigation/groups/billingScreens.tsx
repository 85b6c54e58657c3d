import type { PlusFeature } from '../../../domain/billing/plusFeatures';
import { UpgradeScreen } from '../../screens/billing/UpgradeScreen';
import { Stack } from '../stack';

export type BillingParamList = {
  Upgrade: { feature: PlusFeature } | undefined;
};

export const billingScreens = (
  <Stack.Group>
    <Stack.Screen name="Upgrade" component={UpgradeScreen} />
  </Stack.Group>
);
