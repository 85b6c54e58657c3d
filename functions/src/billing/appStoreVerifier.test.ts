import { generateKeyPairSync } from 'node:crypto';

import { APIError, AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { jwtVerify } from 'jose';

import { PLUS_PRODUCT_ID } from '../../../domain/billing/purchaseProof';
import { DAY_MS } from '../../../domain/time';
import { createAppStoreSigner } from '../../../tests/support/appStoreSigner';
import { NOW } from '../../../tests/support/builders';
import { setUpLoopbackServer } from '../../../tests/support/loopbackServer';
import { createAppStoreVerifier } from './appStoreVerifier';

const TRANSACTION = {
  originalTransactionId: '2000000123',
  bundleId: 'app.sternlight',
  productId: PLUS_PRODUCT_ID,
  environment: 'Production',
  expiresDate: NOW + 30 * DAY_MS,
  appAccountToken: '3F2504E0-4F89-51D3-9A0C-0305E82C3301',
};

const { rootCertificate, signPayload } = createAppStoreSigner();
const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
let response: { status?: number; body?: unknown };
const server = setUpLoopbackServer(() => response);

async function setStoreStatus(status: Status, { transaction = {}, renewal = {} } = {}) {
  const latestTransaction = { ...TRANSACTION, ...transaction };
  const { environment, originalTransactionId } = latestTransaction;
  const item = {
    status,
    originalTransactionId,
    signedTransactionInfo: await signPayload(latestTransaction),
    signedRenewalInfo: await signPayload({
      environment,
      autoRenewStatus: AutoRenewStatus.ON,
      ...renewal,
    }),
  };
  response = { body: { data: [{ lastTransactions: [item] }] } };
}

function createVerifier(acceptsTestPurchases = false) {
  return createAppStoreVerifier({
    productionOrigin: `${server.getOrigin()}/production`,
    sandboxOrigin: `${server.getOrigin()}/sandbox`,
    acceptsTestPurchases,
    bundleId: 'app.sternlight',
    appAppleId: 1234,
    issuerId: 'ISSUER',
    keyId: 'KEY',
    privateKey: apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    rootCertificate,
  });
}

async function verifyTransaction(overrides = {}, verifier = createVerifier()) {
  return verifier.verifyProof(await signPayload({ ...TRANSACTION, ...overrides }));
}

beforeEach(() => setStoreStatus(Status.ACTIVE));

it('returns an active subscription with its account token in lower case', async () => {
  expect(await verifyTransaction()).toEqual({
    purchaseId: '2000000123',
    isTestPurchase: false,
    subscription: { store: 'appStore', state: 'renewing', periodEndsAt: TRANSACTION.expiresDate },
    accountToken: '3f2504e0-4f89-51d3-9a0c-0305e82c3301',
    acknowledgePurchase: null,
  });
});

it('requests the status of the original transaction from production', async () => {
  await verifyTransaction();

  expect(server.requests).toMatchObject([
    { method: 'GET', url: '/production/inApps/v1/subscriptions/2000000123?' },
  ]);
});

it('authenticates with a token that the API key signed', async () => {
  await verifyTransaction();

  const bearerToken = server.requests[0].headers.authorization!.replace('Bearer ', '');
  expect(await jwtVerify(bearerToken, apiKey.publicKey)).toMatchObject({
    protectedHeader: { kid: 'KEY' },
    payload: { iss: 'ISSUER', bid: 'app.sternlight' },
  });
});

it('takes the expiry from the store, not from the proof', async () => {
  const purchase = await verifyTransaction({ expiresDate: NOW - DAY_MS });

  expect(purchase?.subscription.periodEndsAt).toBe(TRANSACTION.expiresDate);
});

it.each([
  [
    'renewal turned off',
    Status.ACTIVE,
    { renewal: { autoRenewStatus: AutoRenewStatus.OFF } },
    { state: 'cancelled' },
  ],
  [
    'a grace period',
    Status.BILLING_GRACE_PERIOD,
    { renewal: { gracePeriodExpiresDate: NOW } },
    { state: 'gracePeriod', periodEndsAt: NOW },
  ],
  [
    'a refund',
    Status.REVOKED,
    { transaction: { revocationDate: NOW } },
    { state: 'ended', periodEndsAt: NOW },
  ],
  ['a billing retry', Status.BILLING_RETRY, {}, { state: 'ended' }],
  ['an expiry', Status.EXPIRED, {}, { state: 'ended' }],
])('reports %s', async (_description, status, fields, expectedSubscription) => {
  await setStoreStatus(status, fields);

  expect((await verifyTransaction())?.subscription).toMatchObject(expectedSubscription);
});

it.each([
  ['another app', { bundleId: 'com.example.other' }],
  ['the sandbox', { environment: 'Sandbox' }],
  ['Xcode', { environment: 'Xcode' }],
])('returns null for a transaction from %s, without a request', async (_description, overrides) => {
  expect(await verifyTransaction(overrides)).toBeNull();
  expect(server.requests).toEqual([]);
});

it('verifies a sandbox transaction in the sandbox when test purchases are accepted', async () => {
  const transaction = { environment: 'Sandbox' };
  await setStoreStatus(Status.ACTIVE, { transaction });

  const purchase = await verifyTransaction(transaction, createVerifier(true));

  expect(purchase?.isTestPurchase).toBe(true);
  expect(server.requests[0].url).toMatch(/^\/sandbox\//);
});

it('returns null for a transaction signed under another root certificate', async () => {
  const token = await createAppStoreSigner().signPayload(TRANSACTION);

  expect(await createVerifier().verifyProof(token)).toBeNull();
});

it('returns null for a bare transaction id', async () => {
  expect(await createVerifier().verifyProof('2000000123')).toBeNull();
});

it('returns null for another product', async () => {
  await setStoreStatus(Status.ACTIVE, { transaction: { productId: 'app.sternlight.other' } });

  expect(await verifyTransaction()).toBeNull();
});

it('returns null for a transaction that the store does not have', async () => {
  response = { status: 404, body: { errorCode: APIError.TRANSACTION_ID_NOT_FOUND } };

  expect(await verifyTransaction()).toBeNull();
});

it.each([401, 429, 500])('rejects when the store responds with status %d', async status => {
  response = { status };

  await expect(verifyTransaction()).rejects.toMatchObject({ httpStatusCode: status });
});
