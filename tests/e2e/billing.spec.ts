import { createLogin, expect, getButton, getField, getText, pressButton, test } from './support';
import { openUpgradeFromSettings, purchasePlus } from './support/billing';
import { choosePrivateSos } from './support/sos';

test('a purchase returns to the SOS sheet with Private unlocked', async ({
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater());
  await choosePrivateSos(page);

  await purchasePlus(page);

  await page.getByRole('radio', { name: 'Private' }).click();
  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
});

test('a purchase during onboarding returns to the profile step', async ({ openPhone }) => {
  const page = await openPhone({ id: await createLogin() });
  await pressButton(page, 'I understand and accept');
  await getField(page, 'Your name').fill('Lee Park');
  await pressButton(page, /photo/i);

  await purchasePlus(page);

  await expect(page.getByRole('heading', { name: 'Sternlight Plus' })).toBeHidden();
  await expect(getField(page, 'Your name')).toHaveValue('Lee Park');
});

test('a failed purchase keeps the free plan', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater());
  await openUpgradeFromSettings(page);

  await purchasePlus(page, 'failed');

  await expect(getText(page, 'Your plan hasn’t changed')).toBeVisible();
  await pressButton(page, 'Close');
  await expect(getButton(page, /^Free plan/)).toBeVisible();
});
