import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };
/** Longer than the sheet transition and a chart redraw. */
const SETTLE_DELAY_MS = 900;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('.status-bar')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

/** Writes `screenshots/{name}.{theme}.{width}.png` in both themes and sizes, and scans each theme. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const size of [SMALL_PHONE, LARGE_PHONE]) {
      await page.setViewportSize(size);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${size.width}.png` });
    }
    expect.soft(await listSeriousViolations(page), `${name} in ${colorScheme}`).toEqual([]);
  }
}
