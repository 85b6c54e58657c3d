import type { Page } from '@playwright/test';

import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import { SOS_HOLD_DURATION_MS } from '../../domain/sos/sosAlert';
import { PLUS_PLAN } from '../support/builders';
import {
  expect,
  firestore,
  getButton,
  getField,
  getLastOpenedUrl,
  getLastShared,
  getText,
  listNotifications,
  listNotificationTitles,
  offsetByMiles,
  openTab,
  pressButton,
  pressFirstNotification,
  storePosition,
  test,
  updatePhone,
  waitForPosition,
} from './support';
import {
  choosePrivateSos,
  completeSosHold,
  confirmSafe,
  getHoldButton,
  listAlertStates,
  sendSosAs,
} from './support/sos';

const UNDELIVERED_TEXT = 'Not yet delivered — use VHF 16 / call emergency services.';
const SMALL_PHONE_ABOVE_KEYBOARD = { width: 360, height: 340 };

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name });
}

test('acceptance 3: a public SOS reaches a boater at 4 miles and not one at 6', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const [sender, near, far] = await Promise.all([createBoater(), createBoater(), createBoater()]);
  const [senderPage, nearPage, farPage] = await Promise.all([
    openPhone(sender),
    openPhone(near, { gps: offsetByMiles(area, 4) }),
    openPhone(far, { gps: offsetByMiles(area, 6) }),
  ]);
  await Promise.all([sender, near, far].map(waitForPosition));

  await pressButton(senderPage, 'SOS');
  await getField(senderPage, 'Note').fill('Engine out');
  await completeSosHold(senderPage);

  await expect(getHeading(nearPage, 'Sam Carter needs help')).toBeVisible();
  for (const text of ['4.0 mi', '180° S', '“Engine out”']) {
    await expect(getText(nearPage, text)).toBeVisible();
  }
  await expect.poll(() => listNotificationTitles(nearPage)).toEqual(['SOS: Sam Carter needs help']);
  await expect(getText(senderPage, /^1\s*Boaters in range$/)).toBeVisible();
  await expect(getText(farPage, 'needs help')).toBeHidden();
  expect(await listNotificationTitles(farPage)).toEqual([]);
});

test('acceptance 4: Private SOS opens the Upgrade screen for a free user', async ({
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater());

  await choosePrivateSos(page);

  await expect(getHeading(page, 'Sternlight Plus')).toBeVisible();
});

test('acceptance 5: a trusted contact receives a private SOS, then the resolved notice', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const [sender, contact] = await Promise.all([createBoater(PLUS_PLAN), createBoater()]);
  await storeCrewPair(firestore, { user: sender, trustedContact: true }, { user: contact });
  const senderPage = await openPhone(sender);
  const contactPage = await openPhone(contact, { gps: offsetByMiles(area, 200) });
  await waitForPosition(contact);

  await choosePrivateSos(senderPage);
  await completeSosHold(senderPage);
  await expect(getHeading(contactPage, 'Sam Carter needs help')).toBeVisible();
  await confirmSafe(senderPage);

  await expect(getHeading(contactPage, 'Sam Carter is safe')).toBeVisible();
  await expect.poll(() => listNotificationTitles(contactPage)).toEqual(['Sam Carter is safe']);
  expect(await listAlertStates(sender)).toEqual(['resolved']);
});

test('a hold released before 3 seconds sends nothing', async ({ createBoater, openPhone }) => {
  const sender = await createBoater();
  const page = await openPhone(sender);
  await pressButton(page, 'SOS');

  await getHoldButton(page).click({ delay: 500 });
  await page.waitForTimeout(SOS_HOLD_DURATION_MS);

  await expect(getHoldButton(page).getByText('Hold to send')).toBeVisible();
  expect(await listAlertStates(sender)).toEqual([]);
});

