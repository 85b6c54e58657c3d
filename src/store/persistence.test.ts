import { advanceTime, resetTrackingEnvironment } from '../../tests/support/trackingHarness';

import { mapValues } from 'es-toolkit';

import { closeFloatPlanEndpoint } from '../../domain/floatPlans/endpoints';
import { acknowledgeSosEndpoint, syncSosEndpoint } from '../../domain/sos/sosEndpoints';
import { setVisibilityEndpoint } from '../../domain/user/user';
import { createTestServices } from '../../tests/support/testRuntime';
import { callFunction } from '../api/request';
import { sendSosRequest } from '../api/sosApi';
import { deleteTrip } from '../api/tripsApi';
// Phones hold this format. Never edit the fixture: add a migration, and a fixture for the new version.
import { slices, trackChunks } from './fixtures/storageVersion1.json';
import { startCommandsListeners } from './listeners/commandsListeners';
import { startSosUploads } from './listeners/sosUploads';
import { startTrackingListeners } from './listeners/trackingListeners';
import { selectIsOnboarded } from './slices/sessionSlice';
import { selectActiveTrip } from './slices/tripsSlice';
import { createRuntime, type AppStore } from './store';

jest.mock('../api/request');
jest.mock('../api/sosApi');

/** redux-persist serializes each field of a slice, and then the slice. */
function serializeSlice(slice: object) {
  const fields = { ...slice, _persist: { version: 1, rehydrated: true } };
  return JSON.stringify(mapValues(fields, value => JSON.stringify(value)));
}

function openVersion1Storage() {
  const services = createTestServices();
  const { values } = services.storage;
  Object.entries(slices).forEach(([key, slice]) => values.set(key, serializeSlice(slice)));
  Object.entries(trackChunks).forEach(([key, points]) => values.set(key, JSON.stringify(points)));
  return createRuntime(services);
}

describe('a launch from storage in format version 1', () => {
  let server: ReturnType<typeof resetTrackingEnvironment>;
  let store: AppStore;

  beforeEach(async () => {
    server = resetTrackingEnvironment();
    jest.mocked(sendSosRequest).mockReturnValue(new Promise(() => {}));
    const context = { ...(await openVersion1Storage()), userId: 'owner' };
    store = context.store;
    startSosUploads(context);
    startCommandsListeners(context);
    startTrackingListeners(context);
    await advanceTime(0);
  });

  it('keeps the user signed in', () => {
    expect(selectIsOnboarded(store.getState())).toBe(true);
  });

  it('sends the unsent SOS with the last fix', () => {
    const [, request] = jest.mocked(sendSosRequest).mock.lastCall!;

    expect(syncSosEndpoint.inputSchema.parse(request)).toMatchObject({
      ...slices['account:sos'].own.request,
      fix: { lat: 41.01, lon: -70.99907, ageMs: 30_000 },
    });
  });

  it.each([
    { index: 0, endpoint: setVisibilityEndpoint },
    { index: 1, endpoint: closeFloatPlanEndpoint },
    { index: 2, endpoint: acknowledgeSosEndpoint },
  ])('sends the pending $endpoint.name command', ({ index, endpoint }) => {
    const [, name, input] = jest.mocked(callFunction).mock.calls[index];

    expect({ name, input: endpoint.inputSchema.parse(input) }).toMatchObject({
      name: endpoint.name,
      input: slices['account:commands'].pending[index].input,
    });
  });

  it('uploads the archived points of the ended trip', () => {
    expect(server.trips.get('ended-trip')?.points).toMatchObject(
      trackChunks['account:trackChunk:ended-trip:0'],
    );
  });

  it('uploads the totals of the ended trip', () => {
    expect(server.trips.get('ended-trip')?.trip).toMatchObject({
      state: 'ended',
      distanceNm: 0.042,
      maxSpeedMph: 5.8,
      pointCount: 3,
    });
  });

  it('resumes the active trip', () => {
    expect(selectActiveTrip(store.getState())).toMatchObject(
      slices['account:trips'].localTrips[1].trip,
    );
  });

  it('uploads the queued points of the active trip', () => {
    expect(server.trips.get('active-trip')?.points).toMatchObject(
      slices['account:trips'].localTrips[1].recentPoints,
    );
  });

  it('sends the pending trip deletion', () => {
    expect(deleteTrip).toHaveBeenCalledWith(expect.anything(), 'deleted-trip');
  });
});
