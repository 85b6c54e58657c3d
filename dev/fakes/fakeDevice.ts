import type { DeviceService } from '../../src/services/device';
import { createObservableValue, type ObservableValue } from './observableValue';

export interface FakeDevice extends DeviceService {
  isNetworkConnected: ObservableValue<boolean>;
  isForeground: ObservableValue<boolean>;
  isKeptAwake: ObservableValue<boolean>;
  lastOpenedUrl: ObservableValue<string | null>;
}

export function createFakeDevice(countryCode = 'US'): FakeDevice {
  const isNetworkConnected = createObservableValue(true);
  const isForeground = createObservableValue(true);
  const isKeptAwake = createObservableValue(false);
  const lastOpenedUrl = createObservableValue<string | null>(null);
  return {
    isNetworkConnected,
    isForeground,
    isKeptAwake,
    lastOpenedUrl,
    getCountryCode: () => countryCode,
    openUrl: async url => lastOpenedUrl.setValue(url),
    setKeepAwake: isKeptAwake.setValue,
    onNetworkChange: isNetworkConnected.subscribe,
    onForegroundChange: isForeground.subscribe,
  };
}
