import type { ReactElement } from 'react';

import { findImportProblem } from '../../../domain/alerts/alertsStatus';
import { canDrawAllHazards } from '../../../domain/alerts/mapOverlay';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useAppSelector } from '../../store/hooks';
import { selectKnownAlerts } from '../../store/slices/alertsSelectors';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { selectIsOverlayOn, selectMapViewport } from '../../store/slices/mapSlice';
import { MapChip } from '../map/MapChip';
import { canDrawAllAlerts } from './outlineLayout';
import { useAlertOverlays } from './useAlertOverlays';

/** Shows when an overlay may omit a weather alert, or omits a reported hazard. */
export function MissingAlertsNotice(): ReactElement | null {
  const now = useAlertClock();
  const viewport = useAppSelector(selectMapViewport);
  const isWeatherOn = useAppSelector(state => selectIsOverlayOn(state, 'weather'));
  const areHazardsOn = useAppSelector(state => selectIsOverlayOn(state, 'hazards'));
  const isOffline = useAppSelector(
    state => selectIsOffline(state) || state.alerts.syncState === 'stale',
  );
  const importProblem = useAppSelector(state => findImportProblem(state.alerts.alertImport, now));
  const alerts = useAppSelector(selectKnownAlerts);
  const { areas } = useAlertOverlays();

  if (viewport === null) {
    return null;
  }
  if (isWeatherOn && (isOffline || importProblem !== null)) {
    return <MapChip icon="cloud-off" tone="warning" label="Weather alerts may be missing" />;
  }
  const omitsOutline = isWeatherOn && !canDrawAllAlerts(areas, viewport);
  const omitsHazard = areHazardsOn && !canDrawAllHazards(alerts, viewport, now);
  if (omitsOutline || omitsHazard) {
    return <MapChip icon="zoom-in" tone="warning" label="Zoom in to see all alerts" />;
  }
  return null;
}
