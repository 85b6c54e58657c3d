import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import type { User } from '../../domain/user/user';
import { createInviteCode } from '../../functions/src/crew/createInviteCode';
import { redeemInviteCode } from '../../functions/src/crew/redeemInviteCode';
import { ACCOUNT_KEY_PREFIX } from '../../src/services/storage';
import {
  firestore,
  getField,
  getText,
  openTab,
  pressButton,
  serverContext,
  test,
  updatePhone,
} from '../e2e/support';
import { LAPSED_PLAN, PLUS_PLAN } from '../support/builders';
import { captureAtText } from './captureAtText';
import { captureScreen } from './captureScreen';
import { createCrewScene, LONG_NAMES } from './crewScene';

async function createCode({ id: userId }: User) {
  const request = { userId, input: { shouldReplace: false }, now: Date.now() };
  return (await createInviteCode(serverContext, request)).inviteCode;
}

function redeemCode({ id: userId }: User, code: string) {
  return redeemInviteCode(serverContext, { userId, input: { code }, now: Date.now() });
}

test('crew members', async ({ area, createBoater, openPhone }) => {
  const page = await openPhone(await createCrewScene(createBoater, area));
  await openTab(page, 'Crew');
  await getText(page, /^Live$/).waitFor();
  await captureScreen(page, 'crew-members');

  await page.getByRole('switch', { name: 'Share my location with Maya Reyes' }).click();
  await captureScreen(page, 'crew-share-duration');
  await pressButton(page, 'Until I turn it off');
  await pressButton(page, 'Options for Maya Reyes');
  await captureScreen(page, 'crew-member-options');

  await updatePhone(page, { network: 'offline' });
  await pressButton(page, 'Remove from crew');
  await captureScreen(page, 'crew-remove-confirmation');
  await pressButton(page, 'Remove');
  await getText(page, 'Removing Maya Reyes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'crew-offline-removal');
});

test('crew invites', async ({ createBoater, openPhone }) => {
  const user = await createBoater(PLUS_PLAN);
  const page = await openPhone(user);
  await openTab(page, 'Crew');
  await getText(page, 'No crew yet — invite someone.').waitFor();
  await captureScreen(page, 'crew-empty');

  await updatePhone(page, { network: 'offline' });
  await pressButton(page, 'Invite');
  await getText(page, 'Can’t reach Sternlight').waitFor();
  await captureScreen(page, 'crew-invite-offline');
  await updatePhone(page, { network: 'online' });
  await pressButton(page, 'Try again');
  await getText(page, 'Expires in 7 days').waitFor();
  await captureScreen(page, 'crew-invite');

  await pressButton(page, 'Close');
  await redeemCode(await createBoater({ displayName: 'Dana Wu' }), await createCode(user));
  await redeemCode(user, await createCode(await createBoater({ displayName: 'Maya Reyes' })));
  await getText(page, 'Join Maya Reyes’s crew?').waitFor();
  await captureScreen(page, 'crew-pending-invites');
});

test('joining a crew', async ({ createBoater, openPhone }) => {
  const code = await createCode(await createBoater(LONG_NAMES));
  const page = await openPhone(await createBoater(PLUS_PLAN));
  await openTab(page, 'Crew');
  await pressButton(page, 'Enter code');
  await getField(page, 'Invite code').fill('XXX-XXX');
  await pressButton(page, 'Continue');
  await getText(page, 'No crew has that code.').waitFor();
  await captureScreen(page, 'crew-code-error');

  await getField(page, 'Invite code').fill(code);
  await pressButton(page, 'Continue');
  await getText(page, `Join ${LONG_NAMES.displayName}’s crew?`).waitFor();
  await captureScreen(page, 'crew-accept');

  await pressButton(page, 'Accept');
  await getText(page, 'are crew').waitFor();
  await captureScreen(page, 'crew-joined');
});

test('joining a crew on the free plan, with notifications denied', async ({
  createBoater,
  openPhone,
}) => {
  const user = await createBoater();
  await redeemCode(user, await createCode(await createBoater({ displayName: 'Maya Reyes' })));
  const page = await openPhone(user, { permissions: { notifications: 'blocked' } });
  await openTab(page, 'Crew');
  await pressButton(page, 'Accept');
  await getText(page, 'Keeping watch is free.').waitFor();
  await captureScreen(page, 'crew-joined-free');
});

test('a full crew after a lapse, with location denied', async ({ createBoater, openPhone }) => {
  const user = await createBoater(LAPSED_PLAN);
  await storeCrewPair(
    firestore,
    { user, shareLocation: true },
    { user: await createBoater({ displayName: 'Dana Wu' }) },
  );
  await storeCrewPair(
    firestore,
    { user },
    { user: await createBoater({ displayName: 'Ken Tanaka' }) },
  );
  const page = await openPhone(user, { permissions: { location: 'blocked' } });
  await openTab(page, 'Crew');
  await getText(page, 'Your crew is full').waitFor();
  await captureScreen(page, 'crew-locked');
});

test('a sharer with location denied', async ({ area, createBoater, openPhone }) => {
  const page = await openPhone(await createCrewScene(createBoater, area), {
    permissions: { location: 'blocked' },
  });
  await openTab(page, 'Crew');
  await captureAtText(page, 'Location is off.', 'crew-location-off');

  await openTab(page, 'Settings');
  await pressButton(page, /^Who can see me/);
  await captureAtText(page, 'Location is off.', 'crew-who-can-see-me-location-off');
});

test('a crew that is not cached while requests time out', async ({ createBoater, openPhone }) => {
  const page = await openPhone(await createBoater());
  await openTab(page, 'Crew');
  await getText(page, 'No crew yet — invite someone.').waitFor();
  await updatePhone(page, { network: 'timeout' });
  await page.addInitScript(key => sessionStorage.removeItem(key), `${ACCOUNT_KEY_PREFIX}crew`);
  await page.reload();
  await openTab(page, 'Crew');
  await getText(page, 'Can’t load your crew').waitFor();
  await captureScreen(page, 'crew-load-error');
});

test('who can see me', async ({ area, createBoater, openPhone }) => {
  const page = await openPhone(await createCrewScene(createBoater, area));
  await pressButton(page, 'Who can see me: Visible · sharing with 2');
  await captureScreen(page, 'crew-who-can-see-me');

  await updatePhone(page, { network: 'offline' });
  await pressButton(page, 'Stop all sharing');
  await captureScreen(page, 'crew-stop-sharing-confirmation');
  await pressButton(page, 'Stop sharing');
  await captureScreen(page, 'crew-stop-sharing-pending');

  await updatePhone(page, { network: 'online' });
  await getText(page, 'Nobody can see your position.').waitFor();
  await captureScreen(page, 'crew-stop-sharing-confirmed');
});
