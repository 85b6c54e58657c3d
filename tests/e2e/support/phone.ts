import type { Page } from '@playwright/test';

import type { PhoneSettings } from '../../../dev/preview/phoneSettings';
import type { TabParamList } from '../../../src/navigation/types';

export function updatePhone(page: Page, changes: Partial<PhoneSettings>) {
  return page.evaluate(value => window.simulatedPhone.updateSettings(value), changes);
}

export function listNotifications(page: Page) {
  return page.evaluate(() => window.simulatedPhone.fakes.notifications.entries.getValue());
}

export async function listNotificationTitles(page: Page) {
  return (await listNotifications(page)).map(({ title }) => title);
}

export function pressFirstNotification(page: Page) {
  return page.evaluate(() => {
    const { notifications } = window.simulatedPhone.fakes;
    notifications.pressNotification(notifications.entries.getValue()[0]);
  });
}

export function getLastShared(page: Page) {
  return page.evaluate(() => window.simulatedPhone.fakes.sharing.lastShared.getValue());
}

export function getLastOpenedUrl(page: Page) {
  return page.evaluate(() => window.simulatedPhone.fakes.device.lastOpenedUrl.getValue());
}

/** Returns the topmost button with this name: a sheet or dialog comes last in the document. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Ignores the text of screens that are mounted but not displayed. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .last();
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

export function openTab(page: Page, name: keyof TabParamList) {
  return page.getByRole('tab', { name }).click();
}
