import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { union } from 'es-toolkit';

import type { NotifiedEvents } from '../../../domain/alerts/alertNotifications';
import type { AlertImport, SyncState } from '../../../domain/alerts/alertsStatus';
import {
  applyHazardInputs,
  HAZARD_ID_PREFIX,
  syncHazardReportEndpoint,
  type Hazard,
} from '../../../domain/alerts/hazardReport';
import type { WeatherObservation } from '../../../domain/alerts/observation';
import type { SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { enqueueCommand, matchConfirmedCommand, type Command } from './commandsSlice';

/** `nearby` data covers the cells around the user, and `viewport` data the cells under the map. */
interface AlertsState {
  nearbyAlerts: SafetyAlert[];
  nearbyObservations: WeatherObservation[];
  viewportAlerts: SafetyAlert[];
  viewportObservations: WeatherObservation[];
  /** The state of the listener of `nearbyAlerts`. */
  syncState: SyncState;
  /** The latest device time at which `nearbyAlerts` was known to match the server. */
  syncedAt: number | null;
  alertImport: AlertImport | null;
  ownHazardIds: string[];
  notifiedEvents: NotifiedEvents;
}

const initialState: AlertsState = {
  nearbyAlerts: [],
  nearbyObservations: [],
  viewportAlerts: [],
  viewportObservations: [],
  syncState: 'loading',
  syncedAt: null,
  alertImport: null,
  ownHazardIds: [],
  notifiedEvents: {},
};

export const PERSISTED_ALERTS_KEYS: (keyof AlertsState)[] = [
  'nearbyAlerts',
  'nearbyObservations',
  'syncedAt',
  'alertImport',
  'ownHazardIds',
  'notifiedEvents',
];

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    nearbyAlertsReceived(
      state,
      { payload }: PayloadAction<{ alerts: SafetyAlert[]; now: number }>,
    ) {
      state.nearbyAlerts = payload.alerts;
      state.syncState = 'synced';
      state.syncedAt = payload.now;
    },
    alertSyncStateChanged(state, { payload: syncState }: PayloadAction<SyncState>) {
      state.syncState = syncState;
    },
    alertImportReceived(
      state,
      { payload }: PayloadAction<{ alertImport: AlertImport | null; now: number }>,
    ) {
      state.alertImport = payload.alertImport;
      // The alert listeners share one stream, so this snapshot also confirms unchanged alerts.
      if (state.syncState === 'synced') {
        state.syncedAt = payload.now;
      }
    },
    nearbyObservationsReceived(state, { payload }: PayloadAction<WeatherObservation[]>) {
      state.nearbyObservations = payload;
    },
    viewportAlertsReceived(state, { payload }: PayloadAction<SafetyAlert[]>) {
      state.viewportAlerts = payload;
    },
    viewportObservationsReceived(state, { payload }: PayloadAction<WeatherObservation[]>) {
      state.viewportObservations = payload;
    },
    ownHazardIdsReceived(state, { payload }: PayloadAction<string[]>) {
      state.ownHazardIds = payload;
    },
    notifiedEventsChanged(state, { payload }: PayloadAction<NotifiedEvents>) {
      state.notifiedEvents = payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(matchConfirmedCommand(syncHazardReportEndpoint), (state, { payload }) => {
      state.nearbyAlerts = applyHazardInputs(state.nearbyAlerts, [payload.input]);
      state.viewportAlerts = applyHazardInputs(state.viewportAlerts, [payload.input]);
      state.ownHazardIds = union(state.ownHazardIds, [payload.input.alertId]);
    });
  },
});

export const {
  nearbyAlertsReceived,
  alertSyncStateChanged,
  alertImportReceived,
  nearbyObservationsReceived,
  viewportAlertsReceived,
  viewportObservationsReceived,
  ownHazardIdsReceived,
  notifiedEventsChanged,
} = alertsSlice.actions;

export function reportHazard(hazard: Hazard): PayloadAction<Command> {
  const alertId = `${HAZARD_ID_PREFIX}${nanoid()}`;
  return enqueueCommand(
    syncHazardReportEndpoint,
    { alertId, hazard },
    { key: alertId, refusalMessage: 'Your hazard report was not sent.' },
  );
}

export function withdrawHazard(alertId: string): PayloadAction<Command> {
  return enqueueCommand(
    syncHazardReportEndpoint,
    { alertId, hazard: null },
    { key: alertId, refusalMessage: 'Your hazard report was not withdrawn.' },
  );
}