test('an undelivered SOS survives a restart and creates one alert', async ({
  createBoater,
  openPhone,
}) => {
  const sender = await createBoater();
  const page = await openPhone(sender);
  await pressButton(page, 'SOS');
  await updatePhone(page, { network: 'timeout' });
  await completeSosHold(page);

  await page.reload();
  await expect(getText(page, UNDELIVERED_TEXT)).toBeVisible();
  await updatePhone(page, { network: 'online' });

  await expect(getText(page, 'Public SOS active')).toBeVisible();
  expect(await listAlertStates(sender)).toEqual(['active']);
});

test('the red bar ends an SOS from another tab', async ({ area, createBoater, openPhone }) => {
  const sender = await createBoater();
  await sendSosAs(sender, area);
  const page = await openPhone(sender);
  await openTab(page, 'Settings');

  await confirmSafe(page);

  await expect.poll(() => listAlertStates(sender)).toEqual(['resolved']);
});

test('the sender sees who acknowledged', async ({ area, createBoater, openPhone }) => {
  const sender = await createBoater();
  const responder = await createBoater({ displayName: 'Priya Nair' });
  await storePosition(responder, area);
  await sendSosAs(sender, area);
  const [senderPage, responderPage] = await Promise.all([openPhone(sender), openPhone(responder)]);
  await pressButton(senderPage, 'Open your SOS');

  await pressButton(responderPage, 'Acknowledge');

  await expect(getText(senderPage, 'Priya acknowledged')).toBeVisible();
});

test('an SOS that arrives during a permission step opens after that step', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const recipient = await createBoater();
  await storePosition(recipient, area);
  await sendSosAs(await createBoater(), area);
  const page = await openPhone(recipient, { permissions: { notifications: 'requestable' } });
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem('account:incomingSos')))
    .toContain('wasOpened');

  await pressButton(page, 'Not now');

  await expect(getButton(page, 'Acknowledge')).toBeVisible();
});

test('each of two incoming alerts reopens from the map', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const recipient = await createBoater();
  const page = await openPhone(recipient);
  await waitForPosition(recipient);
  for (const displayName of ['Ken Tanaka', 'Luis Ferreira']) {
    await sendSosAs(await createBoater({ displayName }), offsetByMiles(area, 1));
    await expect(getHeading(page, `${displayName} needs help`)).toBeVisible();
  }

  for (const firstName of ['Ken', 'Luis']) {
    await pressButton(page, 'Navigate');
    await pressButton(page, new RegExp(`^${firstName} needs help`));
    await expect(getHeading(page, firstName)).toBeVisible();
  }
});

test('pressing the notification opens the incoming SOS', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const recipient = await createBoater();
  const page = await openPhone(recipient);
  await waitForPosition(recipient);
  await sendSosAs(await createBoater(), area);
  await pressButton(page, 'Close');
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  await pressFirstNotification(page);

  await expect(getHeading(page, 'Sam Carter needs help')).toBeVisible();
});

test('an offline sender can text the position', async ({ createBoater, openPhone }) => {
  const sender = await createBoater();
  const page = await openPhone(sender, { gps: { lat: -50.5, lon: -100.25 } });
  await waitForPosition(sender);
  await updatePhone(page, { network: 'offline' });
  await pressButton(page, 'SOS');
  await completeSosHold(page);

  await pressButton(page, /^Text your position/);

  expect((await getLastShared(page))?.text).toContain("50° 30.00' S, 100° 15.00' W");
});

test('emergency guidance replaces the SOS button when location is denied', async ({
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater(), { permissions: { location: 'blocked' } });

  await pressButton(page, 'Call 911');

  expect(await getLastOpenedUrl(page)).toBe('tel:911');
  await expect(getButton(page, 'SOS')).toBeHidden();
});

test('the note and the hold button both fit above the keyboard of a small phone', async ({
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater());
  await pressButton(page, 'SOS');
  await getField(page, 'Note').fill('Engine out');

  await page.setViewportSize(SMALL_PHONE_ABOVE_KEYBOARD);

  await expect(getField(page, 'Note')).toBeFocused();
  await expect(getField(page, 'Note')).toBeInViewport({ ratio: 1 });
  await expect(getHoldButton(page)).toBeInViewport({ ratio: 1 });
});
