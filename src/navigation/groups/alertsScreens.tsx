import { AlertDetailScreen } from '../../screens/alerts/AlertDetailScreen';
import { ReportHazardScreen } from '../../screens/alerts/ReportHazardScreen';
import { Stack } from '../stack';

export type AlertsParamList = {
  /** `alertId` can also be an alert's `eventKey`. */
  AlertDetail: { alertId: string };
  ReportHazard: undefined;
};

export const alertsScreens = (
  <Stack.Group>
    <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
    <Stack.Screen name="ReportHazard" component={ReportHazardScreen} />
  </Stack.Group>
);
