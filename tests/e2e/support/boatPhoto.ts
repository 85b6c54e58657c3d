import { expect, type Page } from '@playwright/test';

import { drawBoatPicture } from '../../../dev/seed/boatPicture';
import { getButton, pressButton } from './phone';

export async function addBoatPhoto(page: Page) {
  const buffer = await drawBoatPicture('#F8FAFC');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /Add a photo/),
  ]);
  await fileChooser.setFiles({ name: 'boat.png', mimeType: 'image/png', buffer });
  await expect(getButton(page, 'Replace')).toBeEnabled();
}
