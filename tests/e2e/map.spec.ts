import type { Page } from '@playwright/test';

import { expect, getButton, getText, pressButton, test } from './support';

function getOwnBoat(page: Page) {
  return page.getByRole('img', { name: 'Your boat' });
}

test('the map opens on the own boat, and says when it is outside the chart', async ({
  createBoater,
  openPhone,
}) => {
  const page = await openPhone(await createBoater());

  await expect(getOwnBoat(page)).toBeInViewport();
  await expect(getText(page, 'No chart data here')).toBeVisible();
});

test('recentring returns to the own boat after a pan', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater());
  await expect(getOwnBoat(page)).toBeInViewport();
  await page.mouse.move(40, 400);
  await page.mouse.down();
  await page.mouse.move(400, 400, { steps: 8 });
  await page.mouse.up();
  await expect(getOwnBoat(page)).not.toBeInViewport();

  await pressButton(page, 'Center on your boat');

  await expect(getOwnBoat(page)).toBeInViewport();
  await expect(getButton(page, 'Following your boat')).toBeVisible();
});

test('the map style and overlays persist across a restart', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater());
  await pressButton(page, 'Map layers');
  await page.getByRole('radio', { name: 'Seamarks' }).click();
  await page.getByRole('switch', { name: 'Marine traffic' }).click();
  await pressButton(page, 'Close');

  await page.reload();
  await pressButton(page, 'Map layers');

  await expect(page.getByRole('radio', { name: 'Seamarks' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Marine traffic' })).toBeChecked();
});
