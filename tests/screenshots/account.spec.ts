import { getTestEmail } from '../../dev/seed/accounts';
import {
  createLogin,
  expect,
  getField,
  getText,
  openTab,
  pressButton,
  test,
  updatePhone,
} from '../e2e/support';
import { addBoatPhoto } from '../e2e/support/boatPhoto';
import { fillCredentials, FRESH_INSTALL } from '../e2e/support/onboarding';
import { PLUS_PLAN } from '../support/builders';
import { captureScreen } from './captureScreen';

test('sign-in', async ({ createBoater, openPhone }) => {
  const page = await openPhone(null);
  await fillCredentials(page, 'maya@example.com', 'incorrect');
  await captureScreen(page, 'auth-sign-in');

  await fillCredentials(page, getTestEmail((await createBoater()).id), 'incorrect');
  await pressButton(page, 'Sign in');
  await expect(getText(page, 'don’t match')).toBeVisible();
  await captureScreen(page, 'auth-refused');

  await getField(page, 'Email').fill('maya@example.com');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'auth-reset');
  await pressButton(page, 'Send reset link');
  await expect(getText(page, 'Check your email')).toBeVisible();
  await captureScreen(page, 'auth-reset-requested');

  await pressButton(page, 'Back to sign in');
  await pressButton(page, 'New here? Create an account');
  await updatePhone(page, { network: 'offline' });
  await fillCredentials(page, 'maya', 'short');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth-create-invalid-offline');
});

test('onboarding', async ({ openPhone }) => {
  const page = await openPhone({ id: await createLogin() }, FRESH_INSTALL);
  await expect(getText(page, 'Safety notice')).toBeVisible();
  await captureScreen(page, 'onboarding-safety');
  await pressButton(page, 'I understand and accept');
  await captureScreen(page, 'onboarding-location');
  await pressButton(page, 'Allow location');
  await captureScreen(page, 'onboarding-notifications');
  await pressButton(page, 'Allow notifications');
  await getField(page, 'Your name').fill('Lee Park');
  await captureScreen(page, 'onboarding-profile');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Visible' }).click();
  await captureScreen(page, 'onboarding-visibility');
});

test('profile that cannot be loaded', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater(), {
    preparePage: newPage => newPage.route(/:8080\//, route => route.abort()),
    waitsForListeners: false,
  });
  await expect(getText(page, 'Can’t load your profile')).toBeVisible();
  await captureScreen(page, 'onboarding-offline');
});

test('settings', async ({ createBoater, openPhone }) => {
  const user = await createBoater({ ...PLUS_PLAN, displayName: 'Alexandria Montgomery-Whitlock' });
  const page = await openPhone(user, { permissions: { notifications: 'blocked' } });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');

  await pressButton(page, /Edit profile/);
  await addBoatPhoto(page);
  await captureScreen(page, 'settings-profile');
  await pressButton(page, 'Back');
  await captureScreen(page, 'settings-with-photo');

  for (const [label, name] of [
    ['Safety notice', 'safety'],
    ['Data credits', 'credits'],
    ['Delete account', 'delete'],
  ]) {
    await pressButton(page, label);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
});
