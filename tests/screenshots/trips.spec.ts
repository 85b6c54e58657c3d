import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';

import { KAYAK_TRIPS, SAILING_TRIPS } from '../../dev/seed/sampleTrips';
import { storeSampleTrip } from '../../dev/seed/seedTrips';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { User } from '../../domain/user/user';
import {
  expect,
  firestore,
  getButton,
  getText,
  openTab,
  pressButton,
  test,
  updatePhone,
} from '../e2e/support';
import { advanceClock, endTrip } from '../e2e/support/trips';
import { PLUS_PLAN } from '../support/builders';
import { buildTrip } from '../support/tripBuilders';
import { captureScreen } from './captureScreen';
import { BAY_LOCK } from './locks';

const OFF_ALCATRAZ = { lat: 37.8295, lon: -122.4335, speedMph: 6.2, headingDeg: 48 };
const QUERY_URL = /:runQuery/;

function storeSampleTrips({ id }: User) {
  // Sample trips depart at local times, which must be those of the browser.
  process.env.TZ = test.info().project.use.timezoneId;
  const samples = [...SAILING_TRIPS, ...KAYAK_TRIPS];
  return Promise.all(samples.map(sample => storeSampleTrip(firestore, id, sample, Date.now())));
}

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await getText(page, text).waitFor();
  await captureScreen(page, name);
}

test('past trips', async ({ createBoater, openPhone }) => {
  const user = await createBoater(PLUS_PLAN);
  await storeSampleTrips(user);
  const page = await openPhone(user);

  await openTab(page, 'Trips');
  await captureWithText(page, 'Past trips', 'trips-list');
  await pressButton(page, /Gashouse Cove/);
  await captureWithText(page, /^\d+ mph$/, 'trips-detail');
});

test('trips that do not load', async ({ createBoater, openPhone }) => {
  const user = await createBoater();
  await storeSampleTrips(user);
  const page = await openPhone(user);

  await page.route(QUERY_URL, noop);
  await openTab(page, 'Trips');
  await captureScreen(page, 'trips-loading');
  await captureWithText(page, 'Couldn’t load trips', 'trips-error');
  await updatePhone(page, { network: 'offline' });
  await captureWithText(page, 'No signal', 'trips-offline');

  await page.unroute(QUERY_URL);
  await updatePhone(page, { network: 'online' });
  await getText(page, 'Past trips').waitFor();
  await page.route(QUERY_URL, noop);
  await pressButton(page, /Gashouse Cove/);
  await captureScreen(page, 'trips-detail-loading');
  await updatePhone(page, { network: 'offline' });
  await captureWithText(page, 'Couldn’t load the track', 'trips-detail-offline');
});

test('a free user’s first trip, out of coverage', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater(), {
    gps: null,
    preparePage: ({ clock }) => clock.install(),
  });
  await updatePhone(page, { gps: 'alcatraz' });
  await openTab(page, 'Trips');
  await captureWithText(page, 'No trips yet', 'trips-empty');
  await pressButton(page, 'Go to the map');
  await pressButton(page, 'Start trip');
  await captureScreen(page, 'trips-start-locked');

  await pressButton(page, 'Start recording');
  await updatePhone(page, { network: 'offline' });
  await advanceClock(page, 9 * MINUTE_MS);
  await updatePhone(page, { isForeground: false });
  await advanceClock(page, 3 * MINUTE_MS);
  await updatePhone(page, { isForeground: true });
  await advanceClock(page, 9 * MINUTE_MS);
  await captureScreen(page, 'trips-recording-offline');
  await pressButton(page, 'Stop trip');
  await captureScreen(page, 'trips-end');

  await pressButton(page, 'End trip');
  await captureScreen(page, 'trips-detail-gap');
  await pressButton(page, 'Back');
  await openTab(page, 'Trips');
  await captureScreen(page, 'trips-queued');
  await pressButton(page, /Waiting to upload/);
  await pressButton(page, 'Delete');
  await captureScreen(page, 'trips-delete');
  await pressButton(page, 'Delete trip');
  await captureScreen(page, 'trips-deletion-queued');
});

test(
  'a Plus trip without background permission or a fix',
  BAY_LOCK,
  async ({ createBoater, openPhone }) => {
    const page = await openPhone(await createBoater(PLUS_PLAN), {
      gps: OFF_ALCATRAZ,
      permissions: { backgroundLocation: 'blocked' },
    });
    await pressButton(page, 'Start trip');
    await captureScreen(page, 'trips-start-plus');

    await updatePhone(page, { gps: null });
    await pressButton(page, 'Start recording');
    await captureScreen(page, 'trips-background-denied');
    await expect(getText(page, 'Background location is off')).not.toBeInViewport();
    await openTab(page, 'Trips');
    await captureScreen(page, 'trips-under-way');

    await pressButton(page, 'Show on map');
    await endTrip(page);
    await captureWithText(page, 'No track', 'trips-detail-empty');
  },
);

test('a trip without the location permission', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater(), { permissions: { location: 'blocked' } });

  await pressButton(page, 'Start trip');
  await captureWithText(page, 'needs your location to record', 'trips-start-location-denied');
});

test('a trip on another device', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const user = await createBoater();
  const trip = buildTrip({ userId: user.id, startedAt: Date.now() - 2 * HOUR_MS });
  await firestore.doc(`users/${user.id}/trips/${trip.id}`).set(trip);
  const page = await openPhone(user, { gps: OFF_ALCATRAZ });

  await getButton(page, 'Trip on another device').waitFor();
  await captureScreen(page, 'trips-other-device');
  await pressButton(page, 'Trip on another device');
  await captureScreen(page, 'trips-other-device-sheet');
});

test('a wrong clock', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater(), {
    gps: OFF_ALCATRAZ,
    preparePage: ({ clock }) => clock.install({ time: Date.now() + 2 * HOUR_MS }),
  });

  await captureWithText(page, 'This phone’s clock is 2 h fast.', 'trips-wrong-clock');
});
