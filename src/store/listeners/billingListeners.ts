import { hasPlus } from '../../../domain/user/user';
import { VERIFICATION_TIMEOUT_MS } from '../../api/billingApi';
import { combineSubscriptions, type Unsubscribe } from '../../utils/subscription';
import { selectCanQueryStore, selectQueuedProof } from '../slices/billingSlice';
import { selectUser } from '../slices/sessionSlice';
import { refreshBillingStatus, submitProof } from '../thunks/billingThunks';
import type { ListenerContext } from './context';
import { observeState } from './observeState';
import { startUploadLoop } from './uploadLoop';

/**
 * Finds purchases that the server has not seen: one approved later, one made in the store's own
 * app, or one whose verification was lost.
 */
export function startBillingListeners({ store }: ListenerContext): Unsubscribe {
  return combineSubscriptions([
    observeState(store, selectCanQueryStore, canQueryStore => {
      const user = selectUser(store.getState());
      if (canQueryStore && user !== null && !hasPlus(user, Date.now())) {
        void store.dispatch(refreshBillingStatus());
      }
    }),
    startUploadLoop(store, {
      selectNextItem: selectQueuedProof,
      uploadItem: async proof => {
        await store.dispatch(submitProof(proof));
      },
      retryIntervalMs: VERIFICATION_TIMEOUT_MS,
    }),
  ]);
}
