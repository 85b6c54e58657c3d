import { noop } from 'es-toolkit';

import { createObservableValue } from '../../dev/fakes/observableValue';
import type { Position } from '../../domain/position/position';
import { RefusalError } from '../../domain/refusal';
import { SECOND_MS } from '../../domain/time';
import { getChunkIndex, type TrackPoint } from '../../domain/trips/track';
import type { Trip } from '../../domain/trips/trip';
import { ConnectionError } from '../../src/api/errors';
import * as placesApi from '../../src/api/placesApi';
import * as positionApi from '../../src/api/positionApi';
import * as tripsApi from '../../src/api/tripsApi';
import * as userApi from '../../src/api/userApi';

jest.mock('../../src/api/placesApi');
jest.mock('../../src/api/positionApi');
jest.mock('../../src/api/subscriptions');
jest.mock('../../src/api/tripsApi');
jest.mock('../../src/api/userApi');

const LATE_REQUEST_DELAY_MS = 25 * SECOND_MS;

/** In `lostResponse` and `lateRequest` the client sees a timeout, but the server applies the write. */
export const LINK_MODES = ['online', 'timeout', 'lostResponse', 'lateRequest'] as const;

interface StoredTrip {
  trip: Trip;
  /** Indexed by `seq`. */
  points: TrackPoint[];
}

/**
 * Implements the mocked position and trip API modules in memory. Import this module before any that
 * imports them. `tests/api/tripUploads.test.ts` checks the same behaviour against the emulator.
 */
export function createFakeTrackingServer() {
  const server = {
    linkMode: 'online' as (typeof LINK_MODES)[number],
    /** Modes of the next requests, which take precedence over `linkMode`. */
    nextLinkModes: [] as (typeof LINK_MODES)[number][],
    clockOffsetMs: 0,
    /** Every position stored since the last deletion, oldest first. */
    positions: [] as Position[],
    pointWriteSizes: [] as number[],
    trips: new Map<string, StoredTrip>(),
    /** Null makes the listener stale. */
    activeTrips: createObservableValue<Trip[] | null>([]),
  };

  async function handleRequest<Result>(applyRequest: () => Result) {
    const linkMode = server.nextLinkModes.shift() ?? server.linkMode;
    if (linkMode === 'online') {
      return applyRequest();
    }
    if (linkMode !== 'timeout') {
      const delayMs = linkMode === 'lateRequest' ? LATE_REQUEST_DELAY_MS : 0;
      new Promise(resolve => setTimeout(resolve, delayMs)).then(applyRequest).catch(noop);
    }
    throw new ConnectionError(linkMode);
  }

  function requireTrip(tripId: string) {
    const storedTrip = server.trips.get(tripId);
    if (!storedTrip) {
      throw new RefusalError('permission-denied', `Trip ${tripId} does not exist`);
    }
    return storedTrip;
  }

  const positions = jest.mocked(positionApi);
  const trips = jest.mocked(tripsApi);
  jest.mocked(userApi).fetchUser.mockImplementation(() => handleRequest(() => null));
  jest
    .mocked(placesApi)
    .lookUpPlaceName.mockImplementation(() => handleRequest(() => 'Ayala Cove'));
  positions.fetchServerTime.mockImplementation(() =>
    handleRequest(() => Date.now() + server.clockOffsetMs),
  );
  positions.storePosition.mockImplementation(async (_firebase, position) => {
    await handleRequest(() => server.positions.push(position));
  });
  positions.deletePosition.mockImplementation(async () => {
    await handleRequest(() => server.positions.splice(0));
  });
  trips.subscribeToActiveTrips.mockImplementation((_firebase, _userId, { onData, onStale }) =>
    server.activeTrips.subscribe(activeTrips => (activeTrips ? onData(activeTrips) : onStale?.())),
  );
  trips.fetchActiveTrips.mockImplementation(() =>
    handleRequest(() => server.activeTrips.getValue() ?? []),
  );
  trips.fetchTrack.mockImplementation((_firebase, { id }, firstChunkIndex = 0) =>
    handleRequest(() =>
      (server.trips.get(id)?.points ?? []).filter(
        ({ seq }) => getChunkIndex(seq) >= firstChunkIndex,
      ),
    ),
  );
  trips.storeTripStart.mockImplementation((_firebase, trip) =>
    handleRequest(() => {
      if (!server.trips.has(trip.id)) {
        server.trips.set(trip.id, { trip: { ...trip, state: 'active' }, points: [] });
      }
    }),
  );
  trips.storeTrackPoints.mockImplementation((_firebase, { id }, points) =>
    handleRequest(() => {
      points.forEach(point => (requireTrip(id).points[point.seq] = point));
      server.pointWriteSizes.push(points.length);
    }),
  );
  trips.storeTripEnd.mockImplementation((_firebase, trip) =>
    handleRequest(() => {
      requireTrip(trip.id).trip = trip;
    }),
  );
  trips.deleteTrip.mockImplementation(async (_firebase, tripId) => {
    await handleRequest(() => server.trips.delete(tripId));
  });
  return server;
}
