import type { ReactElement } from 'react';

import { listVisibleHazards } from '../../../domain/alerts/mapOverlay';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectKnownAlerts } from '../../store/slices/alertsSelectors';
import { mapSelectionChanged, selectMapViewport } from '../../store/slices/mapSlice';
import { AlertMarker } from './AlertMarker';

/** The reported hazards in the Map screen's viewport. */
export function HazardReportMarkers(): ReactElement | null {
  const dispatch = useAppDispatch();
  const now = useAlertClock();
  const viewport = useAppSelector(selectMapViewport);
  const alerts = useAppSelector(selectKnownAlerts);
  if (viewport === null) {
    return null;
  }
  return (
    <>
      {listVisibleHazards(alerts, viewport, now).map(alert => (
        <AlertMarker
          key={alert.id}
          alert={alert}
          onPress={() => dispatch(mapSelectionChanged({ type: 'safetyAlert', id: alert.id }))}
        />
      ))}
    </>
  );
}
