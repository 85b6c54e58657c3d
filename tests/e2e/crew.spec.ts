import type { Page } from '@playwright/test';

import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import type { User } from '../../domain/user/user';
import { endExpiredCrewSharing } from '../../functions/src/crew/jobs';
import { PLUS_PLAN } from '../support/builders';
import {
  test as baseTest,
  expect,
  firestore,
  getButton,
  getField,
  getText,
  offsetByMiles,
  openTab,
  pressButton,
  serverContext,
  storePosition,
  updatePhone,
} from './support';

const MAYA = { ...PLUS_PLAN, displayName: 'Maya Reyes', visibility: 'hidden' } as const;

function getCrewMarker(page: Page) {
  return getButton(page, /^Maya Reyes, crew/);
}

/** A hidden Plus user who shares with a free member, whose open map shows the marker. */
const test = baseTest.extend<{ sharing: { sharer: User; viewerPage: Page } }>({
  sharing: async ({ area, createBoater, openPhone }, provide) => {
    const [sharer, viewer] = [await createBoater(MAYA), await createBoater()];
    await storeCrewPair(firestore, { user: sharer, shareLocation: true }, { user: viewer });
    await storePosition(sharer, area);
    const viewerPage = await openPhone(viewer, { gps: offsetByMiles(area, 1) });
    await expect(getCrewMarker(viewerPage)).toBeVisible();
    await provide({ sharer, viewerPage });
  },
});

test('a user who joins by code and shares appears on the inviter’s map', async ({
  area,
  createBoater,
  openPhone,
}) => {
  const inviterPage = await openPhone(await createBoater());
  const joinerPage = await openPhone(await createBoater(MAYA), { gps: offsetByMiles(area, 1) });
  await openTab(inviterPage, 'Crew');
  await pressButton(inviterPage, 'Invite');
  const code = await inviterPage.getByRole('img', { name: 'Invite code' }).last().textContent();
  await pressButton(inviterPage, 'Close');
  await openTab(inviterPage, 'Map');

  await openTab(joinerPage, 'Crew');
  await pressButton(joinerPage, 'Enter code');
  await getField(joinerPage, 'Invite code').fill(code!.toLowerCase().replace(/^.../, '$& - '));
  await pressButton(joinerPage, 'Continue');
  await getText(joinerPage, 'Join Sam Carter’s crew?').waitFor();
  await pressButton(joinerPage, 'Accept');
  await getText(joinerPage, 'You and Sam are crew').waitFor();
  await joinerPage.getByRole('switch', { name: 'Share my location' }).click();
  await pressButton(joinerPage, /^4 hours/);

  await expect(getCrewMarker(inviterPage)).toBeVisible();
});

test('acceptance 6: a free user with 2 members is prompted to upgrade when inviting a third', async ({
  createBoater,
  openPhone,
}) => {
  const user = await createBoater();
  for (const displayName of ['Maya Reyes', 'Jonah Ortiz']) {
    await storeCrewPair(firestore, { user }, { user: await createBoater({ displayName }) });
  }
  const page = await openPhone(user);
  await openTab(page, 'Crew');
  await getText(page, 'Jonah Ortiz').waitFor();

  await pressButton(page, 'Invite');

  await expect(page.getByRole('heading', { name: 'Sternlight Plus' })).toBeVisible();
});

test('turning sharing off removes the marker from the member’s open map', async ({
  sharing,
  openPhone,
}) => {
  const page = await openPhone(sharing.sharer);
  await openTab(page, 'Crew');

  await page.getByRole('switch', { name: 'Share my location' }).click();

  await expect(getCrewMarker(sharing.viewerPage)).toBeHidden();
});

test('removing a member removes the marker from their open map', async ({ sharing, openPhone }) => {
  const page = await openPhone(sharing.sharer);
  await openTab(page, 'Crew');

  await pressButton(page, 'Options for Sam Carter');
  await pressButton(page, 'Remove from crew');
  await pressButton(page, 'Remove');

  await expect(getCrewMarker(sharing.viewerPage)).toBeHidden();
});

test('"Stop all sharing" is pending offline and applies on reconnect', async ({
  sharing,
  openPhone,
}) => {
  const page = await openPhone(sharing.sharer);
  await pressButton(page, 'Who can see me: Hidden · sharing with 1');
  await updatePhone(page, { network: 'offline' });
  await pressButton(page, 'Stop all sharing');
  await pressButton(page, 'Stop sharing');
  await expect(getText(page, 'Pending · may still see you')).toBeVisible();

  await updatePhone(page, { network: 'online' });

  await expect(getCrewMarker(sharing.viewerPage)).toBeHidden();
});

test('acceptance 12: crew no longer see the position after the plan expires', async ({
  sharing,
}) => {
  await firestore.doc(`users/${sharing.sharer.id}`).update({ planExpiresAt: Date.now() });

  await endExpiredCrewSharing(serverContext, Date.now());

  await expect(getCrewMarker(sharing.viewerPage)).toBeHidden();
});
