/** The subset of AsyncStorage that the app uses. Android cannot read a value above 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Sign-out removes every key with this prefix. */
export const ACCOUNT_KEY_PREFIX = 'account:';
