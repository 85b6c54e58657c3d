import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getTestEmail, TEST_PASSWORD } from '../../dev/seed/accounts';
import {
  createLogin,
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
import { fillCredentials, FRESH_INSTALL } from './support/onboarding';

function waitForFixes(page: Page, fixCount: number) {
  return page.evaluate(
    expectedCount =>
      new Promise<void>(resolve => {
        let receivedCount = 0;
        const unsubscribe = window.simulatedPhone.fakes.location.watchFixes(() => {
          receivedCount++;
          if (receivedCount === expectedCount) {
            unsubscribe();
            resolve();
          }
        });
      }),
    fixCount,
  );
}

test('acceptance 1: a new user passes the safety notice and profile to an empty crew', async ({
  openPhone,
}) => {
  const page = await openPhone(null, FRESH_INSTALL);
  await pressButton(page, 'New here? Create an account');
  await fillCredentials(page, getTestEmail(randomUUID()), TEST_PASSWORD);
  await pressButton(page, 'Create account');

  await expect(getText(page, 'does not replace safety equipment')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await pressButton(page, 'I understand and accept');
  await pressButton(page, 'Allow location');
  await pressButton(page, 'Allow notifications');
  await getField(page, 'Your name').fill('Lee Park');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Visible' }).click();
  await pressButton(page, 'Open the map');

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await openTab(page, 'Crew');
  await expect(getText(page, 'No crew yet — invite someone.')).toBeVisible();
});

test('uploads no position before the user has chosen a visibility', async ({ openPhone }) => {
  const id = await createLogin();
  const page = await openPhone({ id });
  await pressButton(page, 'I understand and accept');
  await getField(page, 'Your name').fill('Lee Park');
  await pressButton(page, 'Continue');
  await expect(getText(page, 'Who can see you?')).toBeVisible();

  await waitForFixes(page, 3);

  expect((await firestore.doc(`positions/${id}`).get()).exists).toBe(false);
});

test('shows the reason for a wrong password', async ({ createBoater, openPhone }) => {
  const user = await createBoater();
  const page = await openPhone(null);

  await fillCredentials(page, getTestEmail(user.id), 'incorrect');
  await pressButton(page, 'Sign in');

  await expect(getText(page, 'That email and password don’t match')).toBeVisible();
});

test('asks a signed-out user to retry while offline', async ({ openPhone }) => {
  const page = await openPhone(null);
  await updatePhone(page, { network: 'offline' });

  await fillCredentials(page, 'sam@sternlight.test', TEST_PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(getText(page, 'Check your signal and try again.')).toBeVisible();
});

test('opens a cached session to the map while requests time out', async ({
  createBoater,
  openPhone,
}) => {
  const user = await createBoater();
  const page = await openPhone(user);
  await waitForPosition(user);

  await updatePhone(page, { network: 'timeout' });
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible({
    timeout: 15_000,
  });
});

for (const providerName of ['Apple', 'Google']) {
  test(`signs in with ${providerName}`, async ({ openPhone }) => {
    const page = await openPhone(null);

    await pressButton(page, `Continue with ${providerName}`);

    await expect(getText(page, 'Safety notice')).toBeVisible();
  });
}
