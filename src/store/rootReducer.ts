import { combineReducers } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '../services/storage';
import { persistAccountSlice } from './persistence';
import { queryApi } from './queryApi';
import { alertsSlice, PERSISTED_ALERTS_KEYS } from './slices/alertsSlice';
import { billingSlice, PERSISTED_BILLING_KEYS } from './slices/billingSlice';
import { boatsSlice, PERSISTED_BOATS_KEYS } from './slices/boatsSlice';
import { commandsSlice, PERSISTED_COMMANDS_KEYS } from './slices/commandsSlice';
import { connectivitySlice } from './slices/connectivitySlice';
import { crewSlice, PERSISTED_CREW_KEYS } from './slices/crewSlice';
import { deviceSlice } from './slices/deviceSlice';
import { floatPlansSlice, PERSISTED_FLOAT_PLANS_KEYS } from './slices/floatPlansSlice';
import { incomingSosSlice, PERSISTED_INCOMING_SOS_KEYS } from './slices/incomingSosSlice';
import { locationSlice, PERSISTED_LOCATION_KEYS } from './slices/locationSlice';
import { mapSlice, PERSISTED_MAP_KEYS } from './slices/mapSlice';
import { preferencesSlice, PERSISTED_PREFERENCES_KEYS } from './slices/preferencesSlice';
import { pushSlice, PERSISTED_PUSH_KEYS } from './slices/pushSlice';
import { sessionSlice, PERSISTED_SESSION_KEYS } from './slices/sessionSlice';
import { shareLinksSlice, PERSISTED_SHARE_LINKS_KEYS } from './slices/shareLinksSlice';
import { sosSlice, PERSISTED_SOS_KEYS } from './slices/sosSlice';
import { toastSlice } from './slices/toastSlice';
import { tripsSlice, PERSISTED_TRIPS_KEYS } from './slices/tripsSlice';

// The return type is inferred, because `RootState` is derived from it.
export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    connectivity: connectivitySlice.reducer,
    device: deviceSlice.reducer,
    toast: toastSlice.reducer,
    queries: queryApi.reducer,
    alerts: persistAccountSlice(alertsSlice, PERSISTED_ALERTS_KEYS, storage),
    billing: persistAccountSlice(billingSlice, PERSISTED_BILLING_KEYS, storage),
    boats: persistAccountSlice(boatsSlice, PERSISTED_BOATS_KEYS, storage),
    commands: persistAccountSlice(commandsSlice, PERSISTED_COMMANDS_KEYS, storage),
    crew: persistAccountSlice(crewSlice, PERSISTED_CREW_KEYS, storage),
    floatPlans: persistAccountSlice(floatPlansSlice, PERSISTED_FLOAT_PLANS_KEYS, storage),
    incomingSos: persistAccountSlice(incomingSosSlice, PERSISTED_INCOMING_SOS_KEYS, storage),
    location: persistAccountSlice(locationSlice, PERSISTED_LOCATION_KEYS, storage),
    map: persistAccountSlice(mapSlice, PERSISTED_MAP_KEYS, storage),
    preferences: persistAccountSlice(preferencesSlice, PERSISTED_PREFERENCES_KEYS, storage),
    push: persistAccountSlice(pushSlice, PERSISTED_PUSH_KEYS, storage),
    session: persistAccountSlice(sessionSlice, PERSISTED_SESSION_KEYS, storage),
    shareLinks: persistAccountSlice(shareLinksSlice, PERSISTED_SHARE_LINKS_KEYS, storage),
    sos: persistAccountSlice(sosSlice, PERSISTED_SOS_KEYS, storage),
    trips: persistAccountSlice(tripsSlice, PERSISTED_TRIPS_KEYS, storage),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
