import {
  advanceTime,
  emitFixes,
  launchPhone,
  resetTrackingEnvironment,
  restartPhone,
  type TrackingPhone,
} from '../../../../tests/support/trackingHarness';

import {
  buildLocationFix,
  buildMovingFix,
  listElapsedSeconds,
} from '../../../../tests/support/tripBuilders';
import { splitSegments } from '../../../../domain/trips/track';
import { METERS_PER_NAUTICAL_MILE } from '../../../../domain/units';
import { selectActiveTrip, tripEnded } from '../../slices/tripsSlice';
import { startTrip } from '../../thunks/tripThunks';

let server: ReturnType<typeof resetTrackingEnvironment>;
let phone: TrackingPhone;

function listUploadedSegments() {
  const [{ points }] = server.trips.values();
  return splitSegments(points).map(listElapsedSeconds);
}

beforeEach(async () => {
  server = resetTrackingEnvironment();
  phone = await launchPhone();
  await phone.store.dispatch(startTrip('foreground'));
});

it('keeps the screen awake during a trip', () => {
  expect(phone.services.device.isKeptAwake.getValue()).toBe(true);
});

it('lets the screen sleep after the trip', () => {
  phone.store.dispatch(tripEnded(Date.now()));

  expect(phone.services.device.isKeptAwake.getValue()).toBe(false);
});

it('leaves out a first fix that is 2 hours old and 20 km away', async () => {
  phone.services.location.emitFix(buildLocationFix(-7200, { lat: 41.18 }));

  await emitFixes(phone, 20);

  expect(listUploadedSegments()).toEqual([[0, 15]]);
});

it('keeps the track in order when an earlier fix arrives late', async () => {
  await emitFixes(phone, 20);

  phone.services.location.emitFix(buildMovingFix(7));
  await emitFixes(phone, 15);

  expect(listUploadedSegments()).toEqual([[0, 15, 30]]);
});

describe('after the app was in the background for a minute', () => {
  beforeEach(async () => {
    await emitFixes(phone, 20);
    phone.services.device.isForeground.setValue(false);
    await advanceTime(60);
    phone.services.device.isForeground.setValue(true);
    await emitFixes(phone, 20);
  });

  it('has a gap in the track', () => {
    expect(listUploadedSegments()).toEqual([
      [0, 15],
      [80, 95],
    ]);
  });

  it('counts no distance for the gap', () => {
    const { distanceNm } = selectActiveTrip(phone.store.getState())!;

    expect(distanceNm * METERS_PER_NAUTICAL_MILE).toBeCloseTo(30 * 2.6, 0);
  });
});

describe('after a restart', () => {
  beforeEach(async () => {
    await emitFixes(phone, 20);
    phone = await restartPhone(phone);
  });

  it('resumes the trip after a gap', async () => {
    await emitFixes(phone, 20);

    expect(listUploadedSegments()).toEqual([
      [0, 15],
      [20, 35],
    ]);
  });

  it('ignores the last fix when the device delivers it again', async () => {
    phone.services.location.emitFix(buildMovingFix(15));

    await emitFixes(phone, 20);

    expect(listUploadedSegments().flat()).toEqual([0, 15, 20, 35]);
  });
});
