import { storeCrewPair } from '../../dev/seed/storeCrewPair';
import { deriveAccountToken } from '../../domain/billing/purchaseProof';
import { RENEWAL_MARGIN_MS, type Subscription } from '../../domain/billing/subscription';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import { hasPlus } from '../../domain/user/user';
import type { VerifiedPurchase } from '../../functions/src/billing/receiptVerifier';
import { recheckPurchases } from '../../functions/src/billing/recheckPurchases';
import { deleteBillingData } from '../../functions/src/billing/userData';
import {
  VERIFICATION_RATE_LIMIT,
  verifyPurchase,
} from '../../functions/src/billing/verifyPurchase';
import { requireUser } from '../../functions/src/core/users';
import { buildSubscription, PERIOD_END } from '../support/billingBuilders';
import { NOW } from '../support/builders';
import { sendConcurrentCalls } from '../support/concurrentCalls';
import { exhaustRateLimit, setUpServerContext, storeUser } from '../support/serverContext';

jest.mock('firebase-functions/logger');

const queryStore = jest.fn<Promise<VerifiedPurchase | null>, []>();
const context = {
  ...setUpServerContext(),
  loadReceiptVerifier: async () => ({ verifyProof: queryStore, fetchPurchase: queryStore }),
  billingSecrets: [],
};
const { firestore } = context;

function setStorePurchase(
  subscription: Partial<Subscription> = {},
  overrides: Partial<VerifiedPurchase> = {},
) {
  queryStore.mockResolvedValue({
    purchaseId: 'purchase',
    isTestPurchase: false,
    subscription: buildSubscription(subscription),
    accountToken: deriveAccountToken('owner'),
    acknowledgePurchase: null,
    ...overrides,
  });
}

function submitProof(userId = 'owner') {
  return verifyPurchase(context, {
    userId,
    input: { store: 'appStore', token: 'token' },
    now: NOW,
  });
}

async function readHasPlus(now = NOW, userId = 'owner') {
  return hasPlus(await requireUser(firestore, userId), now);
}

async function readIsSharing() {
  return (await firestore.doc('crews/other/members/owner').get()).get('isSharingWithOwner');
}

beforeEach(async () => {
  queryStore.mockReset();
  setStorePurchase();
  await storeCrewPair(
    firestore,
    { user: await storeUser(context), shareLocation: true },
    { user: await storeUser(context, { id: 'other' }) },
  );
});

describe('verifyPurchase', () => {
  const expectedPlan = { plan: 'plus', planExpiresAt: PERIOD_END + RENEWAL_MARGIN_MS };

  it('returns the plan', async () => {
    expect(await submitProof()).toMatchObject(expectedPlan);
  });

  it('stores the plan in the profile', async () => {
    const plan = await submitProof();

    expect(await requireUser(firestore, 'owner')).toMatchObject({ ...plan, ...expectedPlan });
  });

  it('resumes crew sharing', async () => {
    await submitProof();

    expect(await readIsSharing()).toBe(true);
  });

  it('refuses a proof that the store does not confirm', async () => {
    queryStore.mockResolvedValue(null);

    await expect(submitProof()).rejects.toMatchObject({ reason: 'purchase-invalid' });
    expect(await readHasPlus()).toBe(false);
  });

  it('keeps Plus when an older, ended purchase is restored', async () => {
    await submitProof();
    setStorePurchase({ state: 'ended' }, { purchaseId: 'older' });

    expect((await submitProof()).plan).toBe('plus');
  });

  it('refuses past the rate limit without querying the store', async () => {
    await exhaustRateLimit(context, VERIFICATION_RATE_LIMIT);

    await expect(submitProof()).rejects.toMatchObject({ reason: 'rate-limited' });
    expect(queryStore).not.toHaveBeenCalled();
  });
});

