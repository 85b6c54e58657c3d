import Geolocation from '@react-native-community/geolocation';

import { setPlatform } from '../../../tests/support/nativePlatform';
import { createNativeLocation, WATCH_RESTART_DELAY_MS } from './nativeLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const COORDINATES = { latitude: 41, longitude: -71, accuracy: 5, speed: 2.6, heading: 90 };

function startWatch() {
  const onFix = jest.fn();
  const onError = jest.fn();
  const unsubscribe = createNativeLocation().watchFixes(onFix, onError);
  const [emitPosition, emitError, options] = jest.mocked(Geolocation.watchPosition).mock.lastCall;
  return { onFix, onError, unsubscribe, emitPosition, emitError, options };
}

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

it('converts a position to a fix with an integer time', () => {
  const { emitPosition, onFix } = startWatch();

  emitPosition({ coords: COORDINATES, timestamp: 5000.4 });

  expect(onFix).toHaveBeenCalledWith({
    lat: 41,
    lon: -71,
    accuracyM: 5,
    speedMps: 2.6,
    headingDeg: 90,
    recordedAt: 5000,
  });
});

it.each([
  ['ios', -1, -1, { speedMps: null, headingDeg: null }],
  ['ios', 0, 0, { speedMps: 0, headingDeg: 0 }],
  ['android', 0, 0, { speedMps: null, headingDeg: null }],
  ['android', 0, 45, { speedMps: 0, headingDeg: 45 }],
  ['android', 3, 0, { speedMps: 3, headingDeg: null }],
] as const)('on %s, reads speed %d and heading %d as %j', (os, speed, heading, expected) => {
  setPlatform(os);
  const { emitPosition, onFix } = startWatch();

  emitPosition({ coords: { ...COORDINATES, speed, heading }, timestamp: 0 });

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining(expected));
});

it('watches with high accuracy and no distance filter', () => {
  expect(startWatch().options).toMatchObject({ enableHighAccuracy: true, distanceFilter: 0 });
});

it("disables the library's permission prompt", () => {
  createNativeLocation();

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

it("converts the library's error object to an Error", () => {
  const { emitError, onError } = startWatch();

  emitError({ code: 2, message: 'No provider' });

  expect(onError).toHaveBeenCalledWith(new Error('Geolocation error 2: No provider'));
});

it('clears the watch on unsubscribe', () => {
  startWatch().unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

describe('after an error', () => {
  let watch;

  beforeEach(() => {
    watch = startWatch();
    watch.emitError({ code: 2, message: 'Location not available' });
  });

  it('restarts the watch', () => {
    jest.advanceTimersByTime(WATCH_RESTART_DELAY_MS);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('does not restart a watch that delivers a fix', () => {
    watch.emitPosition({ coords: COORDINATES, timestamp: 0 });

    jest.advanceTimersByTime(WATCH_RESTART_DELAY_MS);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  it('does not restart after unsubscribe', () => {
    watch.unsubscribe();

    jest.advanceTimersByTime(WATCH_RESTART_DELAY_MS);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });
});
