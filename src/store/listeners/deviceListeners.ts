import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import { networkChanged } from '../slices/connectivitySlice';
import { foregroundChanged, permissionsChecked } from '../slices/deviceSlice';
import type { AppRuntime } from '../store';

export function startDeviceListeners({ store, services }: AppRuntime): Unsubscribe {
  const { device, permissions } = services;

  async function checkPermissions(): Promise<void> {
    const [location, backgroundLocation, notifications] = await Promise.all([
      permissions.getStatus('location'),
      permissions.getStatus('backgroundLocation'),
      permissions.getStatus('notifications'),
    ]);
    store.dispatch(permissionsChecked({ location, backgroundLocation, notifications }));
  }

  return combineSubscriptions([
    device.onNetworkChange(isConnected => store.dispatch(networkChanged(isConnected))),
    device.onForegroundChange(isForeground => {
      store.dispatch(foregroundChanged(isForeground));
      // The user can change a permission in the system settings while the app is in the background.
      void checkPermissions();
    }),
  ]);
}
