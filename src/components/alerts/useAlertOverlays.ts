import {
  listAlertAreas,
  listVisibleHazards,
  type AlertArea,
} from '../../../domain/alerts/mapOverlay';
import type { SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { layOutWeatherMarkers } from '../../../domain/alerts/weatherMarkers';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useAppSelector } from '../../store/hooks';
import { selectKnownAlerts, selectKnownObservations } from '../../store/slices/alertsSelectors';
import { selectMapSelection, selectMapViewport, selectOverlays } from '../../store/slices/mapSlice';

interface AlertOverlays {
  areas: AlertArea[];
  weatherMarkers: ReturnType<typeof layOutWeatherMarkers>;
  hazards: SafetyAlert[];
}

/** Returns the alerts and stations that the enabled overlays draw in the Map screen's viewport. */
export function useAlertOverlays(): AlertOverlays {
  const now = useAlertClock();
  const viewport = useAppSelector(selectMapViewport);
  const overlays = useAppSelector(selectOverlays);
  const alerts = useAppSelector(selectKnownAlerts);
  const observations = useAppSelector(selectKnownObservations);
  const selectedStationId = useAppSelector(selectMapSelection)?.id;

  const hazards = viewport && overlays.hazards ? listVisibleHazards(alerts, viewport, now) : [];
  if (viewport === null || !overlays.weather) {
    return { areas: [], weatherMarkers: { alerts: [], stations: [] }, hazards };
  }
  const areas = listAlertAreas(alerts, viewport, now);
  const weatherMarkers = layOutWeatherMarkers(
    { areas, observations, hazards, selectedStationId },
    viewport,
    now,
  );
  return { areas, weatherMarkers, hazards };
}
