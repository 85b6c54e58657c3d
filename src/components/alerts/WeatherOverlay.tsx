import type { ReactElement } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { mapSelectionChanged } from '../../store/slices/mapSlice';
import { AlertMarker } from './AlertMarker';
import { AlertOutlines } from './AlertOutlines';
import { StationMarker } from './StationMarker';
import { useAlertOverlays } from './useAlertOverlays';

/** Alert outlines, and wind and waves at stations, for the Map screen's viewport. */
export function WeatherOverlay(): ReactElement {
  const dispatch = useAppDispatch();
  const { areas, weatherMarkers } = useAlertOverlays();
  return (
    <>
      <AlertOutlines areas={areas} />
      {weatherMarkers.alerts.map(({ alert, coordinates }) => (
        <AlertMarker
          key={alert.id}
          alert={alert}
          coordinates={coordinates}
          onPress={() => dispatch(mapSelectionChanged({ type: 'safetyAlert', id: alert.id }))}
        />
      ))}
      {weatherMarkers.stations.map(station => (
        <StationMarker
          key={station.stationId}
          observation={station}
          onPress={() => dispatch(mapSelectionChanged({ type: 'station', id: station.stationId }))}
        />
      ))}
    </>
  );
}
