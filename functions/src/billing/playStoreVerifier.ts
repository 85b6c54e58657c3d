import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';

import { PLUS_PRODUCT_ID } from '../../../domain/billing/purchaseProof';
import type { SubscriptionState } from '../../../domain/billing/subscription';
import {
  STORE_REQUEST_TIMEOUT_MS,
  type ReceiptVerifier,
  type VerifiedPurchase,
} from './receiptVerifier';

type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type PlayCredentials = androidpublisher_v3.Options['auth'];

export interface PlayStoreSettings {
  origin: string;
  credentials: PlayCredentials;
  packageName: string;
  acceptsTestPurchases: boolean;
}

/** The responses to a token that is malformed, unknown, or expired for over 60 days. */
const invalidTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

/** Returns the credentials of the service account that the function runs as. */
export function createPlayCredentials(): PlayCredentials {
  return new auth.GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
}

function parseState({ subscriptionState }: PlayPurchase): SubscriptionState {
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
      return 'renewing';
    case 'SUBSCRIPTION_STATE_CANCELED':
      return 'cancelled';
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'gracePeriod';
    default:
      return 'ended';
  }
}

export function createPlayStoreVerifier({
  origin,
  credentials,
  packageName,
  acceptsTestPurchases,
}: PlayStoreSettings): ReceiptVerifier {
  const { purchases } = androidpublisher({
    version: 'v3',
    rootUrl: origin,
    auth: credentials,
    timeout: STORE_REQUEST_TIMEOUT_MS,
    // The app and the scheduled job each retry on their own interval.
    retry: false,
  });

  async function fetchPlayPurchase(token: string): Promise<PlayPurchase | null> {
    try {
      return (await purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      if (invalidTokenErrorSchema.safeParse(error).success) {
        return null;
      }
      throw error;
    }
  }

  async function verifyProof(token: string): Promise<VerifiedPurchase | null> {
    const purchase = await fetchPlayPurchase(token);
    const lineItem = purchase?.lineItems?.find(item => item.productId === PLUS_PRODUCT_ID);
    const isTestPurchase = purchase?.testPurchase !== undefined;
    if (!purchase || !lineItem?.expiryTime || (isTestPurchase && !acceptsTestPurchases)) {
      return null;
    }
    const state = parseState(purchase);
    const needsAcknowledgement =
      state !== 'ended' && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      purchaseId: token,
      isTestPurchase,
      subscription: { store: 'playStore', state, periodEndsAt: Date.parse(lineItem.expiryTime) },
      accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      acknowledgePurchase: needsAcknowledgement
        ? () =>
            purchases.subscriptions.acknowledge({
              packageName,
              subscriptionId: PLUS_PRODUCT_ID,
              token,
            })
        : null,
    };
  }

  return { verifyProof, fetchPurchase: ({ purchaseId }) => verifyProof(purchaseId) };
}
