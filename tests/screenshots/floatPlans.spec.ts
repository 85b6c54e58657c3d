import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import {
  expect,
  firestore,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  storePosition,
  test,
  updatePhone,
} from '../e2e/support';
import {
  openFloatPlans,
  refusePlaceSearches,
  pressFloatPlanChip,
  storeFloatPlan,
} from '../e2e/support/floatPlans';
import { buildFix, PLUS_PLAN } from '../support/builders';
import { captureAtText } from './captureAtText';
import { captureScreen } from './captureScreen';
import { BAY_LOCK } from './locks';

const SAUSALITO = { lat: 37.858, lon: -122.478 };
const OWNER = { ...PLUS_PLAN, visibility: 'hidden' } as const;
const LONG_NAME = 'Maximiliana Featherstonehaughs';
const CLIPPER_COVE = { destLabel: 'Clipper Cove', destLat: 37.815, destLon: -122.367 };

function buildOverdueFields() {
  return {
    state: 'overdue' as const,
    expectedReturnAt: Date.now() - 47 * MINUTE_MS,
    lastPosition: buildFix({ lat: 37.848, lon: -122.45, recordedAt: Date.now() - 72 * MINUTE_MS }),
  };
}

test('editor and place picker', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const owner = await createBoater(OWNER);
  const page = await openPhone(owner, { gps: SAUSALITO });
  await openFloatPlans(page);
  await captureAtText(page, 'No float plans yet', 'floatPlans-empty');
  await pressButton(page, 'New float plan');
  await pressButton(page, 'Activate');
  await captureAtText(page, 'Choose where you’re going.', 'floatPlans-editor-errors');

  await pressButton(page, /^Invite someone/);
  await captureAtText(page, 'Expires in 7 days', 'floatPlans-editor-invite');
  await pressButton(page, 'Close');

  for (const displayName of ['Dana Wu', LONG_NAME]) {
    await storeCrewPair(firestore, { user: owner }, { user: await createBoater({ displayName }) });
  }
  await pressButton(page, /^Departure/);
  await captureAtText(page, 'Find a place', 'floatPlans-search-empty');
  await getField(page, 'Place or coordinates').fill('Xyzzyx reef');
  await captureAtText(page, 'No places found', 'floatPlans-search-no-results');
  await pressButton(page, 'Pick on the map');
  await captureAtText(page, 'Use this position', 'floatPlans-map-picker');
  await pressButton(page, 'Use this position');
  await pressButton(page, /^Destination/);
  await getField(page, 'Place or coordinates').fill('richmond');
  await captureAtText(page, /^Richmond$/, 'floatPlans-search-results');
  await pressButton(page, /^Richmond California/);
  await page.getByRole('switch', { name: 'Dana Wu' }).click();
  await captureAtText(page, /^Trip$/, 'floatPlans-editor');

  await pressButton(page, 'Add passenger');
  await getField(page, 'Passenger 1').fill('Lee Park');
  await getField(page, 'Boat type').fill('sailboat');
  await getField(page, 'Length (ft)').fill('27');
  await captureAtText(page, /^Registration$/, 'floatPlans-editor-boat');
  await getField(page, 'Your phone (optional)').fill('415');
  await pressButton(page, 'Activate');
  await captureAtText(page, /Enter a phone number/, 'floatPlans-editor-details');
  await getField(page, 'Your phone (optional)').fill('415 555 0142');
  await pressButton(page, 'Activate');
  await captureAtText(page, 'Activate this plan?', 'floatPlans-activation');

  await pressButton(page, 'Not yet');
  await updatePhone(page, { network: 'offline' });
  await captureAtText(page, /You can fill this in now/, 'floatPlans-editor-offline');
  await pressButton(page, 'Save');
  await captureAtText(page, /Can’t reach Sternlight. Check/, 'floatPlans-editor-save-failed');
  await pressButton(page, /Destination$/);
  await getField(page, 'Place or coordinates').fill('tiburon');
  await captureAtText(page, 'Search needs a signal', 'floatPlans-search-offline');

  await refusePlaceSearches(page);
  await updatePhone(page, { network: 'online' });
  await getField(page, 'Place or coordinates').fill('sausalito');
  await captureAtText(page, /too many searches/, 'floatPlans-search-refused');
});

