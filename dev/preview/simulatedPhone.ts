import { calculateDestination } from '../../domain/geo/geodesy';
import { SECOND_MS } from '../../domain/time';
import { MPH_PER_MPS } from '../../domain/units';
import { createDeviceFakes, type DeviceFakes } from '../fakes/createDeviceFakes';
import { createObservableValue, type ObservableValue } from '../fakes/observableValue';
import { calculateRouteMotion, type Motion } from '../seed/routes';
import { getInitialSettings } from './accountPresets';
import { installNetworkGate } from './networkGate';
import { PHONE_SETTINGS_KEY, type PhoneSettings } from './phoneSettings';

const FIX_ACCURACY_M = 5;

export interface SimulatedPhone {
  fakes: DeviceFakes;
  settings: ObservableValue<PhoneSettings>;
  updateSettings(changes: Partial<PhoneSettings>): void;
}

function startReceiver({ fakes, settings, updateSettings }: SimulatedPhone): void {
  let previousTickAt = Date.now();

  function advanceMotion(now: number): Motion | null {
    const { gps } = settings.getValue();
    if (typeof gps === 'string') {
      return calculateRouteMotion(gps, now);
    }
    if (gps === null || gps.speedMph === 0) {
      return gps;
    }
    const distanceM = (gps.speedMph / MPH_PER_MPS) * ((now - previousTickAt) / SECOND_MS);
    const motion = { ...gps, ...calculateDestination(gps, distanceM, gps.headingDeg) };
    updateSettings({ gps: motion });
    return motion;
  }

  setInterval(() => {
    const now = Date.now();
    const motion = advanceMotion(now);
    previousTickAt = now;
    if (motion !== null && settings.getValue().permissions.location === 'granted') {
      fakes.location.emitFix({
        lat: motion.lat,
        lon: motion.lon,
        speedMps: motion.speedMph / MPH_PER_MPS,
        headingDeg: motion.speedMph > 0 ? motion.headingDeg : null,
        accuracyM: FIX_ACCURACY_M,
        recordedAt: now,
      });
    }
  }, SECOND_MS);
}

/** Creates this tab's phone. Its settings are in `sessionStorage`, so a reload is an app restart. */
export function createSimulatedPhone(): SimulatedPhone {
  const fakes = createDeviceFakes();
  const setNetworkMode = installNetworkGate();
  const settings = createObservableValue(getInitialSettings());

  function storeSettings(changes: Partial<PhoneSettings>): void {
    settings.setValue({ ...settings.getValue(), ...changes });
    sessionStorage.setItem(PHONE_SETTINGS_KEY, JSON.stringify(settings.getValue()));
  }

  function updateSettings(changes: Partial<PhoneSettings>): void {
    storeSettings(changes);
    if (changes.network) {
      setNetworkMode(changes.network);
      fakes.device.isNetworkConnected.setValue(changes.network !== 'offline');
    }
    if (changes.permissions) {
      fakes.permissions.statuses.setValue(changes.permissions);
    }
    // The fix filter rejects a jump as an outlier, unless the app was in the background.
    if (changes.gps) {
      fakes.device.isForeground.setValue(false);
    }
    // A changed permission is followed by a return from the system settings.
    if (changes.gps || changes.permissions || changes.isForeground !== undefined) {
      fakes.device.isForeground.setValue(settings.getValue().isForeground);
    }
  }

  updateSettings(JSON.parse(sessionStorage.getItem(PHONE_SETTINGS_KEY) ?? '{}'));
  fakes.permissions.statuses.subscribe(permissions => storeSettings({ permissions }));

  startReceiver({ fakes, settings, updateSettings: storeSettings });
  return { fakes, settings, updateSettings };
}
