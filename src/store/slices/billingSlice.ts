import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PurchaseProof } from '../../../domain/billing/purchaseProof';
import type { BillingStatus } from '../../services/billing';
import type { RootState } from '../rootReducer';

interface BillingState {
  /** Null until the store has answered. */
  status: BillingStatus | null;
  hasStatusFailed: boolean;
  /** A purchase that awaits the server's verification. */
  queuedProof: PurchaseProof | null;
}

const initialState: BillingState = { status: null, hasStatusFailed: false, queuedProof: null };

/** Empty, because the store account reports an unverified purchase again after a restart. */
export const PERSISTED_BILLING_KEYS: (keyof BillingState)[] = [];

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    billingStatusRequested(state) {
      state.hasStatusFailed = false;
    },
    billingStatusReceived(state, { payload: status }: PayloadAction<BillingStatus>) {
      state.status = status;
    },
    billingStatusFailed(state) {
      state.hasStatusFailed = true;
    },
    proofQueued(state, { payload: proof }: PayloadAction<PurchaseProof>) {
      state.queuedProof = proof;
    },
    proofAnswered(state, { payload: proof }: PayloadAction<PurchaseProof>) {
      if (state.queuedProof?.token === proof.token) {
        state.queuedProof = null;
      }
    },
  },
});

export const {
  billingStatusRequested,
  billingStatusReceived,
  billingStatusFailed,
  proofQueued,
  proofAnswered,
} = billingSlice.actions;

export function selectBillingStatus(state: RootState): BillingStatus | null {
  return state.billing.status;
}

export function selectIsOfferUnavailable({ billing }: RootState): boolean {
  return billing.status === null && billing.hasStatusFailed;
}

export function selectQueuedProof(state: RootState): PurchaseProof | null {
  return state.billing.queuedProof;
}

/** Becomes true when the profile loads, the app returns to the foreground or the network returns. */
export function selectCanQueryStore({ session, device, connectivity }: RootState): boolean {
  return session.user !== null && device.isForeground && connectivity.isNetworkConnected;
}
