import type { Page } from '@playwright/test';

import type { Coordinates } from '../../domain/geo/coordinates';
import { HOUR_MS } from '../../domain/time';
import type { User } from '../../domain/user/user';
import { PLUS_PLAN } from '../support/builders';
import { storeTripPoints } from '../support/shareLinkBuilders';
import { buildTrackPoint, buildTrip } from '../support/tripBuilders';
import {
  expect,
  firestore,
  getButton,
  getLastShared,
  getText,
  offsetByMiles,
  pressButton,
  storePosition,
  test,
} from './support';
import { openTripLinks, storeShareLink } from './support/shareLinks';

const ENDED_TEXT = 'This link has ended.';

/** Opens a new link of `owner`, whose boat is at `coordinates`. */
async function openLiveLink(viewer: Page, owner: User, coordinates: Coordinates) {
  const link = await storeShareLink(owner);
  await storePosition(owner, coordinates);
  await viewer.goto(link.url);
  await expect(getText(viewer, /^Live$/)).toBeVisible();
  return link;
}

test.afterEach(async ({ page }) => {
  expect(await page.pageErrors()).toEqual([]);
});

test('acceptance 8: a 1-hour link shows the live marker until it is revoked', async ({
  createBoater,
  openPhone,
  page: viewer,
}) => {
  const phone = await openPhone(await createBoater(PLUS_PLAN));
  await openTripLinks(phone);
  await phone.getByRole('radio', { name: '1 hour' }).click();
  await pressButton(phone, 'Create link');
  await expect(getText(phone, '1 h left')).toBeVisible();
  await pressButton(phone, 'Copy');

  await viewer.goto((await getLastShared(phone))!.text);
  await expect(viewer.getByRole('img', { name: 'Sam Carter, 0.0 mph' })).toBeInViewport();

  await pressButton(phone, /^Revoke the link/);
  await pressButton(phone, 'Revoke');
  await expect(getText(viewer, ENDED_TEXT)).toBeVisible();
  await expect(viewer.getByText('Sam')).toHaveCount(0);
});

test('"Stop all sharing" ends a link that "Who can see me" lists', async ({
  area,
  createBoater,
  openPhone,
  page: viewer,
}) => {
  const owner = await createBoater({ ...PLUS_PLAN, visibility: 'hidden' });
  await openLiveLink(viewer, owner, area);
  const phone = await openPhone(owner);
  await pressButton(phone, /^Who can see me: .*1 link/);
  await expect(getButton(phone, /^Revoke the link/)).toBeVisible();

  await pressButton(phone, 'Stop all sharing');
  await pressButton(phone, 'Stop sharing');

  await expect(getText(viewer, ENDED_TEXT)).toBeVisible();
});

test('ages use server time when the browser clock is 2 hours ahead', async ({
  area,
  createBoater,
  page,
}) => {
  await page.clock.install({ time: Date.now() + 2 * HOUR_MS });

  await openLiveLink(page, await createBoater(), area);

  await expect(getText(page, /updated \d+\ss\sago/)).toBeVisible();
});

test('an open page ends at expiry without a connection', async ({ area, createBoater, page }) => {
  await page.clock.install();
  await openLiveLink(page, await createBoater(), area);
  await page.context().setOffline(true);
  await expect(getText(page, 'Reconnecting…')).toBeVisible();

  await page.clock.fastForward(HOUR_MS);

  await expect(getText(page, ENDED_TEXT)).toBeVisible();
});

test('an open page draws late points, with no line across their gap', async ({
  area,
  createBoater,
  page,
}) => {
  const owner = await createBoater();
  const { createdAt } = await openLiveLink(page, owner, area);
  const points = [0, 1, 2, 3].map(seq =>
    buildTrackPoint(seq, {
      ...offsetByMiles(area, seq),
      recordedAt: createdAt,
      isSegmentStart: seq === 2,
    }),
  );

  await storeTripPoints(firestore, buildTrip({ userId: owner.id }), points);

  await expect(page.locator('.track-line')).toHaveAttribute('d', /^(M[\d ]+L[\d ]+){2}$/);
});

test('a name that contains HTML stays text', async ({ area, createBoater, page }) => {
  await openLiveLink(page, await createBoater({ displayName: '<b>Sam</b>' }), area);

  // One is in the panel and one in the marker.
  await expect(page.getByText('<b>Sam</b>')).toHaveCount(2);
});

test('the page requests nothing from another host', async ({ area, createBoater, page }) => {
  const hosts = new Set<string>();
  page.on('request', request => hosts.add(new URL(request.url()).host));
  const coastlineResponse = page.waitForResponse(/coastline/);

  const link = await openLiveLink(page, await createBoater(), area);
  await coastlineResponse;

  expect([...hosts]).toEqual([new URL(link.url).host]);
});
