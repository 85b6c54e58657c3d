import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { ALERT_IMPORT_PATH } from '../../domain/alerts/alertsStatus';
import type { Coordinates } from '../../domain/geo/coordinates';
import { HOUR_MS } from '../../domain/time';
import { buildObservation, buildSquare, buildWeatherAlert } from '../support/alertBuilders';
import {
  expect,
  firestore,
  getButton,
  getField,
  getText,
  listNotifications,
  listNotificationTitles,
  offsetByMiles,
  openTab,
  pressButton,
  pressFirstNotification,
  test,
  updatePhone,
  waitForPosition,
} from './support';

async function storeAdvisory(center: Coordinates) {
  const alert = buildWeatherAlert({
    id: `weather-${randomUUID()}`,
    eventKey: 'XDEV.SC.Y.0001',
    geometry: buildSquare(center),
    validUntil: Date.now() + HOUR_MS,
  });
  await firestore.doc(`safetyAlerts/${alert.id}`).set(alert);
  return alert;
}

/** The alert listener starts at the first fix, which can follow the return of `openPhone`. */
async function openEmptyAlertsTab(page: Page) {
  await openTab(page, 'Alerts');
  await expect(getText(page, 'No alerts nearby.')).toBeVisible();
}

async function reportDebris(page: Page) {
  await openTab(page, 'Alerts');
  await pressButton(page, 'Report hazard');
  await page.getByRole('radio', { name: 'Floating debris' }).click();
  await getField(page, 'Note (optional)').fill('Large log');
  await pressButton(page, 'Send report');
}

test.beforeEach(() =>
  firestore.doc(ALERT_IMPORT_PATH).set({ checkedAt: Date.now(), isComplete: true }),
);

test('a hazard warns a nearby boater until its reporter withdraws it', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const reporterPage = await openPhone(await createBoater());
  const nearbyPage = await openPhone(await createBoater(), { gps: offsetByMiles(area, 3) });
  await openEmptyAlertsTab(nearbyPage);

  await reportDebris(reporterPage);
  await expect(
    getButton(nearbyPage, /Floating debris 3\.0 mi S.*Reported by a boater/),
  ).toBeVisible();
  expect(await listNotificationTitles(nearbyPage)).toEqual(['Floating debris']);

  await pressButton(reporterPage, /Floating debris.*Reported by you/);
  await pressButton(reporterPage, 'Withdraw');
  await pressButton(reporterPage, 'Withdraw report');
  await expect(getText(nearbyPage, 'No alerts nearby.')).toBeVisible();
});

test('a hazard reported offline is sent when the connection returns', async ({
  createBoater,
  openPhone,
}) => {
  const boater = await createBoater();
  const page = await openPhone(boater);
  await waitForPosition(boater);
  await updatePhone(page, { network: 'offline' });
  await reportDebris(page);
  await expect(getText(page, 'Not sent yet.')).toBeVisible();

  await updatePhone(page, { network: 'online' });

  await expect(getText(page, 'Reported by you')).toBeVisible();
});

test('a hazard can be reported at a position picked on the map', async ({
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater());
  await openEmptyAlertsTab(page);
  await pressButton(page, 'Report hazard');
  await page.getByRole('radio', { name: 'Shallow water' }).click();
  await getText(page, /° .* S, /).waitFor();

  await page
    .getByTestId('position-picker')
    .locator('.leaflet-container')
    .click({ position: { x: 100, y: 20 } });
  await pressButton(page, 'Send report');

  await expect(getButton(page, /Shallow water [\d.]+ mi NW.*Reported by you/)).toBeVisible();
});

test('a report takes the first fix that arrives while its form is open', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater(), { gps: null });
  await openTab(page, 'Alerts');
  await pressButton(page, 'Report hazard');

  await updatePhone(page, { gps: { ...area, speedMph: 0, headingDeg: 0 } });

  await expect(getText(page, /° .* S, /)).toBeVisible();
});

test('a report without a fix needs a position picked on the map', async ({
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater(), { gps: null });

  await reportDebris(page);

  await expect(getText(page, 'Pick the position on the map.')).toBeVisible();
});

test('moving into a weather alert notifies the boater', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const alertCenter = offsetByMiles(area, 7.4);
  await storeAdvisory(alertCenter);
  const page = await openPhone(await createBoater());
  await openEmptyAlertsTab(page);

  await updatePhone(page, { gps: { ...alertCenter, speedMph: 5, headingDeg: 0 } });

  await expect(page.getByRole('tab', { name: 'Alerts, 1 active' })).toBeVisible();
  expect(await listNotificationTitles(page)).toEqual(['Small Craft Advisory']);
});

test('pressing the notification opens the alert', async ({ area, createBoater, openPhone }) => {
  await storeAdvisory(area);
  const page = await openPhone(await createBoater());
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  await pressFirstNotification(page);

  await expect(getText(page, 'What: West winds 25 kt.')).toBeVisible();
});

test('an open alert follows its update', async ({ area, createBoater, openPhone }) => {
  const alert = await storeAdvisory(area);
  const update = { ...alert, id: `${alert.id}-update`, summary: 'Winds are easing.' };
  const page = await openPhone(await createBoater());
  await openTab(page, 'Alerts');
  await pressButton(page, /Small Craft Advisory/);

  await firestore.doc(`safetyAlerts/${update.id}`).set(update);
  await firestore.doc(`safetyAlerts/${alert.id}`).delete();

  await expect(getText(page, 'Winds are easing.')).toBeVisible();
});

test('a station on the weather overlay opens its card', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const stationId = randomUUID().slice(0, 5);
  const observation = buildObservation({
    ...offsetByMiles(area, 0.5),
    stationId,
    observedAt: Date.now(),
  });
  await firestore.doc(`weatherObservations/${stationId}`).set(observation);
  const page = await openPhone(await createBoater());
  await pressButton(page, 'Map layers');
  await page.getByRole('switch', { name: 'Weather' }).click();
  await pressButton(page, 'Close');

  await pressButton(page, `Station ${stationId}, wind 14 mph`);

  await expect(getText(page, '14 mph W')).toBeVisible();
});
