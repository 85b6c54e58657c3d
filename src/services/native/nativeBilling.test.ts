import { PLUS_PRODUCT_ID } from '../../../domain/billing/purchaseProof';
import { setPlatform } from '../../../tests/support/nativePlatform';
import { nativeBilling } from './nativeBilling';
import NativeStoreBilling from './specs/NativeStoreBilling';

jest.mock('./specs/NativeStoreBilling', () => ({
  getOffer: jest.fn(),
  getPurchase: jest.fn(),
  startPurchase: jest.fn(),
  restorePurchase: jest.fn(),
}));

const store = jest.mocked(NativeStoreBilling);
const ACCOUNT_TOKEN = '3f2504e0-4f89-51d3-9a0c-0305e82c3301';

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('ios');
  store.getOffer.mockResolvedValue({ priceText: '4,99 €', isoPeriod: 'P1M' });
  store.getPurchase.mockResolvedValue({ state: 'none' });
});

it.each([
  ['P7D', { unit: 'day', count: 7 }],
  ['P1W', { unit: 'week', count: 1 }],
  ['P6M', { unit: 'month', count: 6 }],
  ['P1Y', { unit: 'year', count: 1 }],
])("returns the store's price with the period %s", async (isoPeriod, period) => {
  store.getOffer.mockResolvedValue({ priceText: '4,99 €', isoPeriod });

  expect((await nativeBilling.getStatus()).offer).toEqual({ priceText: '4,99 €', period });
});

it('rejects a period with two units', async () => {
  store.getOffer.mockResolvedValue({ priceText: '$1', isoPeriod: 'P1M3D' });

  await expect(nativeBilling.getStatus()).rejects.toThrow('received P1M3D');
});

it('reads the status without a restore, which can show a prompt', async () => {
  await nativeBilling.getStatus();

  expect(store.restorePurchase).not.toHaveBeenCalled();
});

it('purchases the Plus product for the account token', async () => {
  store.startPurchase.mockResolvedValue({ state: 'pending' });

  await nativeBilling.purchase(ACCOUNT_TOKEN);

  expect(store.startPurchase).toHaveBeenCalledWith(PLUS_PRODUCT_ID, ACCOUNT_TOKEN);
});

it.each([
  ['ios', 'appStore'],
  ['android', 'playStore'],
] as const)('returns a proof on %s for %s', async (os, storeName) => {
  setPlatform(os);
  store.startPurchase.mockResolvedValue({ state: 'purchased', token: 'token' });

  expect(await nativeBilling.purchase(ACCOUNT_TOKEN)).toEqual({
    state: 'purchased',
    proof: { store: storeName, token: 'token' },
  });
});

it.each(['pending', 'cancelled', 'none'])('returns the state %s without a proof', async state => {
  store.restorePurchase.mockResolvedValue({ state });

  expect(await nativeBilling.restore()).toEqual({ state });
});

it('rejects a completed purchase that has no token', async () => {
  store.startPurchase.mockResolvedValue({ state: 'purchased' });

  await expect(nativeBilling.purchase(ACCOUNT_TOKEN)).rejects.toThrow('token');
});
