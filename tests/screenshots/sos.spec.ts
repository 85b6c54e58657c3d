import type { FakeNotification } from '../../dev/fakes/fakeNotifications';
import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import { MINUTE_MS } from '../../domain/time';
import type { User } from '../../domain/user/user';
import { acknowledgeSos } from '../../functions/src/sos/acknowledgeSos';
import { endSosAlerts } from '../../functions/src/sos/sosJobs';
import { deleteSosData } from '../../functions/src/sos/userData';
import {
  firestore,
  getButton,
  getField,
  getText,
  openTab,
  pressButton,
  serverContext,
  storePosition,
  test as baseTest,
  updatePhone,
  waitForPosition,
} from '../e2e/support';
import { storeFloatPlan } from '../e2e/support/floatPlans';
import { choosePrivateSos, completeSosHold, getHoldButton, sendSosAs } from '../e2e/support/sos';
import { startTrip } from '../e2e/support/trips';
import { LAPSED_PLAN, PLUS_PLAN } from '../support/builders';
import { captureScreen } from './captureScreen';
import { createCrewScene, createPhotoUrl, LONG_NAMES } from './crewScene';
import { BAY_LOCK } from './locks';
import { stallNewListeners } from './stallNewListeners';
import { deleteWeatherScene, storeWeatherScene } from './weatherScene';

/** San Pablo Strait. */
const SENDER_COORDINATES = { lat: 37.966, lon: -122.44 };
const RESPONDER_COORDINATES = { lat: 37.988, lon: -122.415 };
const NOTE = 'Engine out, drifting toward rocks';

const test = baseTest.extend({
  createBoater: async ({ createBoater }, provide) => {
    const users: User[] = [];
    await provide(async overrides => {
      const user = await createBoater(overrides);
      users.push(user);
      return user;
    });
    await Promise.all(users.map(({ id }) => deleteSosData(serverContext, id)));
  },
});

test.afterEach(deleteWeatherScene);

async function getAlertReference(sender: User) {
  const alerts = await firestore.collection('sosAlerts').where('senderId', '==', sender.id).get();
  return alerts.docs[0].ref;
}

async function expireAlert(sender: User) {
  await (await getAlertReference(sender)).update({ expiresAt: Date.now() });
  await endSosAlerts(serverContext, Date.now());
}

test('a public SOS', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const sender = await createBoater();
  const responder = await createBoater({ displayName: 'Priya Nair' });
  await storePosition(responder, RESPONDER_COORDINATES);
  await storePosition(await createBoater({ displayName: 'Ken Tanaka' }), { lat: 38, lon: -122.41 });
  const page = await openPhone(sender, { gps: SENDER_COORDINATES });
  await getButton(page, /^Nearby boats: \d/).waitFor();
  await pressButton(page, 'SOS');
  await getField(page, 'Note').fill(NOTE);
  await captureScreen(page, 'sos-sheet');

  await getHoldButton(page).hover();
  await page.mouse.down();
  await getText(page, /^[12]\s*Keep holding$/).waitFor();
  await page.screenshot({ path: 'screenshots/sos-sheet-holding.light.430.png' });
  await getText(page, 'Nobody has acknowledged yet').waitFor();
  await page.mouse.up();
  const input = { alertId: (await getAlertReference(sender)).id };
  await acknowledgeSos(serverContext, { userId: responder.id, input, now: Date.now() });
  await getText(page, 'Priya acknowledged').waitFor();
  await captureScreen(page, 'sos-own-acknowledged');

  await pressButton(page, 'Show map');
  await captureScreen(page, 'sos-bar-map');
  await pressButton(page, 'Map layers');
  await pressButton(page, 'I’m safe');
  await captureScreen(page, 'sos-bar-confirm-above-sheet');

  await pressButton(page, 'Not yet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Open your SOS');
  await updatePhone(page, { network: 'offline' });
  await getText(page, 'No signal. Last sent').waitFor({ timeout: MINUTE_MS });
  await captureScreen(page, 'sos-own-disconnected');
  await pressButton(page, 'I’m safe');
  await pressButton(page, 'Yes, I’m safe');
  await captureScreen(page, 'sos-bar-resolving');
});

