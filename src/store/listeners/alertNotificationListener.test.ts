import type { SafetyAlert } from '../../../domain/alerts/safetyAlert';
import { HOUR_MS } from '../../../domain/time';
import { buildHazard, buildWeatherAlert } from '../../../tests/support/alertBuilders';
import { buildFix, NOW } from '../../../tests/support/builders';
import { createTestRuntime, type TestRuntimeOptions } from '../../../tests/support/testRuntime';
import { nearbyAlertsReceived, reportHazard } from '../slices/alertsSlice';
import { fixAccepted } from '../slices/locationSlice';
import { startAlertNotificationListener } from './alertNotificationListener';

const ADVISORY = buildWeatherAlert();
const INSIDE_FIX = buildFix();
const OUTSIDE_FIX = buildFix({ lat: 38 });

async function startPhone(fix = INSIDE_FIX, options: TestRuntimeOptions = {}) {
  const runtime = await createTestRuntime(options);
  const showNotification = jest.spyOn(runtime.services.notifications, 'showNotification');
  runtime.store.dispatch(fixAccepted(fix));
  startAlertNotificationListener(runtime);
  const receiveAlerts = (alerts: SafetyAlert[]) =>
    runtime.store.dispatch(nearbyAlertsReceived({ alerts, now: NOW }));
  return { ...runtime, showNotification, receiveAlerts };
}

beforeAll(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
});

it('notifies of a warning at the user’s position', async () => {
  const { receiveAlerts, showNotification } = await startPhone();

  receiveAlerts([ADVISORY]);

  expect(showNotification.mock.calls).toMatchObject([
    ['weather-1', { title: 'Small Craft Advisory' }],
  ]);
});

it('does not notify outside the alert’s area', async () => {
  const { receiveAlerts, showNotification } = await startPhone(OUTSIDE_FIX);

  receiveAlerts([ADVISORY]);

  expect(showNotification).not.toHaveBeenCalled();
});

it('notifies once when the user enters the area twice', async () => {
  const { store, receiveAlerts, showNotification } = await startPhone(OUTSIDE_FIX);
  receiveAlerts([ADVISORY]);

  [INSIDE_FIX, OUTSIDE_FIX, INSIDE_FIX].forEach(fix => store.dispatch(fixAccepted(fix)));

  expect(showNotification).toHaveBeenCalledTimes(1);
});

it('does not notify again for an update of the event', async () => {
  const { receiveAlerts, showNotification } = await startPhone();
  receiveAlerts([ADVISORY]);

  receiveAlerts([buildWeatherAlert({ id: 'update', eventKey: ADVISORY.eventKey })]);

  expect(showNotification).toHaveBeenCalledTimes(1);
});

it('does not notify again after a restart', async () => {
  const { receiveAlerts, flushStorage, services } = await startPhone();
  receiveAlerts([ADVISORY]);
  await flushStorage();

  const restartedPhone = await startPhone(INSIDE_FIX, { services: { storage: services.storage } });
  restartedPhone.receiveAlerts([ADVISORY]);

  expect(restartedPhone.showNotification).not.toHaveBeenCalled();
});

it.each([
  ['an informational alert', { severity: 'info' as const }],
  ['an expired alert', { validUntil: NOW }],
])('does not notify of %s', async (_name, overrides) => {
  const { receiveAlerts, showNotification } = await startPhone();

  receiveAlerts([buildWeatherAlert(overrides)]);

  expect(showNotification).not.toHaveBeenCalled();
});

it('does not notify at a fix that is an hour old', async () => {
  const { receiveAlerts, showNotification } = await startPhone(
    buildFix({ recordedAt: NOW - HOUR_MS }),
  );

  receiveAlerts([ADVISORY]);

  expect(showNotification).not.toHaveBeenCalled();
});

it('does not notify the reporter of a hazard', async () => {
  const { store, showNotification } = await startPhone();

  store.dispatch(reportHazard(buildHazard()));

  expect(showNotification).not.toHaveBeenCalled();
});