test('the owner’s plans', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const owner = await createBoater(OWNER);
  const contacts = await Promise.all(
    ['Dana Wu', 'Maya Reyes'].map(displayName => createBoater({ displayName })),
  );
  const planReference = await storeFloatPlan(owner, contacts, { receiptUserIds: [contacts[0].id] });
  await storeFloatPlan(owner, contacts, {
    ...CLIPPER_COVE,
    state: 'draft',
    expectedReturnAt: Date.now() + 2 * DAY_MS,
  });
  await storeFloatPlan(owner, contacts, { state: 'returned', closedAt: Date.now() - 6 * DAY_MS });
  const page = await openPhone(owner, { gps: SAUSALITO });
  await captureAtText(page, /^Due back in/, 'floatPlans-map-chip');
  await openFloatPlans(page);
  await captureAtText(page, 'Your plan', 'floatPlans-list');
  await pressButton(page, /Draft$/);
  await captureAtText(page, /Nobody is watching yet/, 'floatPlans-draft');
  await pressButton(page, 'Back');
  await pressButton(page, /Returned$/);
  await captureAtText(page, 'The watch has ended.', 'floatPlans-returned');
  await pressButton(page, 'Back');

  await pressButton(page, /Active$/);
  await captureAtText(page, 'Watch confirmed', 'floatPlans-active');
  await captureAtText(page, 'Cancel plan', 'floatPlans-active-details');
  await planReference.update(buildOverdueFields());
  await captureAtText(page, /We alert your contacts every hour/, 'floatPlans-overdue-owner');
  await planReference.update({
    state: 'active',
    expectedReturnAt: Date.now() + 12 * MINUTE_MS,
    lastPosition: null,
    notifyUserIds: [],
  });
  await captureAtText(page, /^No contacts$/, 'floatPlans-no-contacts');
  await planReference.update({ notifyUserIds: [contacts[0].id] });
  await expect(getText(page, 'Watch confirmed')).toBeVisible();
  await updatePhone(page, { network: 'offline' });
  await pressButton(page, 'Add 1 hour');
  await captureAtText(page, 'Not sent yet', 'floatPlans-pending');
});

test('the contact’s plans', async ({ createBoater, openPhone }) => {
  const owner = await createBoater({ ...OWNER, displayName: LONG_NAME });
  const contact = await createBoater({ displayName: 'Dana Wu' });
  const page = await openPhone(contact, { permissions: { location: 'blocked' } });
  await openFloatPlans(page);
  await captureAtText(page, 'No float plans yet', 'floatPlans-locked');

  const planReference = await storeFloatPlan(owner, [contact], {
    notes: 'VHF on 16, flares and 4 life jackets.',
  });
  await pressButton(page, /Active$/);
  await captureAtText(page, /we alert you and show you/, 'floatPlans-watched');
  await pressButton(page, /^2 passengers/);
  await expect(getButton(page, 'Call Lee Park')).toBeVisible();
  await captureScreen(page, 'floatPlans-passengers');
  await pressButton(page, 'Close');
  await planReference.update({ expectedReturnAt: Date.now() - 20 * MINUTE_MS });
  await expect(getText(page, 'What to do')).toBeVisible();
  await updatePhone(page, { network: 'offline' });
  await captureAtText(page, 'Saved copy.', 'floatPlans-watched-offline');
  await updatePhone(page, { network: 'online' });

  await planReference.update(buildOverdueFields());
  await pressButton(page, 'Back');
  await captureAtText(page, /^Overdue$/, 'floatPlans-list-overdue');
  await pressButton(page, 'Back');
  await captureAtText(page, 'Maximiliana is overdue', 'floatPlans-trips-entry-overdue');
  await openTab(page, 'Crew');
  await captureAtText(page, 'Maximiliana is overdue', 'floatPlans-crew-card-overdue');
  await openTab(page, 'Alerts');
  await captureAtText(page, /^Overdue$/, 'floatPlans-alerts-overdue');
  await openTab(page, 'Map');
  await captureAtText(page, 'Maximiliana is overdue', 'floatPlans-map-chip-overdue');
  await pressFloatPlanChip(page);
  await captureAtText(page, /^Overdue$/, 'floatPlans-overdue');
  await captureAtText(page, /^Last position, /, 'floatPlans-overdue-position');
  await planReference.update({ state: 'returned', closedAt: Date.now(), lastPosition: null });
  await captureAtText(page, /no longer need to keep watch/, 'floatPlans-all-clear');
  await planReference.delete();
  await captureAtText(page, 'This plan is no longer available', 'floatPlans-unavailable');
  await updatePhone(page, { network: 'offline' });
  await captureAtText(page, 'Can’t load float plans', 'floatPlans-load-error');
});

test('an overdue skipper who shares a live position', async ({ area, createBoater, openPhone }) => {
  const [owner, contact] = [
    await createBoater(OWNER),
    await createBoater({ displayName: 'Dana Wu' }),
  ];
  await storeFloatPlan(owner, [contact], buildOverdueFields());
  await storeCrewPair(firestore, { user: owner, shareLocation: true }, { user: contact });
  await storePosition(owner, area);
  const page = await openPhone(contact, { permissions: { location: 'blocked' } });
  await pressFloatPlanChip(page);
  await captureAtText(page, /^Live$/, 'floatPlans-overdue-live');
});
