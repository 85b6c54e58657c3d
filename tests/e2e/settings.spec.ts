import { TEST_PASSWORD } from '../../dev/seed/accounts';
import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import { PLUS_PLAN } from '../support/builders';
import {
  expect,
  firestore,
  getField,
  getText,
  openTab,
  pressButton,
  test,
  updatePhone,
  waitForPosition,
} from './support';
import { addBoatPhoto } from './support/boatPhoto';

test('shows a changed name to a crew member', async ({ createBoater, openPhone }) => {
  const [owner, member] = await Promise.all([
    createBoater(),
    createBoater({ displayName: 'Dana Wu' }),
  ]);
  await storeCrewPair(firestore, { user: owner }, { user: member });
  const [ownerPage, memberPage] = await Promise.all([openPhone(owner), openPhone(member)]);
  await openTab(memberPage, 'Crew');

  await openTab(ownerPage, 'Settings');
  await pressButton(ownerPage, /Edit profile/);
  await getField(ownerPage, 'Your name').fill('Samantha Carter');
  await pressButton(ownerPage, 'Save');

  await expect(getText(memberPage, 'Samantha Carter')).toBeVisible();
});

test('serves an uploaded boat photo as a JPEG', async ({ createBoater, openPhone, request }) => {
  const user = await createBoater(PLUS_PLAN);
  const page = await openPhone(user);
  await openTab(page, 'Settings');
  await pressButton(page, /Edit profile/);

  await addBoatPhoto(page);

  const response = await request.get(
    (await firestore.doc(`users/${user.id}`).get()).get('boatPhotoUrl'),
  );
  expect(response.headers()['content-type']).toBe('image/jpeg');
});

test('warns before a sign-out that would lose an unsent change', async ({
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater());
  await openTab(page, 'Settings');
  await updatePhone(page, { network: 'offline' });
  await pressButton(page, /^Who can see me/);
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign out');

  await expect(getText(page, 'waiting for a signal will be lost')).toBeVisible();
});

test('returns to sign-in after sign-out', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater());
  await openTab(page, 'Settings');

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getText(page, 'Welcome aboard')).toBeVisible();
});

test('leaves nothing of a deleted account on the phone', async ({ createBoater, openPhone }) => {
  const user = await createBoater();
  const page = await openPhone(user);
  await waitForPosition(user);
  await openTab(page, 'Settings');

  await pressButton(page, 'Delete account');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete forever');

  await expect(getText(page, 'Account deleted.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toContain(user.id);
});