test('an SOS that reaches nobody', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const sender = await createBoater({ ...LONG_NAMES, ...PLUS_PLAN });
  const page = await openPhone(sender, { gps: null });
  await choosePrivateSos(page);
  await getText(page, 'No trusted contacts yet').waitFor();
  await captureScreen(page, 'sos-sheet-no-contacts');

  await pressButton(page, 'Use Public');
  await updatePhone(page, { network: 'offline' });
  await completeSosHold(page);
  await captureScreen(page, 'sos-own-undelivered');
  await updatePhone(page, { network: 'online' });
  await getText(page, 'Waiting for your position').waitFor();
  await captureScreen(page, 'sos-own-no-fix');
  await updatePhone(page, { gps: { ...SENDER_COORDINATES, speedMph: 0, headingDeg: 0 } });
  await getText(page, 'Nobody on Sternlight is in range').waitFor();
  await captureScreen(page, 'sos-own-nobody-in-range');
  await expireAlert(sender);
  await getText(page, 'Public SOS expired').waitFor();
  await captureScreen(page, 'sos-own-expired');
});

test('a private SOS', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const [sender, contact] = await Promise.all([createBoater(PLUS_PLAN), createBoater()]);
  await storeCrewPair(firestore, { user: sender, trustedContact: true }, { user: contact });
  const page = await openPhone(sender, { gps: SENDER_COORDINATES });
  await choosePrivateSos(page);
  await completeSosHold(page);
  await getText(page, 'Nobody has acknowledged yet').waitFor();
  await captureScreen(page, 'sos-own-private');
});

test('a refused private SOS', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const [sender, contact] = await Promise.all([createBoater(PLUS_PLAN), createBoater()]);
  await storeCrewPair(firestore, { user: sender, trustedContact: true }, { user: contact });
  const page = await openPhone(sender, { gps: SENDER_COORDINATES });
  await choosePrivateSos(page);
  await firestore.doc(`users/${sender.id}`).update(LAPSED_PLAN);
  await completeSosHold(page);
  await getText(page, 'Your SOS was not accepted.').waitFor();
  await captureScreen(page, 'sos-own-refused');

  await pressButton(page, 'Make it public');
  await captureScreen(page, 'sos-make-public');
});

test('an incoming public SOS', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const [sender, responder] = await Promise.all([createBoater(), createBoater()]);
  const gps = { ...RESPONDER_COORDINATES, speedMph: 5, headingDeg: 222 };
  const page = await openPhone(responder, { gps });
  await waitForPosition(responder);
  await storePosition(sender, SENDER_COORDINATES);
  const alert = await sendSosAs(sender, SENDER_COORDINATES, { note: NOTE });
  await getText(page, 'Bearing (true)').waitFor();
  await captureScreen(page, 'sos-incoming');

  await updatePhone(page, { network: 'offline' });
  await pressButton(page, 'Acknowledge');
  await captureScreen(page, 'sos-incoming-offline');
  await updatePhone(page, { network: 'online' });
  await getText(page, 'Sent to Sam').waitFor();
  await captureScreen(page, 'sos-incoming-acknowledged');
  await pressButton(page, 'Navigate');
  await captureScreen(page, 'sos-incoming-map');
  await storeWeatherScene();
  await openTab(page, 'Alerts');
  await getText(page, /checked \d/i).waitFor();
  await captureScreen(page, 'sos-incoming-alerts-tab');

  await pressButton(page, /^Sam Carter needs help/);
  await sendSosAs(sender, SENDER_COORDINATES, { alertId: alert.id, state: 'resolved' });
  await getText(page, 'No help is needed').waitFor();
  await captureScreen(page, 'sos-incoming-resolved');
  await deleteSosData(serverContext, sender.id);
  await getText(page, 'no longer available').waitFor();
  await captureScreen(page, 'sos-incoming-unavailable');
});

