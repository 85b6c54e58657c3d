import type { Page } from '@playwright/test';

import type { StoreOutcome } from '../../../dev/fakes/fakeBilling';
import { openTab, pressButton } from './phone';

export async function openUpgradeFromSettings(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^(Free plan|Sternlight Plus)/);
}

export async function purchasePlus(page: Page, outcome: StoreOutcome = 'purchased') {
  await page.evaluate(
    value => window.simulatedPhone.fakes.billing.outcome.setValue(value),
    outcome,
  );
  await pressButton(page, 'Subscribe · $4.99 a month');
}
