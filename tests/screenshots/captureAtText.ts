import type { Page } from '@playwright/test';

import { getText } from '../e2e/support';
import { captureScreen } from './captureScreen';

/** Captures the screen with `text` scrolled into view. */
export async function captureAtText(page: Page, text: string | RegExp, name: string) {
  await getText(page, text).scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}
