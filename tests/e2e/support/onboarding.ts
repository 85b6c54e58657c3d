import type { Page } from '@playwright/test';

import { getField } from './phone';

export const FRESH_INSTALL = {
  permissions: { location: 'requestable', notifications: 'requestable' },
} as const;

export async function fillCredentials(page: Page, email: string, password: string) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
}
