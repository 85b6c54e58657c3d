import type { Page } from '@playwright/test';

import { ALERT_IMPORT_PATH } from '../../domain/alerts/alertsStatus';
import { HOUR_MS } from '../../domain/time';
import {
  expect,
  firestore,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  test,
  updatePhone,
} from '../e2e/support';
import { BAY } from '../support/alertBuilders';
import { captureAtText } from './captureAtText';
import { captureScreen } from './captureScreen';
import { BAY_LOCK } from './locks';
import { stallNewListeners } from './stallNewListeners';
import { deleteWeatherScene, storeWeatherScene } from './weatherScene';

/** Uses the keyboard, because a control can cover the marker. */
async function openMarkerCard(page: Page, name: string | RegExp) {
  await getButton(page, name).press('Enter');
  // This removes the marker's focus ring.
  await page.getByRole('heading', { name }).click();
}

test.beforeEach(storeWeatherScene);
test.afterEach(deleteWeatherScene);

test('list and details', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'hidden' }), { gps: BAY });
  await openTab(page, 'Alerts');
  await expect(getText(page, 'Floating debris')).toBeVisible();
  await captureScreen(page, 'alerts-list');

  await pressButton(page, /Floating debris/);
  await captureScreen(page, 'alerts-hazard-detail');

  await pressButton(page, 'Back');
  await pressButton(page, /Special Marine Warning/);
  await captureScreen(page, 'alerts-weather-detail');

  await deleteWeatherScene();
  await captureScreen(page, 'alerts-ended');
});

test('map overlay and cards', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'hidden' }), { gps: BAY });
  await page.getByRole('tab', { name: 'Alerts, 3 active' }).waitFor();
  await openMarkerCard(page, 'Floating debris');
  await captureScreen(page, 'alerts-map-hazard-card');

  await pressButton(page, 'Close');
  await openTab(page, 'Alerts');
  await pressButton(page, /Small Craft Advisory/);
  await pressButton(page, 'Show on map');
  await captureScreen(page, 'alerts-map-weather');

  await openMarkerCard(page, /^Station BERK1/);
  await captureScreen(page, 'alerts-map-station-card');

  await pressButton(page, 'Close');
  await openMarkerCard(page, 'Small Craft Advisory');
  await captureScreen(page, 'alerts-map-weather-card');
});

test('report a hazard', BAY_LOCK, async ({ createBoater, openPhone }) => {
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

  await pressButton(page, /^Other hazard/);
  await captureScreen(page, 'alerts-own-report');

  await pressButton(page, 'Withdraw');
  await captureScreen(page, 'alerts-withdraw');
});

test('report a hazard without a position', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'hidden' }), { gps: null });
  await openTab(page, 'Alerts');
  await pressButton(page, 'Report hazard');
  await page.getByRole('radio', { name: 'Shallow water' }).click();
  await pressButton(page, 'Send report');
  await captureScreen(page, 'alerts-report-no-position');
});

test('without alerts', BAY_LOCK, async ({ createBoater, openPhone }) => {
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

test('before the first check', BAY_LOCK, async ({ area, createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'hidden' }), { gps: null });
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts-no-position');

  await stallNewListeners(page);
  await updatePhone(page, { gps: { ...area, speedMph: 0, headingDeg: 0 } });
  await captureAtText(page, 'Checking for alerts…', 'alerts-loading');

  await updatePhone(page, { network: 'offline' });
  await expect(getText(page, 'Not checked yet.')).toBeVisible();
  await captureScreen(page, 'alerts-never-checked');
});

test('location denied', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater(), { permissions: { location: 'blocked' } });
  await openTab(page, 'Alerts');
  await expect(getButton(page, 'Turn on location')).toBeVisible();
  await captureScreen(page, 'alerts-location-denied');
});
