import { compact, uniq, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatPositionAndAge } from '../../../domain/alerts/alertText';
import type { AlertsStatus } from '../../../domain/alerts/alertsStatus';
import {
  findNearestConditions,
  formatTemperature,
  formatWaveHeight,
  formatWind,
  type Conditions,
  type WeatherObservation,
} from '../../../domain/alerts/observation';
import { preventLineBreaks } from '../../../domain/format/text';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useAppSelector } from '../../store/hooks';
import { selectAreaCoordinates, selectKnownObservations } from '../../store/slices/alertsSelectors';
import { AppText, Card, StatStrip } from '../common';

/** Example: `Wind, water: FTPC1`, or `Station FTPC1` when it measured every quantity. */
function formatStationLabel(station: WeatherObservation, conditions: Conditions): string {
  const entries = Object.entries(conditions);
  const quantities = entries
    .filter(([, source]) => source === station)
    .map(([quantity]) => quantity);
  const prefix =
    quantities.length === entries.length ? 'Station' : `${upperFirst(quantities.join(', '))}:`;
  return `${prefix} ${station.stationId}`;
}

interface ConditionsCardProps {
  /** Only with `current` is it known that no station has a reading. */
  status: AlertsStatus;
}

/** The nearest wind, waves and water temperature, each with its station and age. */
export function ConditionsCard({ status }: ConditionsCardProps): ReactElement | null {
  const now = useAlertClock();
  const coordinates = useAppSelector(selectAreaCoordinates);
  const observations = useAppSelector(selectKnownObservations);
  if (coordinates === null) {
    return null;
  }

  const conditions = findNearestConditions(observations, coordinates, now);
  const { wind, waves, water } = conditions;
  const stations = uniq(compact([wind, waves, water]));
  if (stations.length === 0 && status !== 'current') {
    return null;
  }
  return (
    <Card>
      <StatStrip
        stats={[
          { label: 'Wind', ...formatWind(wind?.windSpeedMps ?? null, wind?.windFromDeg) },
          { label: 'Waves', ...formatWaveHeight(waves?.waveHeightM ?? null) },
          { label: 'Water', ...formatTemperature(water?.waterTemperatureC ?? null) },
        ]}
      />
      <View>
        {stations.map(station => (
          <AppText key={station.stationId} variant="caption" color="textSecondary" isCentered>
            {`${formatStationLabel(station, conditions)} · `}
            {preventLineBreaks(formatPositionAndAge(coordinates, station, station.observedAt, now))}
          </AppText>
        ))}
        {stations.length === 0 && (
          <AppText variant="caption" color="textSecondary" isCentered>
            No recent reading from a station within 25 miles
          </AppText>
        )}
      </View>
    </Card>
  );
}