describe('ownership', () => {
  it('refuses a purchase that another account holds', async () => {
    await submitProof();

    await expect(submitProof('other')).rejects.toMatchObject({ reason: 'purchase-owned' });
  });

  it('grants one of two accounts that submit a purchase concurrently', async () => {
    setStorePurchase({}, { accountToken: null });

    const outcomes = await sendConcurrentCalls(['owner', 'other'], submitProof);

    expect(outcomes).toEqual(['accepted', 'purchase-owned']);
  });

  it('moves a purchase to the account that paid for it', async () => {
    await submitProof('other');

    await submitProof();

    expect([await readHasPlus(), await readHasPlus(NOW, 'other')]).toEqual([true, false]);
  });

  it('stops the crew sharing of the account that loses a purchase', async () => {
    await submitProof();
    setStorePurchase({}, { accountToken: deriveAccountToken('other') });

    await submitProof('other');

    expect(await readIsSharing()).toBe(false);
  });

  it('lets another account restore the purchase of a deleted account', async () => {
    await submitProof();
    await firestore.doc('users/owner').delete();

    expect((await submitProof('other')).plan).toBe('plus');
  });

  it('deletes the purchases of one user only', async () => {
    await submitProof();
    setStorePurchase({}, { purchaseId: 'second' });
    await submitProof('other');

    await deleteBillingData(context, 'owner');

    const { docs } = await firestore.collection('purchases').get();
    expect(docs.map(snapshot => snapshot.get('userId'))).toEqual(['other']);
  });
});

describe('acknowledgement', () => {
  const acknowledgePurchase = jest.fn();

  beforeEach(() => {
    acknowledgePurchase.mockReset().mockResolvedValue(undefined);
    setStorePurchase({}, { acknowledgePurchase });
  });

  it('follows the verification', async () => {
    await submitProof();

    expect(acknowledgePurchase).toHaveBeenCalledTimes(1);
  });

  it('is skipped when no plan was granted', async () => {
    await expect(submitProof('deleted')).rejects.toMatchObject({ reason: 'profile-missing' });

    expect(acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('is retried by the next job run after a failure', async () => {
    acknowledgePurchase.mockRejectedValueOnce(new Error('Store responded with status 503'));
    await submitProof();

    await recheckPurchases(context, NOW + MINUTE_MS);

    expect(acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

describe('recheckPurchases', () => {
  const nextPeriodEnd = PERIOD_END + 30 * DAY_MS;

  beforeEach(() => submitProof());

  it('skips a purchase that is not due', async () => {
    queryStore.mockClear();

    await recheckPurchases(context, NOW + MINUTE_MS);

    expect(queryStore).not.toHaveBeenCalled();
  });

  it('keeps Plus while a renewal is late', async () => {
    await recheckPurchases(context, PERIOD_END + DAY_MS);

    expect(await readHasPlus(PERIOD_END + DAY_MS)).toBe(true);
  });

  it('applies a renewal at the first run after a store outage', async () => {
    setStorePurchase({ periodEndsAt: nextPeriodEnd });
    queryStore.mockRejectedValueOnce(new Error('Store responded with status 503'));
    await recheckPurchases(context, PERIOD_END);

    await recheckPurchases(context, PERIOD_END + MINUTE_MS);

    expect(await readHasPlus(nextPeriodEnd)).toBe(true);
  });

  it('keeps Plus through a grace period', async () => {
    setStorePurchase({ state: 'gracePeriod', periodEndsAt: PERIOD_END + 16 * DAY_MS });

    await recheckPurchases(context, PERIOD_END);

    expect(await readHasPlus(PERIOD_END + 15 * DAY_MS)).toBe(true);
  });

  describe('a day after a refund', () => {
    beforeEach(() => {
      setStorePurchase({ state: 'ended', periodEndsAt: NOW + MINUTE_MS });
      return recheckPurchases(context, NOW + DAY_MS);
    });

    it('ends the plan', async () => expect(await readHasPlus(NOW + DAY_MS)).toBe(false));

    it('ends crew sharing', async () => expect(await readIsSharing()).toBe(false));
  });

  it('restores Plus when a failed payment is recovered', async () => {
    setStorePurchase({ state: 'ended' });
    await recheckPurchases(context, PERIOD_END);
    setStorePurchase({ periodEndsAt: nextPeriodEnd });

    await recheckPurchases(context, PERIOD_END + DAY_MS);

    expect(await readHasPlus(PERIOD_END + DAY_MS)).toBe(true);
  });

  it('keeps the paid period of a purchase that the store no longer reports', async () => {
    queryStore.mockResolvedValue(null);

    await recheckPurchases(context, NOW + DAY_MS);

    expect(await readHasPlus(NOW + DAY_MS)).toBe(true);
  });
});
