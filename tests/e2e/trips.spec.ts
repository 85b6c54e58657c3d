import type { Page } from '@playwright/test';

import { KAYAK_TRIPS } from '../../dev/seed/sampleTrips';
import { storeSampleTrip } from '../../dev/seed/seedTrips';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { listChunkPoints, splitSegments, type TrackChunk } from '../../domain/trips/track';
import type { User } from '../../domain/user/user';
import { PLUS_PLAN } from '../support/builders';
import {
  expect,
  firestore,
  getButton,
  getLastShared,
  getText,
  openTab,
  pressButton,
  test,
  updatePhone,
} from './support';
import { advanceClock, endTrip, startTrip } from './support/trips';

const UNDER_SAIL = { speedMph: 6, headingDeg: 90 };

function getTripCollection({ id }: User) {
  return firestore.collection(`users/${id}/trips`);
}

async function readTrip(user: User) {
  return (await getTripCollection(user).get()).docs.at(0)?.data();
}

async function readPoints(user: User) {
  const [tripReference] = await getTripCollection(user).listDocuments();
  const chunks = await tripReference?.collection('trackChunks').get();
  return listChunkPoints(chunks?.docs.map(snapshot => snapshot.data() as TrackChunk) ?? []);
}

async function openSampleTrip(page: Page, user: User) {
  await storeSampleTrip(firestore, user.id, KAYAK_TRIPS[0], Date.now());
  await openTab(page, 'Trips');
  await pressButton(page, new RegExp(KAYAK_TRIPS[0].title));
}

test('acceptance 9: points from 5 minutes in airplane mode upload with no gap', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const user = await createBoater();
  const page = await openPhone(user, {
    gps: { ...area, ...UNDER_SAIL },
    // The clock reaches the server's time at the end of the outage.
    preparePage: ({ clock }) => clock.install({ time: Date.now() - 5 * MINUTE_MS }),
  });
  await startTrip(page);
  await expect.poll(() => readPoints(user)).not.toEqual([]);

  await updatePhone(page, { network: 'offline' });
  await advanceClock(page, 5 * MINUTE_MS);
  await expect(getText(page, /Offline\. \d\d trip points waiting to upload/)).toBeVisible();
  await updatePhone(page, { network: 'online' });
  await endTrip(page);

  await expect.poll(() => readTrip(user)).toMatchObject({ state: 'ended' });
  const points = await readPoints(user);
  const intervalsMs = points
    .slice(1)
    .map((point, index) => point.recordedAt - points[index].recordedAt);
  expect(points.at(-1)!.recordedAt - points[0].recordedAt).toBeGreaterThanOrEqual(5 * MINUTE_MS);
  expect(Math.max(...intervalsMs)).toBeLessThan(30 * SECOND_MS);
  expect(splitSegments(points)).toHaveLength(1);
  await expect(getText(page, 'Offline.')).toBeHidden();
});

test('acceptance 10: a Plus trip without background permission runs in the foreground', async ({
  createBoater,
  openPhone,
}) => {
  const user = await createBoater(PLUS_PLAN);
  const page = await openPhone(user, { permissions: { backgroundLocation: 'blocked' } });

  await startTrip(page);

  await expect(getText(page, /Background location is off.*This trip pauses/)).toBeVisible();
  await expect(getText(page, 'Recording while open')).toBeVisible();
  await expect.poll(() => readTrip(user)).toMatchObject({ state: 'active', mode: 'foreground' });
});

test('acceptance 11: a deleted trip disappears from the list and the server', async ({
  createBoater,
  openPhone,
}) => {
  const user = await createBoater();
  const page = await openPhone(user);
  await openSampleTrip(page, user);

  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete trip');

  await expect(getText(page, 'No trips yet')).toBeVisible();
  // `listDocuments` includes a deleted trip while it still has chunks.
  await expect.poll(async () => (await getTripCollection(user).listDocuments()).length).toBe(0);
});

test('the server marks a Plus trip with background permission as a background trip', async ({
  createBoater,
  openPhone,
}) => {
  const user = await createBoater(PLUS_PLAN);

  await startTrip(await openPhone(user));

  await expect.poll(() => readTrip(user)).toMatchObject({ mode: 'background' });
});

test('a cold start offline reaches the map and resumes a trip that started offline', async ({
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater());
  await getButton(page, 'Start trip').waitFor();
  await updatePhone(page, { network: 'offline' });
  await startTrip(page);
  await getText(page, '1 trip point waiting').waitFor();

  await page.reload();

  await expect(getText(page, 'Recording while open')).toBeVisible();
});

test('the offline banner shows when the network is up but requests time out', async ({
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater());
  await getButton(page, 'Start trip').waitFor();

  await updatePhone(page, { network: 'timeout' });
  await startTrip(page);

  await expect(getText(page, /Offline\. \d trip points? waiting/)).toBeVisible();
});

test('a trip is exported as a GPX file', async ({ createBoater, openPhone }) => {
  const user = await createBoater();
  const page = await openPhone(user);
  await openSampleTrip(page, user);

  await pressButton(page, 'Export GPX');

  const sharedFile = await getLastShared(page);
  expect(sharedFile?.text.match(/<trkpt /g)).toHaveLength((await readPoints(user)).length);
});

test('ending a trip opens its detail with the recorded track', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater(), { gps: { ...area, ...UNDER_SAIL } });
  await startTrip(page);
  await expect(getText(page, 'Recording while open')).toBeVisible();

  await endTrip(page);

  await expect(getButton(page, 'Export GPX')).toBeEnabled();
});
