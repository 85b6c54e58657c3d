import type { Page } from '@playwright/test';

import { SECOND_MS } from '../../../domain/time';
import { pressButton } from './phone';

const CLOCK_STEP_MS = 15 * SECOND_MS;

export async function startTrip(page: Page) {
  await pressButton(page, 'Start trip');
  await pressButton(page, 'Start recording');
}

export async function endTrip(page: Page) {
  await pressButton(page, 'Stop trip');
  await pressButton(page, 'End trip');
}

/** Advances an installed clock. The simulated receiver emits one fix at each step. */
export async function advanceClock(page: Page, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
    await page.clock.fastForward(CLOCK_STEP_MS);
  }
}
