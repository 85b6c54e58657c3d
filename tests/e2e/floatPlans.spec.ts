import type { Page } from '@playwright/test';

import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import { formatCoordinates } from '../../domain/format/coordinates';
import { MINUTE_MS } from '../../domain/time';
import type { User } from '../../domain/user/user';
import { acceptCrewInvite } from '../../functions/src/crew/acceptCrewInvite';
import { redeemInviteCode } from '../../functions/src/crew/redeemInviteCode';
import { markOverdueFloatPlans } from '../../functions/src/floatPlans/markOverdueFloatPlans';
import { LAPSED_PLAN, PLUS_PLAN } from '../support/builders';
import {
  expect,
  firestore,
  getButton,
  getField,
  getLastOpenedUrl,
  getLastShared,
  getText,
  listNotificationTitles,
  pressButton,
  serverContext,
  test,
  updatePhone,
  waitForPosition,
} from './support';
import { openFloatPlans, pressFloatPlanChip, storeFloatPlan } from './support/floatPlans';
import { endTrip, startTrip } from './support/trips';

let owner: User;
let contact: User;

async function listPlanStates() {
  const { docs } = await firestore.collection('floatPlans').where('userId', '==', owner.id).get();
  return docs.map(snapshot => snapshot.get('state')).sort();
}

async function openNewPlan(page: Page) {
  await openFloatPlans(page);
  await pressButton(page, 'New float plan');
}

async function pickTown(page: Page, field: RegExp, townName: string) {
  await pressButton(page, field);
  await getField(page, 'Place or coordinates').fill(townName);
  await pressButton(page, new RegExp(`^${townName} California`));
}

async function markReturned(page: Page) {
  await pressButton(page, 'Mark returned');
  await expect(getText(page, 'Back ashore?')).toBeVisible();
  await pressButton(page, 'Mark returned');
}

test.beforeEach(async ({ createBoater }) => {
  owner = await createBoater(PLUS_PLAN);
  contact = await createBoater({ displayName: 'Dana Wu' });
  await storeCrewPair(firestore, { user: owner }, { user: contact });
});

test('acceptance 7: a plan that is not marked returned becomes overdue and alerts its contact', async ({
  openPhone,
}) => {
  const ownerPhone = await openPhone(owner, { contextOptions: { timezoneId: 'UTC' } });
  const contactPhone = await openPhone(contact, { permissions: { location: 'blocked' } });
  await waitForPosition(owner);
  await openNewPlan(ownerPhone);
  await pickTown(ownerPhone, /^Departure/, 'Sausalito');
  await pickTown(ownerPhone, /^Destination/, 'Tiburon');
  await ownerPhone.getByRole('switch', { name: 'Dana Wu' }).click();
  // The picker has whole minutes, so this is the first one that is at least a minute ahead.
  const returnAt = (Math.ceil(Date.now() / MINUTE_MS) + 1) * MINUTE_MS;
  await pressButton(ownerPhone, /Return time/);
  await getField(ownerPhone, 'Date and time').fill(new Date(returnAt).toISOString().slice(0, 16));
  await pressButton(ownerPhone, 'Confirm');
  await pressButton(ownerPhone, 'Activate');
  await expect(getText(ownerPhone, /they also get your last position/)).toBeVisible();
  await pressButton(ownerPhone, 'Activate');
  await expect(getText(ownerPhone, 'Watch confirmed')).toBeVisible();
  await expect(getText(ownerPhone, 'Their phone has the plan')).toBeVisible();

  await markOverdueFloatPlans(serverContext, returnAt + 15 * MINUTE_MS);

  expect(await listPlanStates()).toEqual(['overdue']);
  await expect.poll(() => listNotificationTitles(contactPhone)).toContain('Sam Carter is overdue');
  await pressButton(contactPhone, 'Float plan: Sam is overdue');
  await expect(getText(contactPhone, /^Last position, /)).toBeVisible();
  await pressButton(contactPhone, 'Call 911');
  expect(await getLastOpenedUrl(contactPhone)).toBe('tel:911');
});

