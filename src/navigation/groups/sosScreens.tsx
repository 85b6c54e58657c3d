import { EmergencyGuidanceScreen } from '../../screens/sos/EmergencyGuidanceScreen';
import { IncomingSosScreen } from '../../screens/sos/IncomingSosScreen';
import { OwnSosScreen } from '../../screens/sos/OwnSosScreen';
import { SendSosScreen } from '../../screens/sos/SendSosScreen';
import { Stack } from '../stack';

export type SosParamList = {
  SendSos: undefined;
  OwnSos: undefined;
  IncomingSos: { alertId: string };
  EmergencyGuidance: undefined;
};

export const sosScreens = (
  <Stack.Group>
    <Stack.Screen name="SendSos" component={SendSosScreen} />
    <Stack.Screen name="OwnSos" component={OwnSosScreen} />
    <Stack.Screen
      name="IncomingSos"
      component={IncomingSosScreen}
      getId={({ params }) => params.alertId}
    />
    <Stack.Screen name="EmergencyGuidance" component={EmergencyGuidanceScreen} />
  </Stack.Group>
);
