import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { AppServices } from '../services/appServices';
import { monitorStorageWrites } from './monitorStorageWrites';
import { queryApi } from './queryApi';
import { readStoredValue } from './readStoredValue';
import { createRootReducer, type RootState } from './rootReducer';
import { storageStatusChanged } from './slices/tripsSlice';

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface AppRuntime {
  store: AppStore;
  services: AppServices;
  /** Writes changed state now, without the timer that Android stops in the background. */
  flushStorage: () => Promise<void>;
}

/** Creates the store and resolves when its persisted state is loaded. */
export function createRuntime(services: AppServices): Promise<AppRuntime> {
  const storage = monitorStorageWrites(services.storage, isFailing => {
    store.dispatch(storageStatusChanged(isFailing));
  });
  const store: AppStore = configureStore({
    reducer: createRootReducer({ ...storage, getItem: key => readStoredValue(services, key) }),
    middleware: getDefaultMiddleware =>
      // Both checks walk the whole state, including a trip's track, on every fix.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queryApi.middleware),
    // Batching defers subscribers to an animation frame, which a locked phone does not render.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: false }),
  });
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({ store, services, flushStorage: () => persistor.flush() }),
    );
  });
}
