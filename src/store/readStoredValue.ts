import { noop, retry } from 'es-toolkit';

import type { AppServices } from '../services/appServices';
import type { DeviceService } from '../services/device';
import { logWarning } from '../utils/log';

const RETRY_OPTIONS = { retries: 5, delay: 500 };

async function waitForForeground(device: DeviceService): Promise<void> {
  let unsubscribe = noop;
  await new Promise<void>(resolve => {
    unsubscribe = device.onForegroundChange(isForeground => {
      if (isForeground) {
        resolve();
      }
    });
  });
  unsubscribe();
}

/** Retries a failed read, because redux-persist would start empty and overwrite the stored value. */
export async function readStoredValue(
  { storage, device }: AppServices,
  key: string,
): Promise<string | null> {
  try {
    return await storage.getItem(key);
  } catch (error) {
    logWarning(`Failed to read storage key ${key}`, error);
    // iOS can launch the app in the background before the first unlock, while its files are encrypted.
    await waitForForeground(device);
    return retry(() => storage.getItem(key), RETRY_OPTIONS);
  }
}
