import type { Page } from '@playwright/test';

import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import { MINUTE_MS } from '../../domain/time';
import type { User } from '../../domain/user/user';
import {
  firestore,
  getButton,
  getText,
  pressButton,
  storePosition,
  test,
  updatePhone,
  waitForPosition,
} from '../e2e/support';
import { PLUS_PLAN } from '../support/builders';
import { captureScreen } from './captureScreen';
import { BAY_LOCK } from './locks';

const CAMERA_SETTLE_DELAY_MS = 1200;
const OFF_ALCATRAZ = { lat: 37.8345, lon: -122.4305, speedMph: 6.2, headingDeg: 48 };
const CREW_BOATS = {
  'Maya Reyes': { lat: 37.853, lon: -122.399, speedMph: 7.4, headingDeg: 330 },
  'Jonah Okafor': { lat: 37.847, lon: -122.459, speedMph: 3.1, headingDeg: 70 },
};
const NEARBY_BOATS = {
  'Ken Ito': { lat: 37.879, lon: -122.395, speedMph: 5.6, headingDeg: 20 },
  'Priya Nair': { lat: 37.821, lon: -122.394, speedMph: 18, headingDeg: 150 },
};

async function createSkipperWithBoats(createBoater: (overrides?: Partial<User>) => Promise<User>) {
  const skipper = await createBoater(PLUS_PLAN);
  for (const [displayName, fix] of Object.entries(CREW_BOATS)) {
    const user = await createBoater({ displayName, visibility: 'crew', ...PLUS_PLAN });
    await storeCrewPair(
      firestore,
      { user: skipper, shareLocation: true },
      { user, shareLocation: true },
    );
    await storePosition(user, fix);
  }
  for (const [displayName, fix] of Object.entries(NEARBY_BOATS)) {
    await storePosition(await createBoater({ displayName }), fix);
  }
  return skipper;
}

async function pressLayerControl(page: Page, role: 'radio' | 'switch', name: string) {
  await pressButton(page, 'Map layers');
  await page.getByRole(role, { name }).click();
  await pressButton(page, 'Close');
}

async function zoomInOnOwnBoat(page: Page) {
  const ownBoat = page.getByRole('img', { name: 'Your boat' });
  await ownBoat.waitFor();
  await page.waitForTimeout(CAMERA_SETTLE_DELAY_MS);
  await ownBoat.dblclick({ force: true });
  await page.waitForTimeout(CAMERA_SETTLE_DELAY_MS);
}

test('map styles', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createSkipperWithBoats(createBoater), { gps: OFF_ALCATRAZ });
  await getButton(page, '2 crew live').waitFor();

  for (const style of ['Ocean', 'Chart', 'Satellite', 'Road', 'Seamarks']) {
    await pressLayerControl(page, 'radio', style);
    await captureScreen(page, `map-style-${style.toLowerCase()}`);
  }
});

test('map overlays', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'crew' }), { gps: OFF_ALCATRAZ });
  for (const name of ['Depth', 'Buoys and markers', 'Hazards']) {
    await pressLayerControl(page, 'switch', name);
  }
  await captureScreen(page, 'map-overlay-none');
  await zoomInOnOwnBoat(page);

  const overlays = {
    depth: 'Depth',
    aids: 'Buoys and markers',
    hazards: 'Hazards',
    traffic: 'Marine traffic',
  };
  for (const [overlay, name] of Object.entries(overlays)) {
    await pressLayerControl(page, 'switch', name);
    await captureScreen(page, `map-overlay-${overlay}`);
    await pressLayerControl(page, 'switch', name);
  }
});

test('style picker and legend', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'crew' }), { gps: OFF_ALCATRAZ });
  await pressButton(page, 'Map layers');
  await page.getByRole('radio', { name: 'Chart' }).click();
  await captureScreen(page, 'map-picker');

  await pressButton(page, 'Legend');
  await captureScreen(page, 'map-legend');

  await pressButton(page, 'Back');
  await updatePhone(page, { network: 'offline' });
  await getText(page, /need a signal/).waitFor();
  await captureScreen(page, 'map-picker-offline');
});

test('chart cards', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'crew' }), { gps: OFF_ALCATRAZ });
  await zoomInOnOwnBoat(page);

  await pressButton(page, /^Harding Rock.*Buoy/);
  await captureScreen(page, 'map-card-aid');

  const hazardName = /^(Wreck|Rock|Obstruction)$/;
  await getButton(page, hazardName).press('Enter');
  await page.getByRole('heading', { name: hazardName }).click();
  await captureScreen(page, 'map-card-hazard');
});

test('map before the first fix', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater(), { gps: null });
  await getText(page, 'Waiting for GPS').waitFor();
  await captureScreen(page, 'map-waiting-for-fix');
});

test('map with an old fix', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const user = await createBoater({ visibility: 'crew' });
  const page = await openPhone(user, {
    gps: OFF_ALCATRAZ,
    preparePage: newPage => newPage.clock.install(),
  });
  await waitForPosition(user);
  await updatePhone(page, { gps: null });
  // A request that is in flight during the jump would time out.
  await page.waitForTimeout(3000);
  await page.clock.fastForward(3 * MINUTE_MS);
  await getText(page, /No GPS for/).waitFor();
  await captureScreen(page, 'map-old-fix');
});

test('map with location denied', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createSkipperWithBoats(createBoater), {
    permissions: { location: 'blocked' },
  });
  await getButton(page, '2 crew live').waitFor();
  await captureScreen(page, 'map-location-denied');
});

test('map without a chart', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'crew' }), {
    gps: OFF_ALCATRAZ,
    preparePage: newPage => newPage.route('**/*.pmtiles', route => route.fulfill({ status: 404 })),
  });
  await getText(page, 'No chart data here').waitFor();
  await captureScreen(page, 'map-no-chart');
});
