import { createSelector } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

import { listViewportCells } from '../../../domain/alerts/mapOverlay';
import {
  subscribeToAlertImport,
  subscribeToHazardReports,
  subscribeToObservations,
  subscribeToSafetyAlerts,
} from '../../api/alertsApi';
import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import type { RootState } from '../rootReducer';
import { selectNearbyCells } from '../slices/alertsSelectors';
import {
  alertImportReceived,
  alertSyncStateChanged,
  nearbyAlertsReceived,
  nearbyObservationsReceived,
  ownHazardIdsReceived,
  viewportAlertsReceived,
  viewportObservationsReceived,
} from '../slices/alertsSlice';
import {
  selectIsMapShowing,
  selectIsOverlayOn,
  selectMapViewport,
  type MapOverlay,
} from '../slices/mapSlice';
import { startAlertNotificationListener } from './alertNotificationListener';
import type { ListenerContext } from './context';
import { observeState } from './observeState';

const selectViewportCells = createSelector([selectMapViewport], viewport =>
  viewport ? listViewportCells(viewport) : [],
);

/** Returns the cells under the map while it shows one of `overlays`. */
function selectOverlayCells(state: RootState, overlays: MapOverlay[]): string[] {
  const isAnyOverlayOn = overlays.some(overlay => selectIsOverlayOn(state, overlay));
  return selectIsMapShowing(state) && isAnyOverlayOn ? selectViewportCells(state) : [];
}

export function startAlertsListeners(context: ListenerContext): Unsubscribe {
  const { store, userId } = context;
  const { firebase } = context.services;

  function observeCells(
    selectCells: (state: RootState) => string[],
    subscribe: (cells: string[]) => Unsubscribe,
  ): Unsubscribe {
    return observeState(
      store,
      selectCells,
      cells => (cells.length > 0 ? subscribe(cells) : undefined),
      isEqual,
    );
  }

  function subscribeToNearbyCells(cells: string[]): Unsubscribe {
    store.dispatch(alertSyncStateChanged('loading'));
    return combineSubscriptions([
      subscribeToSafetyAlerts(firebase, cells, {
        onData: alerts => store.dispatch(nearbyAlertsReceived({ alerts, now: Date.now() })),
        onStale: () => store.dispatch(alertSyncStateChanged('stale')),
      }),
      subscribeToObservations(firebase, cells, {
        onData: observations => store.dispatch(nearbyObservationsReceived(observations)),
      }),
    ]);
  }

  return combineSubscriptions([
    subscribeToAlertImport(firebase, {
      onData: alertImport => store.dispatch(alertImportReceived({ alertImport, now: Date.now() })),
    }),
    subscribeToHazardReports(firebase, userId, {
      onData: reports =>
        store.dispatch(ownHazardIdsReceived(reports.map(({ alertId }) => alertId))),
    }),
    observeCells(selectNearbyCells, subscribeToNearbyCells),
    observeCells(
      state => selectOverlayCells(state, ['weather', 'hazards']),
      cells =>
        subscribeToSafetyAlerts(firebase, cells, {
          onData: alerts => store.dispatch(viewportAlertsReceived(alerts)),
        }),
    ),
    observeCells(
      state => selectOverlayCells(state, ['weather']),
      cells =>
        subscribeToObservations(firebase, cells, {
          onData: observations => store.dispatch(viewportObservationsReceived(observations)),
        }),
    ),
    startAlertNotificationListener(context),
  ]);
}