test('an incoming SOS that does not load', async ({ area, createBoater, openPhone }) => {
  const [sender, responder] = await Promise.all([createBoater(), createBoater()]);
  const page = await openPhone(responder);
  await getButton(page, 'Nearby boats: 0').waitFor();
  await waitForPosition(responder);
  await stallNewListeners(page);
  const alert = await sendSosAs(sender, area);
  await page.evaluate(id => {
    const target = { type: 'incomingSos', id } as const;
    window.simulatedPhone.fakes.notifications.pressNotification({ id, target } as FakeNotification);
  }, alert.id);
  await getText(page, 'Loading the SOS…').waitFor();
  await captureScreen(page, 'sos-incoming-loading');

  await updatePhone(page, { network: 'offline' });
  await getText(page, 'Can’t load this SOS').waitFor();
  await captureScreen(page, 'sos-incoming-not-loaded');
});

test('an incoming private SOS ashore', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const boatPhotoUrl = await createPhotoUrl();
  const sender = await createBoater({ ...LONG_NAMES, ...PLUS_PLAN, boatPhotoUrl });
  const contact = await createBoater();
  await storeCrewPair(firestore, { user: sender, trustedContact: true }, { user: contact });
  const page = await openPhone(contact, { permissions: { location: 'blocked' } });
  await getText(page, 'Emergency?').waitFor();
  await captureScreen(page, 'sos-guidance-map');
  await pressButton(page, 'Mayday call');
  await captureScreen(page, 'sos-guidance');
  await pressButton(page, 'Back');

  const request = { kind: 'private', note: NOTE } as const;
  const alert = await sendSosAs(sender, SENDER_COORDINATES, { ...request, fix: null });
  await getText(page, 'needs help').waitFor();
  await captureScreen(page, 'sos-incoming-no-position');
  const fix = { ...SENDER_COORDINATES, accuracyM: 5, ageMs: 9 * MINUTE_MS };
  await sendSosAs(sender, SENDER_COORDINATES, { ...request, alertId: alert.id, revision: 2, fix });
  await getText(page, 'Latitude').waitFor();
  await captureScreen(page, 'sos-incoming-private');
  await expireAlert(sender);
  await getText(page, 'no all-clear').waitFor();
  await captureScreen(page, 'sos-incoming-expired');
});

test('an SOS from another device', BAY_LOCK, async ({ createBoater, openPhone }) => {
  const sender = await createBoater();
  await sendSosAs(sender, SENDER_COORDINATES, { note: NOTE });
  const page = await openPhone(sender, { gps: SENDER_COORDINATES });
  await pressButton(page, 'Open your SOS');
  await captureScreen(page, 'sos-own-other-device');
});

test(
  'an own and an incoming SOS offline, with a trip and a float plan',
  BAY_LOCK,
  async ({ createBoater, openPhone }) => {
    const user = await createCrewScene(createBoater, RESPONDER_COORDINATES);
    await storeFloatPlan(user, [await createBoater()]);
    const page = await openPhone(user, { gps: RESPONDER_COORDINATES });
    await getButton(page, '2 crew live').waitFor();
    await startTrip(page);
    await waitForPosition(user);
    await sendSosAs(await createBoater({ displayName: 'Ken Tanaka' }), SENDER_COORDINATES);
    await pressButton(page, 'Close');
    await updatePhone(page, { network: 'offline' });
    await pressButton(page, 'SOS');
    await completeSosHold(page);
    await pressButton(page, 'Show map');
    await captureScreen(page, 'sos-combined-map');

    await getButton(page, /^Maya Reyes, crew/).press('Enter');
    await page.getByRole('heading', { name: 'Maya Reyes' }).click();
    await captureScreen(page, 'sos-combined-card');
  },
);
