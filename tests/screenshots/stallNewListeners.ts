import type { Page } from '@playwright/test';

/** Firestore listeners that start after this call never get an answer. Open listeners still do. */
export function stallNewListeners(page: Page) {
  return page.route(/\/Listen\/channel/, async route => {
    if (route.request().method() !== 'POST') {
      await route.continue();
    }
  });
}
