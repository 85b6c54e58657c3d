import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Linking } from 'react-native';

import { createNativeDevice } from './nativeDevice';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-localize', () => ({ getCountry: () => 'NZ' }));

function emitAppState(state) {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

it('reports the current foreground state, then each change', () => {
  const handler = jest.fn();
  createNativeDevice().onForegroundChange(handler);

  emitAppState('background');
  emitAppState('active');

  expect(handler.mock.calls).toEqual([[true], [false], [true]]);
});

it('stays in the foreground under an iOS system prompt', () => {
  const handler = jest.fn();
  createNativeDevice().onForegroundChange(handler);

  emitAppState('inactive');

  expect(handler.mock.calls).toEqual([[true]]);
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const handler = jest.fn();
  createNativeDevice().onNetworkChange(handler);
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  listener({ isConnected });

  expect(handler).toHaveBeenCalledWith(expected);
});

it("disables NetInfo's reachability requests", () => {
  createNativeDevice();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('activates keep-awake again on return to the foreground', () => {
  createNativeDevice().setKeepAwake(true);

  emitAppState('background');
  emitAppState('active');

  expect(activateKeepAwake).toHaveBeenCalledTimes(2);
});

it('deactivates keep-awake', () => {
  createNativeDevice().setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

it('rejects a tel: URL on a device that cannot make calls', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));

  await expect(createNativeDevice().openUrl('tel:911')).rejects.toThrow('Unable to open URL');
});

it("returns the device's region", () => {
  expect(createNativeDevice().getCountryCode()).toBe('NZ');
});
