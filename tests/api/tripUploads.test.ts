import { range } from 'es-toolkit';

import { RefusalError } from '../../domain/refusal';
import { markTripEnded } from '../../domain/trips/trip';
import {
  fetchTrack,
  fetchTripPage,
  storeTrackPoints,
  storeTripEnd,
  storeTripStart,
} from '../../src/api/tripsApi';
import { startConnectivityListeners } from '../../src/store/listeners/connectivityListeners';
import { startTripUploads } from '../../src/store/listeners/tracking/tripUploads';
import { selectIsOffline } from '../../src/store/slices/connectivitySlice';
import { selectQueuedPointCount } from '../../src/store/slices/tripsSlice';
import { combineSubscriptions } from '../../src/utils/subscription';
import { createUserWithLogin, firestore } from '../e2e/support/backend';
import { NOW } from '../support/builders';
import { openEmulatorPhone, waitForState, type EmulatorPhone } from '../support/emulatorPhone';
import { queueTripPoints } from '../support/queueTripPoints';
import { buildTrack, buildTrip } from '../support/tripBuilders';

let phone: EmulatorPhone;
let firebase: EmulatorPhone['services']['firebase'];

beforeEach(async () => {
  phone = await openEmulatorPhone(await createUserWithLogin());
  firebase = phone.services.firebase;
});
afterEach(() => phone.close());
afterAll(() => firestore.terminate());

it('stores 20 points once when their write is repeated after a lost response', async () => {
  const trip = buildTrip({ userId: phone.userId });
  const points = buildTrack(20);
  await storeTripStart(firebase, trip);

  await storeTrackPoints(firebase, trip, points);
  await storeTrackPoints(firebase, trip, points);

  expect(await fetchTrack(firebase, trip)).toEqual(points);
});

it('keeps the track whole and in order when an earlier write arrives last', async () => {
  const trip = buildTrip({ userId: phone.userId });
  const points = buildTrack(20);
  await storeTripStart(firebase, trip);

  await storeTrackPoints(firebase, trip, points.slice(10));
  await storeTrackPoints(firebase, trip, points.slice(0, 10));

  expect(await fetchTrack(firebase, trip)).toEqual(points);
});

it('refuses the end of a trip that does not exist', async () => {
  const trip = markTripEnded(buildTrip({ userId: phone.userId }), NOW);

  await expect(storeTripEnd(firebase, trip)).rejects.toThrow(RefusalError);
});

it('reads the trips that started before a given time, newest first', async () => {
  for (const index of range(3)) {
    await storeTripStart(
      firebase,
      buildTrip({ id: `trip-${index}`, userId: phone.userId, startedAt: NOW + index }),
    );
  }

  const trips = await fetchTripPage(firebase, phone.userId, NOW + 2);

  expect(trips.map(({ id }) => id)).toEqual(['trip-1', 'trip-0']);
});

it('uploads a backlog after an outage that the operating system does not report', async () => {
  phone.proxy.setMode('offline');
  const stopListeners = combineSubscriptions([
    startConnectivityListeners(phone),
    startTripUploads(phone),
  ]);
  const trip = queueTripPoints(phone.store, 500);
  await waitForState(phone.store, selectIsOffline);

  phone.proxy.setMode('online');
  await waitForState(phone.store, state => selectQueuedPointCount(state) === 0);
  stopListeners();

  expect((await fetchTrack(firebase, trip)).map(({ seq }) => seq)).toEqual(range(500));
});
