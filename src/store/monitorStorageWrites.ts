import { noop } from 'es-toolkit';

import { SECOND_MS } from '../../domain/time';
import type { KeyValueStorage } from '../services/storage';

const RETRY_DELAY_MS = 10 * SECOND_MS;

/**
 * Returns `storage` with retries, because redux-persist writes again only after the next change.
 * Calls `onChange` when writes start or stop failing.
 */
export function monitorStorageWrites(
  storage: KeyValueStorage,
  onChange: (isFailing: boolean) => void,
): KeyValueStorage {
  const failingKeys = new Set<string>();
  const latestValues = new Map<string, string>();

  function retryWrite(key: string, value: string): void {
    if (latestValues.get(key) === value) {
      // `setItem` schedules the next retry.
      setItem(key, value).catch(noop);
    }
  }

  async function setItem(key: string, value: string): Promise<void> {
    latestValues.set(key, value);
    try {
      await storage.setItem(key, value);
    } catch (error) {
      const wasFailing = failingKeys.size > 0;
      failingKeys.add(key);
      if (!wasFailing) {
        onChange(true);
      }
      setTimeout(() => retryWrite(key, value), RETRY_DELAY_MS);
      throw error;
    }
    if (failingKeys.delete(key) && failingKeys.size === 0) {
      onChange(false);
    }
  }

  return {
    setItem,
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
