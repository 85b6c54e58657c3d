import {
  advanceTime,
  emitFixes,
  launchPhone,
  resetTrackingEnvironment,
  type TrackingPhone,
} from '../../../../tests/support/trackingHarness';

import { buildUser } from '../../../../tests/support/builders';
import {
  buildLocationFix,
  buildTrip,
  listElapsedSeconds,
} from '../../../../tests/support/tripBuilders';
import { buildSosAlert } from '../../../../tests/support/sosBuilders';
import { RefusalError } from '../../../../domain/refusal';
import { HOUR_MS } from '../../../../domain/time';
import { deletePosition, storePosition } from '../../../api/positionApi';
import { commandConfirmed, selectPendingCommands } from '../../slices/commandsSlice';
import { permissionsChecked } from '../../slices/deviceSlice';
import { selectClockErrorMs } from '../../slices/locationSlice';
import { userReceived } from '../../slices/sessionSlice';
import { activeAlertReceived, sosStarted } from '../../slices/sosSlice';
import { changeVisibility } from '../../thunks/sessionThunks';
import { startTrip } from '../../thunks/tripThunks';

const REFUSAL = new RefusalError('permission-denied', 'Refused by the rules');

let server: ReturnType<typeof resetTrackingEnvironment>;
let phone: TrackingPhone;

beforeEach(async () => {
  server = resetTrackingEnvironment();
  phone = await launchPhone();
});

it('uploads every 15 seconds while moving', async () => {
  await emitFixes(phone, 50);

  expect(listElapsedSeconds(server.positions)).toEqual([0, 15, 30, 45]);
});

it('uploads every 60 seconds at anchor', async () => {
  await emitFixes(phone, 130, { speedMps: 0 });

  expect(listElapsedSeconds(server.positions)).toEqual([0, 60, 120]);
});

it('uploads only the newest fix after an outage', async () => {
  server.linkMode = 'timeout';
  await emitFixes(phone, 300);

  server.linkMode = 'online';
  await advanceTime(3);

  expect(listElapsedSeconds(server.positions)).toEqual([295]);
});

it('keeps the live position when a fix from 103 minutes earlier arrives', async () => {
  await emitFixes(phone, 5);

  phone.services.location.emitFix(buildLocationFix(-103 * 60));
  await advanceTime(60);

  expect(listElapsedSeconds(server.positions)).toEqual([0]);
});

it('publishes the correct fix that follows one dated 2 hours ahead', async () => {
  phone.services.location.emitFix(buildLocationFix(7200));

  await emitFixes(phone, 5);

  expect(listElapsedSeconds(server.positions)).toEqual([0]);
});

describe('when the server refuses a position', () => {
  beforeEach(() => jest.mocked(storePosition).mockRejectedValueOnce(REFUSAL));

  it('drops it and continues at the next interval', async () => {
    await emitFixes(phone, 20);

    expect(listElapsedSeconds(server.positions)).toEqual([15]);
  });

  it('sends it again after the visibility has changed', async () => {
    await emitFixes(phone, 5);

    phone.store.dispatch(userReceived(buildUser({ visibility: 'crew' })));

    expect(server.positions).toMatchObject([{ visibility: 'crew' }]);
  });

  it('reports a device clock that is 2 hours ahead', async () => {
    server.clockOffsetMs = -2 * HOUR_MS;

    await emitFixes(phone, 5);

    expect(selectClockErrorMs(phone.store.getState())).toBe(2 * HOUR_MS);
  });

  it('clears that report when the clock is right again', async () => {
    server.clockOffsetMs = -2 * HOUR_MS;
    await emitFixes(phone, 5);

    server.clockOffsetMs = 0;
    await emitFixes(phone, 15);

    expect(selectClockErrorMs(phone.store.getState())).toBeNull();
  });
});

it('reports a device clock that is behind, although its positions are accepted', async () => {
  server.clockOffsetMs = HOUR_MS;

  await emitFixes(phone, 5);

  expect(selectClockErrorMs(phone.store.getState())).toBe(-HOUR_MS);
});

describe('while a visibility restriction is pending', () => {
  beforeEach(async () => {
    phone.store.dispatch(changeVisibility('hidden'));
    await emitFixes(phone, 30);
  });

  it('uploads nothing', () => {
    expect(server.positions).toEqual([]);
  });

  it('uploads with the new visibility once it is confirmed', () => {
    phone.store.dispatch(commandConfirmed(selectPendingCommands(phone.store.getState())[0]));

    expect(server.positions).toMatchObject([{ visibility: 'hidden' }]);
  });
});

describe('while another device has an active trip', () => {
  beforeEach(async () => {
    server.activeTrips.setValue([buildTrip()]);
    await emitFixes(phone, 30);
  });

  it('uploads nothing', () => {
    expect(server.positions).toEqual([]);
  });

  it('uploads when that trip ends', () => {
    server.activeTrips.setValue([]);

    expect(server.positions).toHaveLength(1);
  });

  it('uploads during an SOS from this device', () => {
    phone.store.dispatch(sosStarted('public', ''));

    expect(server.positions).toHaveLength(1);
  });
});

it('uploads nothing during an SOS from another device', async () => {
  phone.store.dispatch(activeAlertReceived({ alert: buildSosAlert(), now: Date.now() }));

  await emitFixes(phone, 30);

  expect(server.positions).toEqual([]);
});

describe('while the active trips of the account are unknown', () => {
  beforeEach(async () => {
    server.activeTrips.setValue(null);
    await emitFixes(phone, 30);
  });

  it('uploads nothing', () => {
    expect(server.positions).toEqual([]);
  });

  it('uploads after a reconnect, before the listener has recovered', async () => {
    phone.services.device.isNetworkConnected.setValue(false);

    phone.services.device.isNetworkConnected.setValue(true);
    await advanceTime(0);

    expect(server.positions).toHaveLength(1);
  });

  it('uploads during a trip on this device', async () => {
    await phone.store.dispatch(startTrip('foreground'));

    expect(server.positions).toMatchObject([{ tripId: expect.any(String) }]);
  });
});

describe('when the location permission is denied', () => {
  async function denyLocation() {
    phone.store.dispatch(permissionsChecked({ location: 'blocked' }));
    await advanceTime(0);
  }

  it('stops watching fixes', async () => {
    await denyLocation();

    expect(phone.services.location.getWatcherCount()).toBe(0);
  });

  it('deletes the position that this device published', async () => {
    await emitFixes(phone, 5);

    await denyLocation();

    expect(server.positions).toEqual([]);
  });

  it('leaves a position that another device published', async () => {
    await denyLocation();

    expect(deletePosition).not.toHaveBeenCalled();
  });
});
