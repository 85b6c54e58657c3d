import { deletePushDevice } from '../../api/firestorePushGateway';
import { logWarning } from '../../utils/log';
import { selectIsOffline } from '../slices/connectivitySlice';
import { selectDeviceToken } from '../slices/pushSlice';
import type { AppThunk } from '../store';

/**
 * Call it before the auth session ends. It never rejects: sign-out discards the device token, so
 * nothing reads the messages of a registration that could not be deleted.
 */
export function unregisterPushDevice(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { firebase }) => {
    const deviceToken = selectDeviceToken(getState());
    if (deviceToken === null || selectIsOffline(getState())) {
      return;
    }
    try {
      await deletePushDevice(firebase, deviceToken);
    } catch (error) {
      logWarning('Failed to delete the push device', error);
    }
  };
}
