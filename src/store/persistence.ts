import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { ACCOUNT_KEY_PREFIX, type KeyValueStorage } from '../services/storage';
import { logWarning } from '../utils/log';
import { accountCleared } from './slices/sessionSlice';

/** Changing the shape of a persisted key needs a new version and a tested migration. */
const PERSISTED_STATE_VERSION = 1;

/**
 * Stores `persistedKeys` of `slice` under a storage key of its own, so that a large or failing
 * write of one slice cannot affect another. The slice resets on `accountCleared`.
 */
export function persistAccountSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  persistedKeys: (keyof State & string)[],
  storage: KeyValueStorage,
): Reducer<State> {
  const reducer: Reducer<State> = (state, action) =>
    slice.reducer(accountCleared.match(action) ? undefined : state, action);

  const persistedReducer = persistReducer(
    {
      key: slice.name,
      keyPrefix: ACCOUNT_KEY_PREFIX,
      storage,
      version: PERSISTED_STATE_VERSION,
      whitelist: persistedKeys,
      // After a timeout, redux-persist starts empty and overwrites the stored queue.
      timeout: 0,
      writeFailHandler: error => logWarning(`Failed to persist slice ${slice.name}`, error),
    },
    reducer,
  );
  // The cast hides redux-persist's `_persist` bookkeeping key from `RootState`.
  return persistedReducer as unknown as Reducer<State>;
}
