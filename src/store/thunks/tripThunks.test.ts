import { range } from 'es-toolkit';

import { NOW } from '../../../tests/support/builders';
import { queueTripPoints } from '../../../tests/support/queueTripPoints';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { buildTrack, buildTrip } from '../../../tests/support/tripBuilders';
import { formatCoordinates } from '../../../domain/format/coordinates';
import { TRIP_PAGE_SIZE } from '../../../domain/trips/trip';
import { lookUpPlaceName } from '../../api/placesApi';
import { fetchTrack, fetchTripPage, storeTripEnd, storeTripTitle } from '../../api/tripsApi';
import { selectPastTrips, tripUploaded } from '../slices/tripsSlice';
import {
  assignTripTitle,
  endRemoteTrip,
  endTripBeforeSignOut,
  loadTripHistory,
} from './tripThunks';

jest.mock('../../api/placesApi');
jest.mock('../../api/tripsApi');

function buildEndedTrip(index: number) {
  return buildTrip({ id: `trip-${index}`, state: 'ended', startedAt: NOW - index, endedAt: NOW });
}

afterEach(() => jest.resetAllMocks());

it('appends the next page of trips to the first', async () => {
  const { store } = await createTestRuntime();
  const trips = range(25).map(buildEndedTrip);
  jest
    .mocked(fetchTripPage)
    .mockImplementation(async (_firebase, _userId, startedBefore) =>
      trips.filter(trip => trip.startedAt < (startedBefore ?? Infinity)).slice(0, TRIP_PAGE_SIZE),
    );

  await store.dispatch(loadTripHistory('first'));
  await store.dispatch(loadTripHistory('next'));

  expect(selectPastTrips(store.getState())).toEqual(trips);
});

it('keeps a trip whose upload completes while a page is loading', async () => {
  const { store } = await createTestRuntime();
  const trip = buildEndedTrip(0);
  jest.mocked(fetchTripPage).mockResolvedValueOnce([]).mockResolvedValue([trip]);

  const request = store.dispatch(loadTripHistory('first'));
  store.dispatch(tripUploaded(trip));
  await request;

  expect(selectPastTrips(store.getState())).toEqual([trip]);
});

it('does not title a trip in open water with coordinates', async () => {
  const { store } = await createTestRuntime();
  jest
    .mocked(lookUpPlaceName)
    .mockImplementation(async (_firebase, point) => formatCoordinates(point));

  await store.dispatch(assignTripTitle(buildEndedTrip(0), buildTrack(5)));

  expect(storeTripTitle).not.toHaveBeenCalled();
});

it('ends the trip of another device with the totals of its uploaded points', async () => {
  const { store } = await createTestRuntime();
  const points = buildTrack(96);
  jest.mocked(fetchTrack).mockResolvedValue(points);

  await store.dispatch(endRemoteTrip(buildTrip()));

  expect(selectPastTrips(store.getState())).toMatchObject([
    { endedAt: points[95].recordedAt, distanceNm: expect.closeTo(2), maxSpeedMph: 5.8 },
  ]);
});

it('ends the active trip on the server before sign-out', async () => {
  const { store } = await createTestRuntime();
  const { id } = queueTripPoints(store, 5);

  await store.dispatch(endTripBeforeSignOut());

  expect(jest.mocked(storeTripEnd).mock.lastCall?.[1]).toMatchObject({ id, state: 'ended' });
});
