import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Linking } from 'react-native';
import { getCountry } from 'react-native-localize';

import type { Unsubscribe } from '../../utils/subscription';
import type { DeviceService } from '../device';

function onForegroundChange(handler: (isForeground: boolean) => void): Unsubscribe {
  handler(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', state => {
    // iOS is `inactive` under a system prompt or Control Center, while the app keeps running.
    if (state !== 'inactive') {
      handler(state === 'active');
    }
  });
  return () => subscription.remove();
}

export function createNativeDevice(): DeviceService {
  // NetInfo would poll a Google address. The app infers reachability from its own requests.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let isKeptAwake = false;
  // Android sets the flag on the activity's window, and can replace the activity in the background.
  onForegroundChange(isForeground => {
    if (isForeground && isKeptAwake) {
      activateKeepAwake();
    }
  });

  return {
    getCountryCode: getCountry,
    openUrl: url => Linking.openURL(url),
    setKeepAwake(isEnabled) {
      isKeptAwake = isEnabled;
      if (isEnabled) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
    // `isConnected` is null while unknown, and requests must still be attempted then.
    onNetworkChange: handler =>
      NetInfo.addEventListener(({ isConnected }) => handler(isConnected !== false)),
    onForegroundChange,
  };
}
