import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import type { Coordinates } from '../../domain/geo/coordinates';
import { calculateDestination } from '../../domain/geo/geodesy';
import { MOVING_INTERVAL_MS } from '../../domain/position/uploadInterval';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import type { User } from '../../domain/user/user';
import {
  expect,
  firestore,
  getText,
  openTab,
  pressButton,
  storePosition,
  test,
  updatePhone,
} from '../e2e/support';
import { openTripLinks, storeShareLink } from '../e2e/support/shareLinks';
import { LAPSED_PLAN, PLUS_PLAN } from '../support/builders';
import { storeTripPoints } from '../support/shareLinkBuilders';
import { buildTrackPoint, buildTrip } from '../support/tripBuilders';
import { captureAtText } from './captureAtText';
import { captureScreen } from './captureScreen';
import { BAY_LOCK } from './locks';

const OWNER = { ...PLUS_PLAN, visibility: 'hidden' } as const;
const LONG_NAMES = {
  displayName: 'Maximiliana Featherstonehaughs',
  boatName: 'The Unsinkable Molly Brown III',
};
const OFF_MARINA_GREEN = { lat: 37.8105, lon: -122.4425 };
const VINEYARD_SOUND = { lat: 41.4, lon: -70.83 };
const DESKTOP = { width: 1280, height: 800 };
const DESKTOP_SETTLE_DELAY_MS = 3000;
const POINT_COUNT = 110;
const GAP = { firstSeq: 48, endSeq: 58 };

/** Stores a link, and a curved track with one gap that ended `ageMs` ago. */
async function storeSharedTrip(owner: User, origin: Coordinates, ageMs = 0) {
  const startedAt = Date.now() - ageMs - POINT_COUNT * MOVING_INTERVAL_MS;
  const getHeadingDeg = (seq: number) => 25 - 50 * Math.sin(seq / 16);
  let coordinates = origin;
  const points = range(POINT_COUNT)
    .map(seq => {
      coordinates = calculateDestination(coordinates, 42, getHeadingDeg(seq));
      const recordedAt = startedAt + seq * MOVING_INTERVAL_MS;
      return buildTrackPoint(seq, {
        ...coordinates,
        recordedAt,
        isSegmentStart: seq === GAP.endSeq,
      });
    })
    .filter(({ seq }) => seq < GAP.firstSeq || seq >= GAP.endSeq);
  await storeTripPoints(firestore, buildTrip({ userId: owner.id, startedAt }), points);
  await storePosition(owner, {
    ...points.at(-1),
    headingDeg: (getHeadingDeg(POINT_COUNT) + 360) % 360,
  });
  return storeShareLink(owner, { createdAt: startedAt, expiresAt: startedAt + 4 * HOUR_MS });
}

async function captureViewer(page: Page, text: string | RegExp, name: string) {
  await page.setViewportSize(DESKTOP);
  await page.reload();
  await expect(getText(page, text)).toBeVisible();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(DESKTOP_SETTLE_DELAY_MS);
    await page.screenshot({
      path: `screenshots/viewer-${name}.${colorScheme}.${DESKTOP.width}.png`,
    });
  }
  await captureScreen(page, `viewer-${name}`);
}

test('trip links screen', async ({ createBoater, openPhone }) => {
  const owner = await createBoater(OWNER);
  const page = await openPhone(owner);
  await openTripLinks(page);
  await captureAtText(page, 'No active links', 'shareLinks-empty');

  await page.route('**/createShareLink', route => route.abort());
  await pressButton(page, 'Create link');
  await captureAtText(page, /^Can’t reach Sternlight/, 'shareLinks-error');

  await page.unrouteAll();
  await storeShareLink(owner, { createdAt: Date.now() - 38 * MINUTE_MS });
  await pressButton(page, 'Create link');
  await expect(getText(page, '4 h left')).toBeVisible();
  await captureAtText(page, 'Active links', 'shareLinks-active');

  await firestore.doc(`users/${owner.id}`).update(LAPSED_PLAN);
  await captureAtText(page, 'New links need Plus', 'shareLinks-locked');

  await firestore.doc(`users/${owner.id}`).update(PLUS_PLAN);
  await expect(getText(page, 'Create link')).toBeVisible();
  await updatePhone(page, { network: 'offline' });
  await pressButton(page, /^Revoke the link/);
  await pressButton(page, 'Revoke');
  await captureAtText(page, 'Revoke pending', 'shareLinks-offline');

  await pressButton(page, 'Back');
  await openTab(page, 'Map');
  await pressButton(page, /^Who can see me/);
  await captureAtText(page, 'Revoke pending', 'shareLinks-who-can-see-me');
});

test('viewer on the chart', BAY_LOCK, async ({ createBoater, page, context }) => {
  const link = await storeSharedTrip(await createBoater(OWNER), OFF_MARINA_GREEN);
  await page.goto(link.url);
  await captureViewer(page, /^Live$/, 'live');

  await context.setOffline(true);
  await expect(getText(page, 'Reconnecting…')).toBeVisible();
  await captureScreen(page, 'viewer-reconnecting');
});

test('viewer with a stale position outside the chart', async ({ createBoater, page }) => {
  const owner = await createBoater({ ...OWNER, ...LONG_NAMES });
  await page.goto((await storeSharedTrip(owner, VINEYARD_SOUND, 12 * MINUTE_MS)).url);
  await captureViewer(page, 'No recent position.', 'stale');

  await page.route('**/updates*', route => route.fulfill({ status: 429 }));
  await captureViewer(page, 'Too many requests from your network', 'refused');
});

test('viewer without a position', async ({ createBoater, page }) => {
  const link = await storeShareLink(await createBoater(OWNER));
  await page.goto(link.url);
  await captureViewer(page, 'Waiting for Sam’s position', 'waiting');

  await firestore.doc(`shareLinks/${link.id}`).delete();
  await captureViewer(page, 'This link has ended.', 'ended');

  await page.route('**/updates*', route => route.abort());
  await captureViewer(page, 'Reconnecting…', 'unreachable');
});
