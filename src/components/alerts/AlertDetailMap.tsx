import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { listAlertPoints, type SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { useAppSelector } from '../../store/hooks';
import { selectAreaCoordinates } from '../../store/slices/alertsSelectors';
import { radii } from '../../theme';
import { MarineMap, OwnBoatMarker } from '../map';
import { AlertMarker } from './AlertMarker';
import { AlertOutlines } from './AlertOutlines';

interface AlertDetailMapProps {
  alert: SafetyAlert;
}

export function AlertDetailMap({ alert }: AlertDetailMapProps): ReactElement {
  const ownCoordinates = useAppSelector(selectAreaCoordinates);
  const areas = (alert.outline ?? []).map((polygon, index) => ({
    key: String(index),
    alert,
    polygon,
  }));
  return (
    <MarineMap
      key={alert.id}
      initialPoints={listAlertPoints(alert, ownCoordinates)}
      isInteractive={false}
      style={styles.map}
    >
      <AlertOutlines areas={areas} />
      {alert.outline === null && <AlertMarker alert={alert} />}
      <OwnBoatMarker />
    </MarineMap>
  );
}

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: radii.card },
});
