import {
  advanceTime,
  emitFixes,
  launchPhone,
  resetTrackingEnvironment,
  restartPhone,
  type TrackingPhone,
} from '../../../../tests/support/trackingHarness';

import { range, uniq } from 'es-toolkit';

import { listElapsedSeconds } from '../../../../tests/support/tripBuilders';
import { getChunkIndex } from '../../../../domain/trips/track';
import { storeTrackPoints } from '../../../api/tripsApi';
import { tripEnded } from '../../slices/tripsSlice';
import { startTrip } from '../../thunks/tripThunks';

const POINT_INTERVAL_S = 15;
const POINT_SPACING_M = 39;

let server: ReturnType<typeof resetTrackingEnvironment>;
let phone: TrackingPhone;

function recordPoints(pointCount: number) {
  return emitFixes(phone, pointCount * POINT_INTERVAL_S, { intervalS: POINT_INTERVAL_S });
}

async function uploadWithoutStorageAndRestart(pointCount: number) {
  jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  await recordPoints(pointCount);
  phone = await restartPhone(phone);
}

async function endTrip() {
  server.linkMode = 'online';
  phone.store.dispatch(tripEnded(Date.now()));
  await advanceTime(30);
  const [storedTrip] = server.trips.values();
  return storedTrip;
}

function listPointTimes(pointCount: number) {
  return range(0, pointCount * POINT_INTERVAL_S, POINT_INTERVAL_S);
}

describe('a trip that resumes from storage that lacks its last 10 uploaded points', () => {
  beforeEach(async () => {
    // redux-persist logs each failure itself.
    jest.spyOn(console, 'error').mockImplementation();
    server = resetTrackingEnvironment();
    phone = await launchPhone();
    await phone.store.dispatch(startTrip('foreground'));
    await recordPoints(5);
    // These are stored as queued, and upload while storage is failing.
    server.linkMode = 'timeout';
    await recordPoints(5);
    server.linkMode = 'online';
    await uploadWithoutStorageAndRestart(10);
  });

  it('appends new points after the uploaded ones', async () => {
    await recordPoints(5);

    expect(listElapsedSeconds((await endTrip()).points)).toEqual(listPointTimes(25));
  });

  it('appends them after a second restart without a signal', async () => {
    server.linkMode = 'timeout';
    await recordPoints(15);
    phone = await restartPhone(phone);

    expect(listElapsedSeconds((await endTrip()).points)).toEqual(listPointTimes(35));
  });

  it('appends them after a second storage failure', async () => {
    await recordPoints(5);
    await uploadWithoutStorageAndRestart(5);
    await recordPoints(5);

    expect(listElapsedSeconds((await endTrip()).points)).toEqual(listPointTimes(35));
  });

  it('counts the uploaded points in its totals', async () => {
    expect((await endTrip()).trip).toMatchObject({
      pointCount: 20,
      distanceNm: expect.closeTo((19 * POINT_SPACING_M) / 1852, 3),
    });
  });

  it('keeps each write within one chunk', async () => {
    server.linkMode = 'timeout';
    await recordPoints(240);
    jest.mocked(storeTrackPoints).mockClear();

    await endTrip();

    const chunkIndexes = jest
      .mocked(storeTrackPoints)
      .mock.calls.map(([, , points]) => uniq(points.map(({ seq }) => getChunkIndex(seq))));
    expect(chunkIndexes).toEqual([[0], [1], [1]]);
  });
});
