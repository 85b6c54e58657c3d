import type { KeyValueStorage } from '../services/storage';

/** Returns `storage`, calling `onChange` when the latest write of any key starts or stops failing. */
export function monitorStorageWrites(
  storage: KeyValueStorage,
  onChange: (isFailing: boolean) => void,
): KeyValueStorage {
  const failingKeys = new Set<string>();

  async function setItem(key: string, value: string): Promise<void> {
    try {
      await storage.setItem(key, value);
    } catch (error) {
      const wasFailing = failingKeys.size > 0;
      failingKeys.add(key);
      if (!wasFailing) {
        onChange(true);
      }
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
