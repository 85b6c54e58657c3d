import type { KeyValueStorage } from '../../src/services/storage';

/** Android's AsyncStorage cannot read a larger row. */
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createFakeStorage(): FakeStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      if (value.length > MAX_VALUE_LENGTH) {
        throw new Error(
          `Value of key ${key} has length ${value.length}, above ${MAX_VALUE_LENGTH}`,
        );
      }
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}
