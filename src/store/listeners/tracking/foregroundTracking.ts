import { logWarning } from '../../../utils/log';
import { combineSubscriptions, type Unsubscribe } from '../../../utils/subscription';
import type { RootState } from '../../rootReducer';
import { selectHasLocationPermission, selectIsForeground } from '../../slices/deviceSlice';
import {
  locationDenied,
  locationWatchFailed,
  selectIsLocationDenied,
} from '../../slices/locationSlice';
import { selectActiveTrip } from '../../slices/tripsSlice';
import type { ListenerContext } from '../context';
import { observeState } from '../observeState';
import { selectBackgroundPurpose } from './backgroundTracking';
import type { FixPipeline } from './fixPipeline';

function selectShouldWatch(state: RootState): boolean {
  return selectHasLocationPermission(state) && selectIsForeground(state);
}

function selectHasFixSource(state: RootState): boolean {
  return selectShouldWatch(state) || selectBackgroundPurpose(state) !== null;
}

function selectIsTripActive(state: RootState): boolean {
  return selectActiveTrip(state) !== null;
}

/** Watches fixes while the app is open, and keeps the screen on during a trip. */
export function startForegroundTracking(
  { store, services }: ListenerContext,
  { handleFix, handlePause }: FixPipeline,
): Unsubscribe {
  function watchFixes(): Unsubscribe {
    return services.location.watchFixes(handleFix, error => {
      logWarning('The location watch reported an error', error);
      store.dispatch(locationWatchFailed());
    });
  }

  function keepScreenAwake(): Unsubscribe {
    services.device.setKeepAwake(true);
    return () => services.device.setKeepAwake(false);
  }

  return combineSubscriptions([
    observeState(store, selectShouldWatch, shouldWatch => (shouldWatch ? watchFixes() : undefined)),
    observeState(store, selectIsTripActive, isActive => (isActive ? keepScreenAwake() : undefined)),
    observeState(store, selectHasFixSource, hasFixSource => {
      if (!hasFixSource) {
        handlePause();
      }
    }),
    observeState(store, selectIsLocationDenied, isDenied => {
      if (isDenied) {
        store.dispatch(locationDenied());
      }
    }),
  ]);
}
