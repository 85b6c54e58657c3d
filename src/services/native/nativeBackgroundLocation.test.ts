import BackgroundGeolocation from 'react-native-background-geolocation';

import { createFakePermissions, DEFAULT_PERMISSIONS } from '../../../dev/fakes/fakePermissions';
import { createNativeBackgroundLocation } from './nativeBackgroundLocation';

jest.mock('@notifee/react-native', () => ({ AndroidImportance: {}, AndroidVisibility: {} }));
jest.mock('react-native-background-geolocation', () => ({
  __esModule: true,
  default: {
    ...jest.requireActual('@transistorsoft/background-geolocation-types'),
    ready: jest.fn(),
    setConfig: jest.fn(),
    start: jest.fn(),
    changePace: jest.fn(),
    stop: jest.fn(),
    destroyLocations: jest.fn(),
    onLocation: jest.fn(),
    registerHeadlessTask: jest.fn(),
  },
}));

const library = jest.mocked(BackgroundGeolocation);
const foregroundService = { start: jest.fn(), stop: jest.fn() };
const onFix = jest.fn();

const LOCATION_UNDER_SAIL = {
  timestamp: '2026-06-01T17:00:00.000Z',
  coords: { latitude: 41, longitude: -71, accuracy: 5, speed: 2.6, heading: -1 },
  activity: { type: 'still', confidence: 100 },
};

function createService(statuses = {}) {
  const permissions = createFakePermissions();
  permissions.statuses.setValue({
    ...DEFAULT_PERMISSIONS,
    backgroundLocation: 'granted',
    ...statuses,
  });
  return createNativeBackgroundLocation(permissions, foregroundService);
}

function emitLocation(location) {
  const [listener] = library.onLocation.mock.lastCall;
  listener(location);
}

function getCallIndex(mockFunction) {
  return mockFunction.mock.invocationCallOrder.at(-1);
}

beforeEach(() => {
  jest.resetAllMocks();
  library.ready.mockResolvedValue({ enabled: false });
  library.changePace.mockResolvedValue();
});

describe('start', () => {
  it('disables stop detection, so that fixes continue under sail with no phone motion', async () => {
    await createService().start('trip', onFix);

    expect(library.setConfig.mock.lastCall[0]).toMatchObject({
      activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
      geolocation: { distanceFilter: 0, pausesLocationUpdatesAutomatically: false },
    });
  });

  it('enters the moving state after the library has started', async () => {
    await createService().start('trip', onFix);

    expect(library.changePace).toHaveBeenCalledWith(true);
    expect(getCallIndex(library.changePace)).toBeGreaterThan(getCallIndex(library.start));
  });

  it('starts the foreground service', async () => {
    await createService().start('sos', onFix);

    expect(foregroundService.start).toHaveBeenCalledWith('sos');
  });

  it('tracks an SOS with only the while-in-use permission', async () => {
    await createService({ backgroundLocation: 'blocked' }).start('sos', onFix);

    expect(library.setConfig.mock.lastCall[0].geolocation.locationAuthorizationRequest).toBe(
      'WhenInUse',
    );
  });

  it('rejects a trip without the background permission', async () => {
    const service = createService({ backgroundLocation: 'requestable' });

    await expect(service.start('trip', onFix)).rejects.toThrow('backgroundLocation');
  });

  it('starts no foreground service without the location permission', async () => {
    await expect(createService({ location: 'blocked' }).start('sos', onFix)).rejects.toThrow();

    expect(foregroundService.start).not.toHaveBeenCalled();
  });

  it('keeps the foreground service for SOS retries when the library fails to start', async () => {
    library.start.mockRejectedValue(new Error('Invalid license'));

    await expect(createService().start('sos', onFix)).rejects.toThrow('Invalid license');

    expect(foregroundService.start).toHaveBeenCalled();
    expect(foregroundService.stop).not.toHaveBeenCalled();
  });

  it('calls ready once across several sessions', async () => {
    const service = createService();

    await service.start('trip', onFix);
    await service.stop();
    await service.start('sos', onFix);

    expect(library.ready).toHaveBeenCalledTimes(1);
  });
});

describe('fixes', () => {
  it('delivers a location whose motion activity is still', async () => {
    await createService().start('trip', onFix);

    emitLocation(LOCATION_UNDER_SAIL);

    expect(onFix).toHaveBeenCalledWith({
      lat: 41,
      lon: -71,
      accuracyM: 5,
      speedMps: 2.6,
      headingDeg: null,
      recordedAt: Date.parse(LOCATION_UNDER_SAIL.timestamp),
    });
  });

  it('ignores a provisional sample', async () => {
    await createService().start('trip', onFix);

    emitLocation({ ...LOCATION_UNDER_SAIL, sample: true });

    expect(onFix).not.toHaveBeenCalled();
  });

  it('delivers a headless location after Android has destroyed the activity', async () => {
    await createService().start('trip', onFix);
    const [runHeadlessTask] = library.registerHeadlessTask.mock.lastCall;

    await runHeadlessTask({ name: 'location', params: LOCATION_UNDER_SAIL });

    expect(onFix).toHaveBeenCalledTimes(1);
  });

  it('delivers nothing to the handler that a second start replaced', async () => {
    const service = createService();
    await service.start('trip', onFix);
    await service.start('sos', jest.fn());

    emitLocation(LOCATION_UNDER_SAIL);

    expect(onFix).not.toHaveBeenCalled();
  });
});

describe('stop', () => {
  it.each([
    ['stops the library', library.stop],
    ["deletes the library's stored locations", library.destroyLocations],
    ['stops the foreground service', foregroundService.stop],
  ])('%s', async (_title, expectedCall) => {
    const service = createService();
    await service.start('trip', onFix);

    await service.stop();

    expect(expectedCall).toHaveBeenCalledTimes(1);
  });

  it('drops a location that arrives afterwards', async () => {
    const service = createService();
    await service.start('trip', onFix);
    await service.stop();

    emitLocation(LOCATION_UNDER_SAIL);

    expect(onFix).not.toHaveBeenCalled();
  });

  it('runs after a start that is still in progress', async () => {
    const service = createService();

    await Promise.all([service.start('trip', onFix), service.stop()]);

    expect(getCallIndex(library.stop)).toBeGreaterThan(getCallIndex(library.changePace));
  });

  it('does not wait for the first fix', async () => {
    library.changePace.mockReturnValue(new Promise(() => {}));
    const service = createService();

    await Promise.all([service.start('trip', onFix), service.stop()]);

    expect(library.stop).toHaveBeenCalled();
  });

  it('stops the foreground service when the library fails to stop', async () => {
    library.stop.mockRejectedValue(new Error('Native failure'));

    await expect(createService().stop()).rejects.toThrow('Native failure');

    expect(foregroundService.stop).toHaveBeenCalled();
  });

  it('ends tracking that a killed process left enabled', async () => {
    library.ready.mockResolvedValue({ enabled: true });

    createService();
    await new Promise(setImmediate);

    expect(library.stop).toHaveBeenCalled();
  });
});
