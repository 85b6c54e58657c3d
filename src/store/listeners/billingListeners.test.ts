import { createFakePurchase } from '../../../dev/fakes/fakeBilling';
import { RefusalError } from '../../../domain/refusal';
import type { User } from '../../../domain/user/user';
import { buildUser, PLUS_PLAN } from '../../../tests/support/builders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { VERIFICATION_TIMEOUT_MS, verifyPurchase } from '../../api/billingApi';
import { ConnectionError } from '../../api/errors';
import { foregroundChanged } from '../slices/deviceSlice';
import { selectUser } from '../slices/sessionSlice';
import { startBillingListeners } from './billingListeners';

jest.mock('../../api/billingApi');
jest.mock('../../utils/log');

const verifyPurchaseMock = jest.mocked(verifyPurchase);

async function startPhone({
  plan = {} as Partial<User>,
  purchase = createFakePurchase('account'),
} = {}) {
  const runtime = await createTestRuntime({ user: buildUser(plan) });
  runtime.services.billing.currentPurchase.setValue(purchase);
  startBillingListeners(runtime);
  await jest.advanceTimersByTimeAsync(0);
  return runtime;
}

beforeEach(() => {
  jest.useFakeTimers();
  verifyPurchaseMock.mockReset().mockResolvedValue(PLUS_PLAN);
});
afterEach(() => jest.useRealTimers());

it('verifies the purchase of a free user at launch', async () => {
  const { store } = await startPhone();

  expect(selectUser(store.getState())?.plan).toBe('plus');
});

it('makes no request for a user who has Plus', async () => {
  await startPhone({ plan: PLUS_PLAN });

  expect(verifyPurchaseMock).not.toHaveBeenCalled();
});

it('verifies a purchase that was approved while the app was in the background', async () => {
  const { store, services } = await startPhone({ purchase: { state: 'pending' } });
  store.dispatch(foregroundChanged(false));
  services.billing.currentPurchase.setValue(createFakePurchase('account'));

  store.dispatch(foregroundChanged(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectUser(store.getState())?.plan).toBe('plus');
});

it('retries a verification that timed out', async () => {
  verifyPurchaseMock.mockRejectedValueOnce(new ConnectionError('timeout'));
  const { store } = await startPhone();

  await jest.advanceTimersByTimeAsync(VERIFICATION_TIMEOUT_MS);

  expect(selectUser(store.getState())?.plan).toBe('plus');
});

it('does not retry a refused verification', async () => {
  verifyPurchaseMock.mockRejectedValue(new RefusalError('purchase-owned', 'Refused.'));
  await startPhone();

  await jest.advanceTimersByTimeAsync(3 * VERIFICATION_TIMEOUT_MS);

  expect(verifyPurchaseMock).toHaveBeenCalledTimes(1);
});
