import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };
/** Longer than the sheet transition and a chart redraw. */
const SETTLE_DELAY_MS = 900;

const LARGE_TEXT_SCALE = 1.3;

/** A browser has no system font scale. Icons, map labels and covered screens keep their size. */
function scaleText(page: Page, scale: number) {
  return page.evaluate(factor => {
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea'),
    ].filter(element => !element.closest('[aria-hidden="true"], .leaflet-container'));
    const styles = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `calc(${fontSize} * ${factor})`,
        lineHeight: `calc(${lineHeight} * ${factor})`,
      };
    });
    // An animation overrides the style without changing it, and `resetTextScale` cancels it.
    elements.forEach((element, index) =>
      element.animate(styles[index], { id: 'text-scale', fill: 'forwards' }),
    );
  }, scale);
}

function resetTextScale(page: Page) {
  return page.evaluate(() =>
    document
      .getAnimations()
      .filter(({ id }) => id === 'text-scale')
      .forEach(animation => animation.cancel()),
  );
}

async function captureLargeText(page: Page, name: string) {
  await scaleText(page, LARGE_TEXT_SCALE);
  await page.screenshot({ path: `screenshots/${name}.large-text.png` });
  await resetTextScale(page);
}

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

/** Writes `screenshots/{name}.*.png` in both themes and sizes and with large text, and scans it. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const size of [SMALL_PHONE, LARGE_PHONE]) {
      await page.setViewportSize(size);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${size.width}.png` });
      if (colorScheme === 'light' && size === SMALL_PHONE) {
        await captureLargeText(page, name);
      }
    }
    expect.soft(await listSeriousViolations(page), `${name} in ${colorScheme}`).toEqual([]);
  }
}
