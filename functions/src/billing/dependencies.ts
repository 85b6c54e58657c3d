import type { StoreName } from '../../../domain/billing/purchaseProof';
import type { ServerContext } from '../core/context';
import { requireSetting } from '../core/settings';
import type { ReceiptVerifier } from './receiptVerifier';

const PRIVATE_KEY_SECRET = 'APP_STORE_PRIVATE_KEY';

export interface BillingDependencies {
  loadReceiptVerifier: (store: StoreName) => Promise<ReceiptVerifier>;
  /** Secret Manager names that `loadReceiptVerifier` reads. */
  billingSecrets: string[];
}

export type BillingContext = ServerContext & BillingDependencies;

function shouldAcceptTestPurchases(): boolean {
  return process.env.ACCEPT_TEST_PURCHASES === 'true';
}

async function loadAppStoreVerifier(): Promise<ReceiptVerifier> {
  const { createAppStoreVerifier } = await import('./appStoreVerifier');
  return createAppStoreVerifier({
    productionOrigin: 'https://api.storekit.apple.com',
    sandboxOrigin: 'https://api.storekit-sandbox.apple.com',
    acceptsTestPurchases: shouldAcceptTestPurchases(),
    bundleId: requireSetting('APPLE_BUNDLE_ID'),
    appAppleId: Number(requireSetting('APP_STORE_APP_ID')),
    issuerId: requireSetting('APP_STORE_ISSUER_ID'),
    keyId: requireSetting('APP_STORE_KEY_ID'),
    privateKey: requireSetting(PRIVATE_KEY_SECRET),
    rootCertificate: Buffer.from(requireSetting('APPLE_ROOT_CERTIFICATE'), 'base64'),
  });
}

async function loadPlayStoreVerifier(): Promise<ReceiptVerifier> {
  const { createPlayCredentials, createPlayStoreVerifier } = await import('./playStoreVerifier');
  return createPlayStoreVerifier({
    origin: 'https://androidpublisher.googleapis.com',
    credentials: createPlayCredentials(),
    packageName: requireSetting('PLAY_PACKAGE_NAME'),
    acceptsTestPurchases: shouldAcceptTestPurchases(),
  });
}

/** Every function shares one bundle, so a store's library loads on first use and not at cold start. */
export function createBillingDependencies(): BillingDependencies {
  return {
    loadReceiptVerifier: store =>
      store === 'appStore' ? loadAppStoreVerifier() : loadPlayStoreVerifier(),
    billingSecrets: [PRIVATE_KEY_SECRET],
  };
}
