import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import fetch, { type Response } from 'node-fetch';

import { PLUS_PRODUCT_ID } from '../../../domain/billing/purchaseProof';
import type { Subscription, SubscriptionState } from '../../../domain/billing/subscription';
import { timestampSchema } from '../../../domain/time';
import {
  STORE_REQUEST_TIMEOUT_MS,
  type PurchaseKey,
  type ReceiptVerifier,
  type VerifiedPurchase,
} from './receiptVerifier';

export interface AppStoreSettings {
  productionOrigin: string;
  sandboxOrigin: string;
  acceptsTestPurchases: boolean;
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  /** Apple Root CA - G3, DER-encoded. */
  rootCertificate: Buffer;
}

const NOT_FOUND_ERRORS: APIException['apiError'][] = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

function getEnvironment(isTestPurchase: boolean): Environment {
  return isTestPurchase ? Environment.SANDBOX : Environment.PRODUCTION;
}

function createApiClient(
  settings: AppStoreSettings,
  isTestPurchase: boolean,
): AppStoreServerAPIClient {
  const { privateKey, keyId, issuerId, bundleId } = settings;
  const origin = isTestPurchase ? settings.sandboxOrigin : settings.productionOrigin;

  // The library's own request has a fixed origin and no timeout.
  class ApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | Buffer | undefined,
      headers: Record<string, string>,
    ): Promise<Response> {
      const options = { method, body, headers, timeout: STORE_REQUEST_TIMEOUT_MS };
      return fetch(`${origin}${path}?${query}`, options);
    }
  }
  return new ApiClient(privateKey, keyId, issuerId, bundleId, getEnvironment(isTestPurchase));
}

function createSignatureVerifier(
  { rootCertificate, bundleId, appAppleId }: AppStoreSettings,
  isTestPurchase: boolean,
): SignedDataVerifier {
  // No OCSP request is made, because a signature alone grants nothing: the status comes from the API.
  const enableOnlineChecks = false;
  const environment = getEnvironment(isTestPurchase);
  return new SignedDataVerifier(
    [rootCertificate],
    enableOnlineChecks,
    environment,
    bundleId,
    appAppleId,
  );
}

/** Returns null unless Apple signed `token` for this app, in the environment of `verifier`. */
async function decodePurchaseId(
  verifier: SignedDataVerifier,
  token: string,
): Promise<string | null> {
  try {
    return (await verifier.verifyAndDecodeTransaction(token)).originalTransactionId ?? null;
  } catch (error) {
    if (error instanceof VerificationException) {
      return null;
    }
    throw error;
  }
}

async function fetchLastTransaction(
  client: AppStoreServerAPIClient,
  purchaseId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(purchaseId);
    return groups
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === purchaseId);
  } catch (error) {
    if (error instanceof APIException && NOT_FOUND_ERRORS.includes(error.apiError)) {
      return undefined;
    }
    throw error;
  }
}

function parseSubscription(
  status: LastTransactionsItem['status'],
  transaction: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
): Subscription {
  function createSubscription(state: SubscriptionState, periodEndsAt?: number): Subscription {
    return { store: 'appStore', state, periodEndsAt: timestampSchema.parse(periodEndsAt) };
  }

  switch (status) {
    case Status.ACTIVE:
      return createSubscription(
        renewal.autoRenewStatus === AutoRenewStatus.ON ? 'renewing' : 'cancelled',
        transaction.expiresDate,
      );
    case Status.BILLING_GRACE_PERIOD:
      return createSubscription('gracePeriod', renewal.gracePeriodExpiresDate);
    default:
      return createSubscription('ended', transaction.revocationDate ?? transaction.expiresDate);
  }
}

export function createAppStoreVerifier(settings: AppStoreSettings): ReceiptVerifier {
  async function fetchPurchase({
    purchaseId,
    isTestPurchase,
  }: PurchaseKey): Promise<VerifiedPurchase | null> {
    if (isTestPurchase && !settings.acceptsTestPurchases) {
      return null;
    }
    const item = await fetchLastTransaction(createApiClient(settings, isTestPurchase), purchaseId);
    if (!item?.signedTransactionInfo || !item.signedRenewalInfo) {
      return null;
    }
    const verifier = createSignatureVerifier(settings, isTestPurchase);
    const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
    if (transaction.productId !== PLUS_PRODUCT_ID) {
      return null;
    }
    return {
      purchaseId,
      isTestPurchase,
      subscription: parseSubscription(item.status, transaction, renewal),
      accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
      acknowledgePurchase: null,
    };
  }

  async function verifyProof(token: string): Promise<VerifiedPurchase | null> {
    // Apple's signature covers the environment, so at most one of the two verifiers accepts it.
    for (const isTestPurchase of [false, true]) {
      const purchaseId = await decodePurchaseId(
        createSignatureVerifier(settings, isTestPurchase),
        token,
      );
      if (purchaseId !== null) {
        return fetchPurchase({ purchaseId, isTestPurchase });
      }
    }
    return null;
  }

  return { verifyProof, fetchPurchase };
}
