import { ALERTS_PATH, OBSERVATIONS_PATH, startSampleFeedServer } from '../../dev/feeds';
import { ALERT_IMPORT_PATH } from '../../domain/alerts/alertsStatus';
import { createHazardAlert } from '../../domain/alerts/hazardReport';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { importWeatherAlerts } from '../../functions/src/alerts/importWeatherAlerts';
import { importWeatherObservations } from '../../functions/src/alerts/importWeatherObservations';
import { listQueryCells } from '../../domain/alerts/alertCells';
import {
  expect,
  firestore,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  serverContext,
  test,
  updatePhone,
} from '../e2e/support';
import { BAY, buildHazard } from '../support/alertBuilders';
import { captureScreen } from './captureScreen';

const SAMPLE_DATA_RADIUS_M = 50_000;

async function storeSampleData() {
  const now = Date.now();
  const server = await startSampleFeedServer(0);
  await importWeatherAlerts(serverContext, `${server.origin}${ALERTS_PATH}`, now - MINUTE_MS);
  await importWeatherObservations(serverContext, `${server.origin}${OBSERVATIONS_PATH}`, now);
  await server.close();
  const hazard = buildHazard({
    note: 'Large log, mostly under water.',
    coordinates: { lat: 37.8385, lon: -122.42 },
    reportedAt: now - 25 * MINUTE_MS,
  });
  await firestore
    .doc('safetyAlerts/hazard-screenshot')
    .set(createHazardAlert('hazard-screenshot', hazard));
}

async function deleteSampleData() {
  const cells = listQueryCells(BAY, SAMPLE_DATA_RADIUS_M);
  for (const path of ['safetyAlerts', 'weatherObservations']) {
    const { docs } = await firestore
      .collection(path)
      .where('geohashCells', 'array-contains-any', cells)
      .get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
}

// The tests share the Bay's alerts and the import document, so they run in order.
test.describe.configure({ mode: 'default' });
test.beforeEach(storeSampleData);
test.afterEach(deleteSampleData);

test('list and details', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'hidden' }), { gps: BAY });
  await openTab(page, 'Alerts');
  await expect(getText(page, 'Floating debris')).toBeVisible();
  await captureScreen(page, 'alerts-list');

  await pressButton(page, /Floating debris/);
  await captureScreen(page, 'alerts-hazard-detail');

  await pressButton(page, 'Back');
  await pressButton(page, /Special Marine Warning/);
  await captureScreen(page, 'alerts-weather-detail');

  await deleteSampleData();
  await captureScreen(page, 'alerts-ended');
});

test('map overlay and cards', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'hidden' }), { gps: BAY });
  await pressButton(page, 'Floating debris');
  await captureScreen(page, 'alerts-map-hazard-card');

  await pressButton(page, 'Close');
  await openTab(page, 'Alerts');
  await pressButton(page, /Small Craft Advisory/);
  await pressButton(page, 'Show on map');
  await captureScreen(page, 'alerts-map-weather');

  await pressButton(page, /^Station BERK1/);
  await captureScreen(page, 'alerts-map-station-card');
});

test('report a hazard', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'hidden' }), { gps: BAY });
  await openTab(page, 'Alerts');
  await pressButton(page, 'Report hazard');
  await captureScreen(page, 'alerts-report');

  await page.getByRole('radio', { name: 'Other hazard' }).click();
  await pressButton(page, 'Send report');
  await captureScreen(page, 'alerts-report-error');

  await updatePhone(page, { network: 'offline' });
  await getField(page, 'Note').fill('Swimmers crossing from Alcatraz with one escort kayak.');
  await pressButton(page, 'Send report');
  await page.getByRole('radio', { name: /^Hazards/ }).click();
  await captureScreen(page, 'alerts-offline-queued');
});

test('without alerts', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'hidden' }), {
    gps: { lat: 37.68, lon: -122.3 },
  });
  await openTab(page, 'Alerts');
  await expect(getText(page, 'No alerts nearby.')).toBeVisible();
  await captureScreen(page, 'alerts-empty');

  await firestore.doc(ALERT_IMPORT_PATH).update({ checkedAt: Date.now() - 2 * HOUR_MS });
  await captureScreen(page, 'alerts-weather-unavailable');

  await updatePhone(page, { network: 'offline' });
  await captureScreen(page, 'alerts-offline-empty');
});

test('before the first check', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'hidden' }), { gps: null });
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts-no-position');

  await updatePhone(page, { network: 'timeout', gps: { ...BAY, speedMph: 0, headingDeg: 0 } });
  await expect(getText(page, 'Not checked yet.')).toBeVisible();
  await captureScreen(page, 'alerts-never-checked');
});

test('location denied', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater(), { permissions: { location: 'blocked' } });
  await openTab(page, 'Alerts');
  await expect(getButton(page, 'Turn on location')).toBeVisible();
  await captureScreen(page, 'alerts-location-denied');
});
