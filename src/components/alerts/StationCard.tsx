import { useEffect, type ReactElement } from 'react';

import { formatPositionAndAge } from '../../../domain/alerts/alertText';
import {
  formatTemperature,
  formatWaveHeight,
  formatWavePeriod,
  formatWind,
} from '../../../domain/alerts/observation';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useAppSelector } from '../../store/hooks';
import { selectKnownObservations } from '../../store/slices/alertsSelectors';
import { selectLatestFix } from '../../store/slices/locationSlice';
import { sizes } from '../../theme';
import { AppText, Divider, IconTile, SheetPanel, StatStrip } from '../common';
import { MapCardHeader } from '../map/MapCardHeader';

interface StationCardProps {
  stationId: string;
  /** Also called when the station's observation is no longer on the phone. */
  onClose: () => void;
}

export function StationCard({ stationId, onClose }: StationCardProps): ReactElement | null {
  const now = useAlertClock();
  const fix = useAppSelector(selectLatestFix);
  const observation = useAppSelector(state =>
    selectKnownObservations(state).find(candidate => candidate.stationId === stationId),
  );

  useEffect(() => {
    if (!observation) {
      onClose();
    }
  }, [observation, onClose]);

  if (!observation) {
    return null;
  }
  return (
    <SheetPanel hasBottomInset={false} onClose={onClose}>
      <MapCardHeader
        leading={<IconTile icon="sensors" size={sizes.control} />}
        title={`Station ${stationId}`}
        subtitle={formatPositionAndAge(fix, observation, observation.observedAt, now)}
        onClose={onClose}
      />
      <StatStrip
        stats={[
          { label: 'Wind', ...formatWind(observation.windSpeedMps, observation.windFromDeg) },
          { label: 'Gusts', ...formatWind(observation.gustSpeedMps) },
          { label: 'Waves', ...formatWaveHeight(observation.waveHeightM) },
        ]}
      />
      <Divider />
      <StatStrip
        valueVariant="heading"
        stats={[
          { label: 'Air', ...formatTemperature(observation.airTemperatureC) },
          { label: 'Water', ...formatTemperature(observation.waterTemperatureC) },
          { label: 'Wave period', ...formatWavePeriod(observation.wavePeriodS) },
        ]}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        NOAA National Data Buoy Center
      </AppText>
    </SheetPanel>
  );
}
