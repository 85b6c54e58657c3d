import {
  advanceTime,
  emitFixes,
  launchPhone,
  resetTrackingEnvironment,
  restartPhone,
  type TrackingPhone,
} from '../../../../tests/support/trackingHarness';

import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { LINK_MODES } from '../../../../tests/support/fakeTrackingServer';
import { queueTripPoints } from '../../../../tests/support/queueTripPoints';
import { listElapsedSeconds } from '../../../../tests/support/tripBuilders';
import { logWarning } from '../../../utils/log';
import { networkChanged, selectIsOffline } from '../../slices/connectivitySlice';
import { selectLatestToast } from '../../slices/toastSlice';
import {
  selectHasUnsentTrips,
  selectIsStorageFailing,
  selectPastTrips,
  selectQueuedPointCount,
  tripDeleted,
  tripEnded,
} from '../../slices/tripsSlice';
import { changeVisibility } from '../../thunks/sessionThunks';
import { startTrip } from '../../thunks/tripThunks';

const RETRY_DELAY_S = 10;

let server: ReturnType<typeof resetTrackingEnvironment>;
let phone: TrackingPhone;

function queueEndedTrip(pointCount: number) {
  const trip = queueTripPoints(phone.store, pointCount);
  phone.store.dispatch(tripEnded(Date.now()));
  return trip;
}

function listUploadedSeqs(tripId: string) {
  return Array.from(server.trips.get(tripId)?.points ?? [], point => point?.seq);
}

function listArchiveKeys() {
  return [...phone.services.storage.values.keys()].filter(key => key.includes('trackChunk'));
}

async function restoreLink() {
  server.linkMode = 'online';
  await advanceTime(RETRY_DELAY_S);
}

beforeEach(async () => {
  server = resetTrackingEnvironment();
  phone = await launchPhone();
});

describe('a trip that started and ended offline', () => {
  let tripId: string;

  beforeEach(async () => {
    server.linkMode = 'timeout';
    tripId = queueEndedTrip(500).id;
    await advanceTime(0);
  });

  it('is listed before it uploads', () => {
    expect(selectPastTrips(phone.store.getState())).toMatchObject([{ id: tripId }]);
  });

  it('uploads in one write per chunk', async () => {
    await restoreLink();

    expect(server.pointWriteSizes).toEqual([240, 240, 20]);
  });

  it('ends on the server with its totals', async () => {
    await restoreLink();

    expect(server.trips.get(tripId)?.trip).toMatchObject({ state: 'ended', pointCount: 500 });
  });

  it('gets a title from its place names', async () => {
    await restoreLink();

    expect(selectPastTrips(phone.store.getState())).toMatchObject([{ title: 'Around Ayala Cove' }]);
  });

  it('leaves no chunk on the device after it uploads', async () => {
    await restoreLink();

    expect(listArchiveKeys()).toEqual([]);
  });

  it('uploads no point if it is deleted first', async () => {
    phone.store.dispatch(tripDeleted(tripId));

    await restoreLink();

    expect(server.pointWriteSizes).toEqual([]);
  });

  it('tells the user when a chunk is missing from storage', async () => {
    phone.services.storage.values.delete(listArchiveKeys()[0]);

    await restoreLink();

    expect(selectLatestToast(phone.store.getState())?.message).toContain('missing');
  });
});

it('keeps a deletion across a restart', async () => {
  const trip = queueEndedTrip(20);
  await advanceTime(0);
  server.linkMode = 'timeout';
  phone.store.dispatch(tripDeleted(trip.id));
  await advanceTime(1);

  phone = await restartPhone(phone);
  await restoreLink();

  expect(server.trips.has(trip.id)).toBe(false);
});

it('waits for a pending visibility restriction', async () => {
  phone.store.dispatch(changeVisibility('hidden'));

  queueEndedTrip(20);
  await advanceTime(RETRY_DELAY_S);

  expect(server.trips.size).toBe(0);
});

it('resumes a 10,000-point upload after its third write fails', async () => {
  server.nextLinkModes = ['online', 'online', 'timeout'];

  const trip = queueEndedTrip(10_000);
  await advanceTime(RETRY_DELAY_S);

  expect(listUploadedSeqs(trip.id)).toEqual(range(10_000));
});

describe('with 20,000 queued points', () => {
  let tripId: string;

  beforeEach(async () => {
    server.linkMode = 'timeout';
    while (selectQueuedPointCount(phone.store.getState()) < 20_000) {
      tripId = queueTripPoints(phone.store, 250).id;
      await advanceTime(1);
    }
  });

  it('uploads every point after a restart', async () => {
    phone = await restartPhone(phone);

    await restoreLink();

    expect(listUploadedSeqs(tripId)).toEqual(range(20_000));
  });

  it('uses less than half of the 6 MB that Android allows', () => {
    expect([...phone.services.storage.values.values()].join('').length).toBeLessThan(3_000_000);
  });
});

