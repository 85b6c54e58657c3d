import type { ReactElement } from 'react';

import { findImportProblem } from '../../../domain/alerts/alertsStatus';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connectivitySlice';
import { selectIsOverlayOn, selectMapViewport } from '../../store/slices/mapSlice';
import { MapChip } from '../map/MapChip';
import { canDrawAllAlerts } from './outlineLayout';
import { useAlertOverlays } from './useAlertOverlays';

/** Shows whenever water with no outline on the weather overlay may still have an alert. */
export function WeatherOverlayNotice(): ReactElement | null {
  const now = useAlertClock();
  const viewport = useAppSelector(selectMapViewport);
  const isOverlayOn = useAppSelector(state => selectIsOverlayOn(state, 'weather'));
  const isOffline = useAppSelector(
    state => selectIsOffline(state) || state.alerts.syncState === 'stale',
  );
  const importProblem = useAppSelector(state => findImportProblem(state.alerts.alertImport, now));
  const { areas } = useAlertOverlays();

  if (!isOverlayOn || viewport === null) {
    return null;
  }
  if (isOffline || importProblem !== null) {
    return <MapChip icon="cloud-off" tone="warning" label="Weather alerts may be missing" />;
  }
  if (!canDrawAllAlerts(areas, viewport)) {
    return <MapChip icon="zoom-in" tone="warning" label="Zoom in to see all alerts" />;
  }
  return null;
}
