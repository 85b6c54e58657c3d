import { buildHazard, buildWeatherAlert } from '../../../tests/support/alertBuilders';
import { buildFix, NOW } from '../../../tests/support/builders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { selectKnownAlerts, selectLocalAlerts, selectOwnReportState } from './alertsSelectors';
import {
  nearbyAlertsReceived,
  reportHazard,
  viewportAlertsReceived,
  withdrawHazard,
} from './alertsSlice';
import { commandConfirmed, selectPendingCommands } from './commandsSlice';
import { fixAccepted } from './locationSlice';

async function createStoreWithQueuedReport(hazard = buildHazard()) {
  const { store } = await createTestRuntime();
  store.dispatch(fixAccepted(buildFix()));
  const { payload: command } = store.dispatch(reportHazard(hazard));
  return { store, command, alertId: command.key };
}

it('marks a queued report as not sent', async () => {
  const { store, alertId } = await createStoreWithQueuedReport();

  expect(selectOwnReportState(store.getState(), alertId)).toBe('sending');
});

it('lists a confirmed report before its snapshot arrives', async () => {
  const { store, command, alertId } = await createStoreWithQueuedReport();

  store.dispatch(commandConfirmed(command));

  expect(selectLocalAlerts(store.getState())).toMatchObject([{ id: alertId }]);
});

it('lists the user’s own report beyond 5 miles', async () => {
  const { store } = await createStoreWithQueuedReport(
    buildHazard({ coordinates: { lat: 38, lon: -122.43 } }),
  );

  expect(selectLocalAlerts(store.getState())).toHaveLength(1);
});

it('replaces a queued report with its withdrawal', async () => {
  const { store, alertId } = await createStoreWithQueuedReport();

  store.dispatch(withdrawHazard(alertId));

  expect(selectPendingCommands(store.getState())).toMatchObject([{ input: { hazard: null } }]);
});

it('drops an alert of the last viewport that the nearby listener no longer returns', async () => {
  const { store } = await createTestRuntime();
  store.dispatch(fixAccepted(buildFix()));
  store.dispatch(viewportAlertsReceived([buildWeatherAlert()]));

  store.dispatch(nearbyAlertsReceived({ alerts: [], now: NOW }));

  expect(selectKnownAlerts(store.getState())).toEqual([]);
});

it('keeps an alert of the viewport while the nearby listener is loading', async () => {
  const { store } = await createTestRuntime();
  const alert = buildWeatherAlert();
  store.dispatch(viewportAlertsReceived([alert]));

  store.dispatch(fixAccepted(buildFix()));

  expect(selectKnownAlerts(store.getState())).toEqual([alert]);
});
