import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Coordinates } from '../../../domain/geo/coordinates';
import type { SosRequest } from '../../../domain/sos/sosEndpoints';
import type { User } from '../../../domain/user/user';
import { syncSos } from '../../../functions/src/sos/syncSos';
import { buildSosRequest, SOS_FIX } from '../../support/sosBuilders';
import { firestore, serverContext } from './backend';
import { getButton, pressButton } from './phone';

export function getHoldButton(page: Page) {
  return getButton(page, /^Send (public|private) SOS$/);
}

export async function completeSosHold(page: Page) {
  await getHoldButton(page).hover();
  await page.mouse.down();
  await getHoldButton(page).waitFor({ state: 'hidden' });
  await page.mouse.up();
}

export async function choosePrivateSos(page: Page) {
  await pressButton(page, 'SOS');
  await page.getByRole('radio', { name: 'Private' }).click();
}

export async function confirmSafe(page: Page) {
  await pressButton(page, 'I’m safe');
  await pressButton(page, 'Yes, I’m safe');
}

/** Sends an SOS for a boater who has no open phone, and returns the alert. */
export async function sendSosAs(
  sender: User,
  coordinates: Coordinates,
  overrides: Partial<SosRequest> = {},
) {
  const fix = { ...SOS_FIX, ...coordinates };
  const input = buildSosRequest({ alertId: randomUUID(), fix, ...overrides });
  return (await syncSos(serverContext, { userId: sender.id, input, now: Date.now() })).alert;
}

export async function listAlertStates(sender: User) {
  const { docs } = await firestore.collection('sosAlerts').where('senderId', '==', sender.id).get();
  return docs.map(alert => alert.get('state'));
}
