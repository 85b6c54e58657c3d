import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatWaveHeight,
  formatWind,
  type WeatherObservation,
} from '../../../domain/alerts/observation';
import { STATION_MARKER_SIZE } from '../../../domain/alerts/weatherMarkers';
import { joinMeasurement } from '../../../domain/format/measurements';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText, Icon } from '../common';
import { MapMarker } from '../map';

interface StationMarkerProps {
  observation: WeatherObservation;
  onPress: () => void;
}

/** Wind and waves at one station. The arrow points where the wind blows to. */
export function StationMarker({ observation, onPress }: StationMarkerProps): ReactElement {
  const { colors } = useTheme();
  const { stationId, observedAt, windSpeedMps, windFromDeg, waveHeightM } = observation;
  const windText = windSpeedMps === null ? null : joinMeasurement(formatWind(windSpeedMps));
  const wavesText = waveHeightM === null ? null : joinMeasurement(formatWaveHeight(waveHeightM));
  const readings = compact([windText && `wind ${windText}`, wavesText && `waves ${wavesText}`]);
  return (
    <MapMarker
      {...STATION_MARKER_SIZE}
      coordinates={observation}
      contentKey={String(observedAt)}
      layer="weather"
      accessibilityLabel={[`Station ${stationId}`, ...readings].join(', ')}
      onPress={onPress}
    >
      <View style={styles.frame}>
        <View
          style={[
            styles.label,
            { backgroundColor: colors.brand, borderColor: colors.onBrandSecondary },
          ]}
        >
          {windText !== null && (
            <View style={styles.reading}>
              <View style={{ transform: [{ rotate: `${windFromDeg ?? 0}deg` }] }}>
                <Icon
                  name={windFromDeg === null ? 'air' : 'south'}
                  size={14}
                  color="onBrandSecondary"
                />
              </View>
              <AppText variant="caption" color="onBrand" isBold allowFontScaling={false}>
                {windText}
              </AppText>
            </View>
          )}
          {wavesText !== null && (
            <View style={styles.reading}>
              <Icon name="waves" size={14} color="onBrandSecondary" />
              <AppText variant="caption" color="onBrand" isBold allowFontScaling={false}>
                {wavesText}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  label: { paddingHorizontal: 5, paddingVertical: 3, borderWidth: 1, borderRadius: 8 },
  reading: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
