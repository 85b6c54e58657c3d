import pTimeout from 'p-timeout';

import { isRefusal } from '../../../domain/refusal';
import { createSosRequest, type OwnSos } from '../../../domain/sos/ownSos';
import { SOS_UPDATE_INTERVAL_MS } from '../../../domain/sos/sosAlert';
import { SECOND_MS } from '../../../domain/time';
import { sendSosRequest } from '../../api/sosApi';
import { combineSubscriptions, startInterval, type Unsubscribe } from '../../utils/subscription';
import type { RootState } from '../rootReducer';
import { selectLatestFix } from '../slices/locationSlice';
import {
  selectIsSosActive,
  selectOwnSos,
  selectUnsentSos,
  sosSyncConfirmed,
  sosSyncRefused,
  sosUpdateRequested,
} from '../slices/sosSlice';
import { showToast } from '../slices/toastSlice';
import type { AppStore } from '../store';
import type { ListenerContext } from './context';
import { observeState } from './observeState';
import { trackReachability } from './trackReachability';
import { startUploadLoop } from './uploadLoop';

/** An SOS is stored before it is sent, unless storage takes longer than this. */
const STORAGE_TIMEOUT_MS = SECOND_MS;

/** Changes with each of the user's decisions, and not with a position update. */
function selectDecisionKey(state: RootState): string {
  const request = selectOwnSos(state)?.request;
  return [request?.alertId, request?.state, request?.kind, request?.includesContacts].join();
}

function selectFixSequenceStart(state: RootState): number | null {
  return state.location.sequenceStartedAt;
}

/** Requests an update at each interval, and at once for the first fix after a time with none. */
function startPositionUpdates(store: AppStore): Unsubscribe {
  const initialSequenceStart = selectFixSequenceStart(store.getState());
  return combineSubscriptions([
    startInterval(() => store.dispatch(sosUpdateRequested()), SOS_UPDATE_INTERVAL_MS),
    observeState(store, selectFixSequenceStart, sequenceStart => {
      if (sequenceStart !== initialSequenceStart) {
        store.dispatch(sosUpdateRequested());
      }
    }),
  ]);
}

/** Sends this device's SOS until the server confirms it. Even a refused one is retried. */
export function startSosUploads({ store, services, flushStorage }: ListenerContext): Unsubscribe {
  async function uploadSos(sos: OwnSos): Promise<void> {
    await pTimeout(flushStorage(), { milliseconds: STORAGE_TIMEOUT_MS, message: false });
    const request = createSosRequest(sos, selectLatestFix(store.getState()), Date.now());
    try {
      const response = await trackReachability(store, sendSosRequest(services.firebase, request));
      store.dispatch(
        sosSyncConfirmed({ ...response, revision: request.revision, now: Date.now() }),
      );
      if (response.contactsRefusalMessage !== null) {
        const message = `Contacts were not alerted. ${response.contactsRefusalMessage}`;
        store.dispatch(showToast(message, 'error'));
      }
      // The user may have started another SOS during the request.
      if (request.state === 'resolved' && selectOwnSos(store.getState()) === null) {
        store.dispatch(showToast('Your SOS has ended.'));
      }
    } catch (error) {
      if (isRefusal(error)) {
        store.dispatch(sosSyncRefused({ alertId: request.alertId, message: error.message }));
      }
      throw error;
    }
  }

  return combineSubscriptions([
    startUploadLoop(store, {
      selectNextItem: selectUnsentSos,
      selectRetryKey: selectDecisionKey,
      uploadItem: uploadSos,
    }),
    // A decision is stored at once, also while an earlier attempt is still in flight.
    observeState(store, selectDecisionKey, () => {
      void flushStorage();
    }),
    observeState(store, selectIsSosActive, isActive =>
      isActive ? startPositionUpdates(store) : undefined,
    ),
  ]);
}