describe('when the first queued points belong to a trip that another device deleted', () => {
  let deletedTripId: string;
  let laterTripId: string;

  beforeEach(async () => {
    deletedTripId = queueTripPoints(phone.store, 5).id;
    await advanceTime(0);
    phone.store.dispatch(networkChanged(false));
    queueEndedTrip(5);
    laterTripId = queueEndedTrip(20).id;
    server.trips.delete(deletedTripId);
    phone.store.dispatch(networkChanged(true));
    await advanceTime(0);
  });

  it('logs the dropped points', () => {
    expect(logWarning).toHaveBeenCalledWith(
      expect.stringContaining(`points 5 to 9 of trip ${deletedTripId}`),
      expect.anything(),
    );
  });

  it('does not list the deleted trip', () => {
    expect(selectPastTrips(phone.store.getState())).toMatchObject([{ id: laterTripId }]);
  });

  it('uploads the later trip', () => {
    expect(listUploadedSeqs(laterTripId)).toEqual(range(20));
  });
});

describe('when the network is connected but requests keep timing out', () => {
  beforeEach(async () => {
    server.linkMode = 'timeout';
    queueTripPoints(phone.store, 20);
    await advanceTime(10 * RETRY_DELAY_S);
  });

  it('drops no point', () => {
    expect(selectQueuedPointCount(phone.store.getState())).toBe(20);
  });

  it('reports the app as offline', () => {
    expect(selectIsOffline(phone.store.getState())).toBe(true);
  });
});

describe('when storage writes fail', () => {
  let tripId: string;
  let setItemSpy: jest.SpyInstance;

  beforeEach(async () => {
    // redux-persist logs each failure itself.
    jest.spyOn(console, 'error').mockImplementation();
    setItemSpy = jest
      .spyOn(phone.services.storage, 'setItem')
      .mockRejectedValue(new Error('Disk full'));
    server.linkMode = 'timeout';
    tripId = queueEndedTrip(300).id;
    await advanceTime(1);
  });

  it('reports the failure', () => {
    expect(selectIsStorageFailing(phone.store.getState())).toBe(true);
  });

  it('uploads the points from memory', async () => {
    await restoreLink();

    expect(listUploadedSeqs(tripId)).toEqual(range(300));
  });

  it('stores the points once storage works again', async () => {
    setItemSpy.mockRestore();
    await advanceTime(2 * RETRY_DELAY_S);

    phone = await restartPhone(phone);
    await restoreLink();

    expect(listUploadedSeqs(tripId)).toEqual(range(300));
  });

  it('clears the report once storage works again', async () => {
    setItemSpy.mockRestore();

    await advanceTime(2 * RETRY_DELAY_S);

    expect(selectIsStorageFailing(phone.store.getState())).toBe(false);
  });
});

it('delivers each point once and in order through random outages, lost responses and restarts', async () => {
  const leg = fc.record({
    linkMode: fc.constantFrom(...LINK_MODES),
    durationS: fc.integer({ min: 2, max: 70 }).map(pointCount => pointCount * 15),
    endsWithRestart: fc.boolean(),
  });
  const finalLinkModes = fc.array(fc.constantFrom(...LINK_MODES), { maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(
      fc.array(leg, { minLength: 1, maxLength: 10 }),
      finalLinkModes,
      async (legs, linkModes) => {
        phone.stopListeners();
        server = resetTrackingEnvironment();
        phone = await launchPhone();
        await phone.store.dispatch(startTrip('foreground'));

        for (const { linkMode, durationS, endsWithRestart } of legs) {
          server.linkMode = linkMode;
          await emitFixes(phone, durationS, { intervalS: 15 });
          phone = endsWithRestart ? await restartPhone(phone) : phone;
        }
        server.nextLinkModes = [...linkModes];
        phone.store.dispatch(tripEnded(Date.now()));
        while (selectHasUnsentTrips(phone.store.getState())) {
          await restoreLink();
          phone = await restartPhone(phone);
        }

        const [{ points }] = server.trips.values();
        const tripDurationS = sumBy(legs, ({ durationS }) => durationS);
        expect(listElapsedSeconds(points)).toEqual(range(0, tripDurationS, 15));
      },
    ),
    { seed: 20260610, numRuns: 20 },
  );
});
