import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import { selectIsOnboarded, selectUserId } from '../slices/sessionSlice';
import type { AppRuntime } from '../store';
import type { ListenerContext } from './context';
import { observeState } from './observeState';
import { startAuthListener, startProfileListener } from './sessionListeners';
import { startAlertsListeners } from './alertsListeners';
import { startBillingListeners } from './billingListeners';
import { startBoatsListeners } from './boatsListeners';
import { startCommandsListeners } from './commandsListeners';
import { startConnectivityListeners } from './connectivityListeners';
import { startCrewListeners } from './crewListeners';
import { startDeviceListeners } from './deviceListeners';
import { startFloatPlansListeners } from './floatPlansListeners';
import { startPushListeners } from './pushListeners';
import { startShareLinksListeners } from './shareLinksListeners';
import { startSosListeners } from './sosListeners';
import { startTrackingListeners } from './trackingListeners';

function startFeatureListeners(context: ListenerContext): Unsubscribe {
  return combineSubscriptions([
    startSosListeners(context),
    startCommandsListeners(context),
    startTrackingListeners(context),
    startPushListeners(context),
    startCrewListeners(context),
    startBoatsListeners(context),
    startAlertsListeners(context),
    startFloatPlansListeners(context),
    startShareLinksListeners(context),
  ]);
}

function startAccountListeners(context: ListenerContext): Unsubscribe {
  return combineSubscriptions([
    startProfileListener(context),
    startConnectivityListeners(context),
    startBillingListeners(context),
    observeState(context.store, selectIsOnboarded, isOnboarded =>
      isOnboarded ? startFeatureListeners(context) : undefined,
    ),
  ]);
}

/** Starts every subscription, timer and upload. Call it after the store has rehydrated. */
export function startListeners(runtime: AppRuntime): Unsubscribe {
  return combineSubscriptions([
    startDeviceListeners(runtime),
    startAuthListener(runtime),
    observeState(runtime.store, selectUserId, userId =>
      userId === null ? undefined : startAccountListeners({ ...runtime, userId }),
    ),
  ]);
}
