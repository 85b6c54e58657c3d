import type { Page } from '@playwright/test';

import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import { MINUTE_MS } from '../../domain/time';
import type { User } from '../../domain/user/user';
import {
  expect,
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
import { captureAtText } from './captureAtText';
import { captureScreen } from './captureScreen';
import { BAY_LOCK } from './locks';
import { deleteWeatherScene, storeWeatherScene } from './weatherScene';

/** Enough for four zoom levels, the most that one wheel event gives. */
const ZOOM_OUT_WHEEL_DELTA = 3000;
/** Below the error at which the app warns about the phone's clock. */
const CLOCK_OFFSET_MS = 1.5 * MINUTE_MS;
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

/** Returns once the scale bar has changed, which is after the camera has stopped. */
async function zoomOnOwnBoat(page: Page, direction: 'in' | 'out') {
  const scaleBar = page.getByRole('img', { name: /^Map scale/ });
  const ownBoat = page.getByRole('img', { name: 'Your boat' });
  await (await ownBoat.elementHandle())?.waitForElementState('stable');
  const previousScale = await scaleBar.innerText();
  if (direction === 'in') {
    await ownBoat.dblclick({ force: true });
  } else {
    await ownBoat.hover({ force: true });
    await page.mouse.wheel(0, ZOOM_OUT_WHEEL_DELTA);
  }
  await expect(scaleBar).not.toHaveText(previousScale);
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
  await zoomOnOwnBoat(page, 'in');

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
  await captureAtText(page, /^Fl R 4s/, 'map-legend-aids');
  await captureAtText(page, 'Anchorage', 'map-legend-traffic');

  await pressButton(page, 'Back');
  await updatePhone(page, { network: 'offline' });
  await getText(page, /need a signal/).waitFor();
  await captureScreen(page, 'map-picker-offline');
});

test('chart cards', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater({ visibility: 'crew' }), { gps: OFF_ALCATRAZ });
  await zoomOnOwnBoat(page, 'in');

  await pressButton(page, /^Harding Rock.*Buoy/);
  await captureScreen(page, 'map-card-aid');

  const hazardName = /^(Wreck|Rock|Obstruction)$/;
  await getButton(page, hazardName).press('Enter');
  await page.getByRole('heading', { name: hazardName }).click();
  await captureScreen(page, 'map-card-hazard');
});

test.describe('with the weather overlay', BAY_LOCK, () => {
  test.beforeEach(() => storeWeatherScene());
  test.afterEach(() => deleteWeatherScene());

  test('marker list and weather notices', async ({ createBoater, openPhone }) => {
    const page = await openPhone(await createBoater({ visibility: 'crew' }), { gps: OFF_ALCATRAZ });
    await pressLayerControl(page, 'switch', 'Weather');
    await pressButton(page, 'Map layers');
    await pressButton(page, 'List markers');
    await getText(page, 'Weather stations').waitFor();
    await captureScreen(page, 'map-marker-list');

    await pressButton(page, 'Zoom in for more');
    await getButton(page, /^Rock/).waitFor();
    await captureScreen(page, 'map-marker-list-zoomed-in');

    await pressButton(page, 'Close');
    await zoomOnOwnBoat(page, 'out');
    await zoomOnOwnBoat(page, 'out');
    await getText(page, 'Zoom in to see all alerts').waitFor();
    await captureScreen(page, 'map-weather-zoomed-out');

    await updatePhone(page, { network: 'offline' });
    await getText(page, 'Weather alerts may be missing').waitFor();
    await captureScreen(page, 'map-weather-offline');
  });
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
    preparePage: newPage => newPage.clock.install({ time: Date.now() - CLOCK_OFFSET_MS }),
  });
  await waitForPosition(user);
  await updatePhone(page, { gps: null });
  // Unlike `fastForward`, this fires no timer, so a request in flight does not time out.
  await page.clock.setSystemTime(Date.now() + CLOCK_OFFSET_MS);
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
