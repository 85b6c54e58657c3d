import type { ReactElement } from 'react';

import { listAlertAreas, listVisibleHazards } from '../../../domain/alerts/mapOverlay';
import { layOutWeatherMarkers } from '../../../domain/alerts/weatherMarkers';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectKnownAlerts, selectKnownObservations } from '../../store/slices/alertsSelectors';
import {
  mapSelectionChanged,
  selectIsOverlayOn,
  selectMapViewport,
} from '../../store/slices/mapSlice';
import { AlertMarker } from './AlertMarker';
import { AlertOutlines } from './AlertOutlines';
import { StationMarker } from './StationMarker';

/** Alert outlines, and wind and waves at stations, for the Map screen's viewport. */
export function WeatherOverlay(): ReactElement | null {
  const dispatch = useAppDispatch();
  const now = useAlertClock();
  const viewport = useAppSelector(selectMapViewport);
  const alerts = useAppSelector(selectKnownAlerts);
  const observations = useAppSelector(selectKnownObservations);
  const areHazardsShown = useAppSelector(state => selectIsOverlayOn(state, 'hazards'));
  if (viewport === null) {
    return null;
  }

  const areas = listAlertAreas(alerts, viewport, now);
  const hazards = areHazardsShown ? listVisibleHazards(alerts, viewport, now) : [];
  const markers = layOutWeatherMarkers({ areas, observations, hazards }, viewport, now);
  return (
    <>
      <AlertOutlines areas={areas} />
      {markers.alerts.map(({ alert, coordinates }) => (
        <AlertMarker
          key={alert.id}
          alert={alert}
          coordinates={coordinates}
          onPress={() => dispatch(mapSelectionChanged({ type: 'safetyAlert', id: alert.id }))}
        />
      ))}
      {markers.stations.map(station => (
        <StationMarker
          key={station.stationId}
          observation={station}
          onPress={() => dispatch(mapSelectionChanged({ type: 'station', id: station.stationId }))}
        />
      ))}
    </>
  );
}
