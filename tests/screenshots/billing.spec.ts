import { calculatePlan } from '../../domain/billing/subscription';
import { DAY_MS } from '../../domain/time';
import { getText, openTab, pressButton, test, updatePhone } from '../e2e/support';
import { openUpgradeFromSettings, purchasePlus } from '../e2e/support/billing';
import { buildSubscription } from '../support/billingBuilders';
import { captureScreen } from './captureScreen';

test('the offer and each result of a purchase', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater());
  await openUpgradeFromSettings(page);
  await captureScreen(page, 'billing-offer');

  await pressButton(page, 'Restore purchase');
  await captureScreen(page, 'billing-nothing-to-restore');

  for (const outcome of ['cancelled', 'failed', 'pending'] as const) {
    await purchasePlus(page, outcome);
    await captureScreen(page, `billing-${outcome}`);
  }
});

test('a purchase from a locked feature', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater());
  await openTab(page, 'Settings');
  await pressButton(page, /Edit profile/);
  await pressButton(page, /photo/i);
  await captureScreen(page, 'billing-highlighted');

  await page.route('**/verifyPurchase', route => route.abort());
  await purchasePlus(page);
  await captureScreen(page, 'billing-unconfirmed');

  // The app retries the verification by itself.
  await page.unroute('**/verifyPurchase');
  await getText(page, 'Plus is on').waitFor();
  await captureScreen(page, 'billing-purchased');
});

test('no price', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater(), {
    // The app loads the price at launch, so the store must fail before that.
    preparePage: newPage =>
      newPage.addInitScript(() => {
        const intervalId = setInterval(() => {
          if (window.simulatedPhone) {
            window.simulatedPhone.fakes.billing.isStoreReachable.setValue(false);
            clearInterval(intervalId);
          }
        });
      }),
  });
  await openUpgradeFromSettings(page);
  await captureScreen(page, 'billing-store-error');

  await page.evaluate(() => {
    window.simulatedPhone.fakes.billing.getStatus = () => new Promise(() => {});
  });
  await pressButton(page, 'Try again');
  await captureScreen(page, 'billing-loading');

  await updatePhone(page, { network: 'offline' });
  await captureScreen(page, 'billing-offline');
});

for (const state of ['renewing', 'cancelled', 'gracePeriod', 'ended'] as const) {
  test(`a subscription in the state ${state}`, async ({ createBoater, openPhone }) => {
    const subscription = buildSubscription({ state, periodEndsAt: Date.now() + 12 * DAY_MS });
    const page = await openPhone(await createBoater(calculatePlan([subscription], Date.now())));
    await openUpgradeFromSettings(page);
    await captureScreen(page, `billing-plan-${state}`);

    await pressButton(page, 'Close');
    await captureScreen(page, `billing-settings-${state}`);
  });
}
