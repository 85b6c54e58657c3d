import type { ReactElement } from 'react';

import { listVisibleHazards } from '../../../domain/alerts/mapOverlay';
import { useAlertClock } from '../../hooks/useAlertClock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectKnownAlerts } from '../../store/slices/alertsSelectors';
import {
  mapSelectionChanged,
  selectMapSelection,
  selectMapViewport,
} from '../../store/slices/mapSlice';
import { SelectionRing } from '../map/SelectionRing';
import { AlertMarker } from './AlertMarker';

/** The reported hazards in the Map screen's viewport. */
export function HazardReportMarkers(): ReactElement | null {
  const dispatch = useAppDispatch();
  const now = useAlertClock();
  const viewport = useAppSelector(selectMapViewport);
  const alerts = useAppSelector(selectKnownAlerts);
  const selectedId = useAppSelector(selectMapSelection)?.id;
  if (viewport === null) {
    return null;
  }

  const hazards = listVisibleHazards(alerts, viewport, now);
  const selectedHazard = hazards.find(({ id }) => id === selectedId);
  return (
    <>
      {selectedHazard && <SelectionRing coordinates={selectedHazard} />}
      {hazards.map(alert => (
        <AlertMarker
          key={alert.id}
          alert={alert}
          onPress={() => dispatch(mapSelectionChanged({ type: 'safetyAlert', id: alert.id }))}
        />
      ))}
    </>
  );
}