test('acceptance 12: creating a float plan is locked after the subscription expires', async ({
  openPhone,
}) => {
  const page = await openPhone(owner);
  await openFloatPlans(page);

  await firestore.doc(`users/${owner.id}`).update(LAPSED_PLAN);
  await expect(getText(page, /Filing a plan needs Plus/)).toBeVisible();
  await pressButton(page, 'New float plan');

  await expect(page.getByRole('heading', { name: 'Sternlight Plus' })).toBeVisible();
});

test('a return marked offline warns the owner until it reaches the server', async ({
  openPhone,
}) => {
  await storeFloatPlan(owner, [contact]);
  const page = await openPhone(owner);
  await pressFloatPlanChip(page);
  await updatePhone(page, { network: 'offline' });

  await markReturned(page);
  await expect(getText(page, /waiting to send. Your contacts may still be alerted/)).toBeVisible();
  await updatePhone(page, { network: 'online' });

  await expect(getText(page, 'The watch has ended.')).toBeVisible();
  expect(await listPlanStates()).toEqual(['returned']);
});

test('ending a trip offers to mark the plan returned', async ({ openPhone }) => {
  await storeFloatPlan(owner, [contact]);
  const page = await openPhone(owner);
  await expect(getButton(page, /^Float plan: /)).toBeVisible();
  await startTrip(page);

  await endTrip(page);
  await pressButton(page, 'Mark returned');

  await expect.poll(listPlanStates).toEqual(['returned']);
});

test('an edit to an active plan appears in its shared text', async ({ openPhone }) => {
  await storeFloatPlan(owner, [contact]);
  const page = await openPhone(owner);
  await pressFloatPlanChip(page);

  await pressButton(page, 'Edit');
  await pressButton(page, 'Add passenger');
  await getField(page, 'Passenger 3').fill(' Kai Lund ');
  await pressButton(page, 'Save');
  await pressButton(page, 'Share');

  expect((await getLastShared(page))?.text).toContain('Passenger: Kai Lund\n');
});

test('a past plan is reused as a separate draft, which can be deleted', async ({ openPhone }) => {
  await storeFloatPlan(owner, [contact], { state: 'returned' });
  const page = await openPhone(owner);
  await openFloatPlans(page);
  await pressButton(page, /^Ayala Cove/);

  await pressButton(page, 'Use this plan again');
  await pressButton(page, 'Save');
  await expect.poll(listPlanStates).toEqual(['draft', 'returned']);
  await pressButton(page, 'Delete');
  await expect(getText(page, 'Delete this plan?')).toBeVisible();
  await pressButton(page, 'Delete');

  await expect.poll(listPlanStates).toEqual(['returned']);
});

test('a contact who is invited from the editor appears in it', async ({
  createBoater,
  openPhone,
}) => {
  const skipper = await createBoater(PLUS_PLAN);
  const page = await openPhone(skipper);
  await openNewPlan(page);
  await pressButton(page, /^Invite someone to your crew/);
  const code = (await page.getByRole('img', { name: 'Invite code' }).textContent())!;

  const request = { userId: contact.id, now: Date.now() };
  await redeemInviteCode(serverContext, { ...request, input: { code } });
  await acceptCrewInvite(serverContext, { ...request, input: { memberId: skipper.id } });

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('switch', { name: 'Dana Wu', exact: true })).toBeVisible();
});

test('the current position becomes the departure', async ({ area, openPhone }) => {
  const page = await openPhone(owner);
  await waitForPosition(owner);
  await openNewPlan(page);

  await pressButton(page, /^Departure/);
  await pressButton(page, /^Where I am now/);

  await expect(getButton(page, `${formatCoordinates(area)} Departure`)).toBeVisible();
});

test('a position is picked on the map while offline', async ({ openPhone }) => {
  const page = await openPhone(owner);
  await openNewPlan(page);
  await updatePhone(page, { network: 'offline' });

  await pressButton(page, /^Destination/);
  await getField(page, 'Place or coordinates').fill('40 30.5 s 120 15 w');
  await pressButton(page, /Check it on the map/);
  await pressButton(page, 'Use this position');

  await expect(getButton(page, "40° 30.50' S, 120° 15.00' W Destination")).toBeVisible();
});
