import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { listAlertPoints, type SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { calculateDistanceM } from '../../../domain/geo/geodesy';
import { useAppSelector } from '../../store/hooks';
import { selectAreaCoordinates } from '../../store/slices/alertsSelectors';
import { radii } from '../../theme';
import { MarineMap, OwnBoatMarker } from '../map';
import { useOwnFix } from '../map/useOwnFix';
import { AlertMarker } from './AlertMarker';
import { AlertOutlines } from './AlertOutlines';

/** At the closest framing, a nearer boat's marker would cover the hazard's. */
const MIN_OWN_BOAT_DISTANCE_M = 75;

interface AlertDetailMapProps {
  alert: SafetyAlert;
}

export function AlertDetailMap({ alert }: AlertDetailMapProps): ReactElement {
  const ownCoordinates = useAppSelector(selectAreaCoordinates);
  const { fix } = useOwnFix();
  const areas = (alert.outline ?? []).map((polygon, index) => ({
    key: String(index),
    alert,
    polygon,
  }));
  const isAtHazard =
    alert.outline === null &&
    fix !== null &&
    calculateDistanceM(fix, alert) < MIN_OWN_BOAT_DISTANCE_M;
  return (
    <MarineMap
      key={alert.id}
      initialPoints={listAlertPoints(alert, ownCoordinates)}
      isInteractive={false}
      style={styles.map}
    >
      <AlertOutlines areas={areas} />
      {alert.outline === null && <AlertMarker alert={alert} />}
      {!isAtHazard && <OwnBoatMarker />}
    </MarineMap>
  );
}

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: radii.card },
});
