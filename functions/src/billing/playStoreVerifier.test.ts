import { auth } from '@googleapis/androidpublisher';

import { PLUS_PRODUCT_ID } from '../../../domain/billing/purchaseProof';
import { setUpLoopbackServer } from '../../../tests/support/loopbackServer';
import { createPlayStoreVerifier } from './playStoreVerifier';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.sternlight/purchases';
const PURCHASE = {
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-token' },
  lineItems: [{ productId: PLUS_PRODUCT_ID, expiryTime: '2026-07-10T18:00:00.123456789Z' }],
};

let response: { status?: number; body?: unknown };
const server = setUpLoopbackServer(() => response);

function createVerifier(acceptsTestPurchases = false) {
  // A fixed access token needs no token server. Jest cannot run the default transport's `import()`.
  const credentials = new auth.OAuth2({
    credentials: { access_token: 'access-token' },
    transporterOptions: { fetchImplementation: fetch },
  });
  return createPlayStoreVerifier({
    origin: server.getOrigin(),
    credentials,
    packageName: 'app.sternlight',
    acceptsTestPurchases,
  });
}

function verifyPurchase(overrides = {}, verifier = createVerifier()) {
  response = { body: { ...PURCHASE, ...overrides } };
  return verifier.verifyProof('purchase-token');
}

it('returns an active subscription', async () => {
  expect(await verifyPurchase()).toEqual({
    purchaseId: 'purchase-token',
    isTestPurchase: false,
    subscription: {
      store: 'playStore',
      state: 'renewing',
      periodEndsAt: Date.parse('2026-07-10T18:00:00.123Z'),
    },
    accountToken: 'account-token',
    acknowledgePurchase: null,
  });
});

it('requests the purchase with the access token', async () => {
  await verifyPurchase();

  expect(server.requests).toMatchObject([
    {
      url: `${PURCHASES_PATH}/subscriptionsv2/tokens/purchase-token`,
      headers: { authorization: 'Bearer access-token' },
    },
  ]);
});

it('keeps a token with separators inside one path segment', async () => {
  response = { status: 400, body: {} };

  await createVerifier().verifyProof('a/b?c');

  expect(server.requests[0].url).toBe(`${PURCHASES_PATH}/subscriptionsv2/tokens/a%2Fb%3Fc`);
});

it.each([
  ['SUBSCRIPTION_STATE_CANCELED', 'cancelled'],
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'gracePeriod'],
  ['SUBSCRIPTION_STATE_ON_HOLD', 'ended'],
  ['SUBSCRIPTION_STATE_PAUSED', 'ended'],
  ['SUBSCRIPTION_STATE_EXPIRED', 'ended'],
])('reports %s as %s', async (subscriptionState, expectedState) => {
  expect((await verifyPurchase({ subscriptionState }))?.subscription.state).toBe(expectedState);
});

it('acknowledges a new purchase', async () => {
  const purchase = await verifyPurchase({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });

  await purchase?.acknowledgePurchase?.();

  expect(server.requests[1]).toMatchObject({
    method: 'POST',
    url: `${PURCHASES_PATH}/subscriptions/${PLUS_PRODUCT_ID}/tokens/purchase-token:acknowledge`,
  });
});

it.each([
  ['another product', { lineItems: [{ ...PURCHASE.lineItems[0], productId: 'other' }] }],
  [
    'an unpaid purchase',
    {
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
      lineItems: [{ productId: PLUS_PRODUCT_ID }],
    },
  ],
  ['a test purchase', { testPurchase: {} }],
])('returns null for %s', async (_description, overrides) => {
  expect(await verifyPurchase(overrides)).toBeNull();
});

it('returns a test purchase when those are accepted', async () => {
  expect((await verifyPurchase({ testPurchase: {} }, createVerifier(true)))?.isTestPurchase).toBe(
    true,
  );
});

it.each([400, 404, 410])('returns null when the store responds with status %d', async status => {
  response = { status, body: {} };

  expect(await createVerifier().verifyProof('purchase-token')).toBeNull();
});

it.each([401, 403, 503])('rejects when the store responds with status %d', async status => {
  response = { status, body: {} };

  await expect(createVerifier().verifyProof('purchase-token')).rejects.toMatchObject({ status });
});
