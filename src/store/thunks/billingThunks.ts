import { deriveAccountToken, type PurchaseProof } from '../../../domain/billing/purchaseProof';
import type { Plan } from '../../../domain/billing/subscription';
import { verifyPurchase } from '../../api/billingApi';
import { ConnectionError } from '../../api/errors';
import type { PurchaseResult } from '../../services/billing';
import { logWarning } from '../../utils/log';
import {
  billingStatusFailed,
  billingStatusReceived,
  billingStatusRequested,
  proofAnswered,
  proofQueued,
} from '../slices/billingSlice';
import { selectUser, selectUserId, userReceived } from '../slices/sessionSlice';
import type { AppThunk } from '../store';

/**
 * `unverified`: the store completed the purchase, and the server has not answered. `failed`: the
 * store reported an error. The other values are those of `PurchaseResult`.
 */
export type PurchaseOutcome = PurchaseResult['state'] | 'unverified' | 'failed';

/** Sends `proof` to the server, and leaves it queued for a retry when there is no answer. */
export function submitProof(proof: PurchaseProof): AppThunk<Promise<Plan>> {
  return async (dispatch, getState, { firebase }) => {
    const userId = selectUserId(getState());
    try {
      const plan = await verifyPurchase(firebase, proof);
      // With poor coverage, the profile listener can deliver the same plan much later.
      const user = selectUser(getState());
      if (user?.id === userId) {
        dispatch(userReceived({ ...user, ...plan }));
      }
      dispatch(proofAnswered(proof));
      return plan;
    } catch (error) {
      dispatch(error instanceof ConnectionError ? proofQueued(proof) : proofAnswered(proof));
      throw error;
    }
  };
}

/** Awaits the store's answer and verifies a purchase in it. Rejects when the server refuses. */
function completeStoreRequest(
  request: Promise<PurchaseResult>,
): AppThunk<Promise<PurchaseOutcome>> {
  return async dispatch => {
    let result: PurchaseResult;
    try {
      result = await request;
    } catch (error) {
      logWarning('Store request failed', error);
      return 'failed';
    }
    if (result.state !== 'purchased') {
      return result.state;
    }
    try {
      const { plan } = await dispatch(submitProof(result.proof));
      return plan === 'plus' ? 'purchased' : 'none';
    } catch (error) {
      if (error instanceof ConnectionError) {
        return 'unverified';
      }
      throw error;
    }
  };
}

/** Loads the price, and queues the store account's purchase for verification. */
export function refreshBillingStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    dispatch(billingStatusRequested());
    try {
      const status = await billing.getStatus();
      dispatch(billingStatusReceived(status));
      if (status.currentPurchase.state === 'purchased') {
        dispatch(proofQueued(status.currentPurchase.proof));
      }
    } catch (error) {
      logWarning('Failed to load the billing status', error);
      dispatch(billingStatusFailed());
    }
  };
}

/** Uses the store account's subscription when it has one, since Google Play refuses a second. */
export function purchasePlus(userId: string): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const currentPurchase = billing.getStatus().then(status => status.currentPurchase);
    const outcome = await dispatch(completeStoreRequest(currentPurchase));
    return outcome === 'none'
      ? dispatch(completeStoreRequest(billing.purchase(deriveAccountToken(userId))))
      : outcome;
  };
}

export function restorePlus(): AppThunk<Promise<PurchaseOutcome>> {
  return (dispatch, _getState, { billing }) => dispatch(completeStoreRequest(billing.restore()));
}
