import type { FallbackReason } from '../../../../domain/trips/localTrip';
import type { BackgroundPurpose } from '../../../services/location';
import { logWarning } from '../../../utils/log';
import { combineSubscriptions, type Unsubscribe } from '../../../utils/subscription';
import type { RootState } from '../../rootReducer';
import {
  selectHasLocationPermission,
  selectIsForeground,
  selectPermissions,
} from '../../slices/deviceSlice';
import { selectUser } from '../../slices/sessionSlice';
import { selectIsSosActive } from '../../slices/sosSlice';
import { selectActiveTrip } from '../../slices/tripsSlice';
import { fallBackToForeground } from '../../thunks/tripThunks';
import type { ListenerContext } from '../context';
import { observeState } from '../observeState';
import type { FixPipeline } from './fixPipeline';

function selectIsBackgroundTripActive(state: RootState): boolean {
  return selectActiveTrip(state)?.mode === 'background';
}

/** An SOS comes first, because it needs neither Plus nor the background permission. */
export function selectBackgroundPurpose(state: RootState): BackgroundPurpose | null {
  if (!selectHasLocationPermission(state)) {
    return null;
  }
  if (selectIsSosActive(state)) {
    return 'sos';
  }
  return selectIsBackgroundTripActive(state) ? 'trip' : null;
}

function selectFallbackReason(state: RootState): FallbackReason | null {
  if (!selectIsBackgroundTripActive(state)) {
    return null;
  }
  // The cached `planExpiresAt` is not used: it passes when a subscription renews out of coverage.
  if (selectUser(state)?.plan === 'free') {
    return 'planLapsed';
  }
  const status = selectPermissions(state).backgroundLocation;
  return status === undefined || status === 'granted' ? null : 'permissionDenied';
}

/** Runs the background location service during an SOS or a background trip, and at no other time. */
export function startBackgroundTracking(
  { store, services }: ListenerContext,
  { handleFix }: FixPipeline,
): Unsubscribe {
  let hasStartFailed = false;

  function startService(purpose: BackgroundPurpose): void {
    hasStartFailed = false;
    services.backgroundLocation.start(purpose, handleFix).catch(error => {
      hasStartFailed = true;
      logWarning(`Failed to start background location for purpose ${purpose}`, error);
      if (selectIsBackgroundTripActive(store.getState())) {
        store.dispatch(fallBackToForeground('serviceFailed'));
      }
    });
  }

  function stopService(): void {
    services.backgroundLocation
      .stop()
      .catch(error => logWarning('Failed to stop background location', error));
  }

  return combineSubscriptions([
    observeState(store, selectFallbackReason, reason => {
      if (reason !== null) {
        store.dispatch(fallBackToForeground(reason));
      }
    }),
    // A change of purpose does not stop the service, which Android cannot restart in the background.
    observeState(store, selectBackgroundPurpose, purpose =>
      purpose === null ? stopService() : startService(purpose),
    ),
    observeState(store, selectIsForeground, isForeground => {
      const purpose = selectBackgroundPurpose(store.getState());
      if (isForeground && hasStartFailed && purpose !== null) {
        startService(purpose);
      }
    }),
    stopService,
  ]);
}
