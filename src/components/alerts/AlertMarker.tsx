import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { ALERT_MARKER_SIZE } from '../../../domain/alerts/weatherMarkers';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { useTheme } from '../../contexts/ThemeContext';
import { radii, TONE_COLORS } from '../../theme';
import { Icon } from '../common';
import { MapMarker } from '../map';
import { getAlertIcon, SEVERITY_TONES } from './alertAppearance';

interface AlertMarkerProps {
  alert: SafetyAlert;
  /** Defaults to the alert's centre. */
  coordinates?: Coordinates;
  onPress?: () => void;
}

export function AlertMarker({
  alert,
  coordinates = alert,
  onPress,
}: AlertMarkerProps): ReactElement {
  const { colors } = useTheme();
  const tone = SEVERITY_TONES[alert.severity];
  const { container, content } = TONE_COLORS[tone];
  return (
    <MapMarker
      {...ALERT_MARKER_SIZE}
      coordinates={coordinates}
      contentKey={alert.id}
      layer={alert.source === 'weather' ? 'weather' : 'hazard'}
      accessibilityLabel={alert.title}
      onPress={onPress}
    >
      <View
        style={[styles.disc, { backgroundColor: colors[container], borderColor: colors[tone] }]}
      >
        <Icon name={getAlertIcon(alert)} size={18} color={content} />
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  disc: {
    flex: 1,
    margin: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
  },
});
