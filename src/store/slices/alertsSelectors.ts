import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isEqual, unionBy } from 'es-toolkit';

import { listQueryCells } from '../../../domain/alerts/alertCells';
import { getAlertsStatus, type AlertsStatus } from '../../../domain/alerts/alertsStatus';
import { applyHazardInputs, syncHazardReportEndpoint } from '../../../domain/alerts/hazardReport';
import { MAX_STATION_DISTANCE_M } from '../../../domain/alerts/observation';
import { isInAlertArea, type SafetyAlert } from '../../../domain/alerts/safetyAlert';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { roundCoordinates } from '../../../domain/geo/roundCoordinates';
import type { RootState } from '../rootReducer';
import { createPendingInputsSelector } from './commandsSlice';
import { selectIsOffline } from './connectivitySlice';
import { selectLatestFix } from './locationSlice';

/** About 110 m, so that outlines are not tested again for every fix. */
const AREA_DECIMAL_PLACES = 3;

/** Makes a selector return its previous result while the new one is deeply equal. */
const STABLE_RESULT = { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } };

const selectPendingHazardInputs = createPendingInputsSelector(syncHazardReportEndpoint);

export const selectAreaCoordinates = createSelector(
  [selectLatestFix],
  (fix): Coordinates | null => fix && roundCoordinates(fix, AREA_DECIMAL_PLACES),
  STABLE_RESULT,
);

/** Reaches beyond the user, so that a boat without a signal has the alerts that it moves into. */
export const selectNearbyCells = createSelector(
  [selectAreaCoordinates],
  (coordinates): string[] =>
    coordinates ? listQueryCells(coordinates, MAX_STATION_DISTANCE_M) : [],
  STABLE_RESULT,
);

/** Every alert on the phone, including expired ones and the user's unsent reports. */
export const selectKnownAlerts = createSelector(
  [
    (state: RootState) => state.alerts.nearbyAlerts,
    (state: RootState) => state.alerts.viewportAlerts,
    (state: RootState) => state.alerts.syncState === 'loading',
    selectNearbyCells,
    selectPendingHazardInputs,
  ],
  (nearbyAlerts, viewportAlerts, isNearbyLoading, nearbyCells, pendingInputs): SafetyAlert[] => {
    // The viewport's listener stops with the map, so the nearby listener decides for its cells
    // once it has responded.
    const distantAlerts = viewportAlerts.filter(
      ({ geohashCells }) =>
        isNearbyLoading || !nearbyCells.some(cell => geohashCells.includes(cell)),
    );
    // A hazard stays listed until its withdrawal is confirmed, because other boaters still see it.
    const pendingReports = pendingInputs.filter(({ hazard }) => hazard !== null);
    return applyHazardInputs(
      unionBy(nearbyAlerts, distantAlerts, ({ id }) => id),
      pendingReports,
    );
  },
);

const selectOwnHazardIds = createSelector(
  [(state: RootState) => state.alerts.ownHazardIds, selectPendingHazardInputs],
  (storedIds, pendingInputs) =>
    new Set([...storedIds, ...pendingInputs.map(({ alertId }) => alertId)]),
);

/** The known alerts whose area contains the user, and the user's own reports at any distance. */
export const selectLocalAlerts = createSelector(
  [selectKnownAlerts, selectAreaCoordinates, selectOwnHazardIds],
  (alerts, coordinates, ownHazardIds): SafetyAlert[] =>
    alerts.filter(
      alert =>
        ownHazardIds.has(alert.id) || (coordinates !== null && isInAlertArea(alert, coordinates)),
    ),
);

export const selectKnownObservations = createSelector(
  [
    (state: RootState) => state.alerts.nearbyObservations,
    (state: RootState) => state.alerts.viewportObservations,
  ],
  (nearby, viewport) => unionBy(nearby, viewport, ({ stationId }) => stationId),
);

export function selectAlertsStatus(state: RootState, now: number): AlertsStatus {
  const syncState = selectIsOffline(state) ? 'stale' : state.alerts.syncState;
  const { alertImport } = state.alerts;
  return getAlertsStatus({ fix: selectLatestFix(state), syncState, alertImport }, now);
}

export function selectAlertsSyncedAt(state: RootState): number | null {
  return state.alerts.syncedAt;
}

export function selectWeatherCheckedAt(state: RootState): number | null {
  return state.alerts.alertImport?.checkedAt ?? null;
}

export type OwnReportState = 'sending' | 'published' | 'withdrawing';

/** Returns null unless the user reported the alert. */
export function selectOwnReportState(state: RootState, alertId: string): OwnReportState | null {
  const pendingInput = selectPendingHazardInputs(state).find(input => input.alertId === alertId);
  if (pendingInput) {
    return pendingInput.hazard ? 'sending' : 'withdrawing';
  }
  return state.alerts.ownHazardIds.includes(alertId) ? 'published' : null;
}
