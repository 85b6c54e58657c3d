import { act, screen, userEvent } from '@testing-library/react-native';

import {
  createFakeBilling,
  createFakePurchase,
  type FakeBilling,
} from '../../../dev/fakes/fakeBilling';
import { deriveAccountToken } from '../../../domain/billing/purchaseProof';
import { FREE_PLAN, type Plan } from '../../../domain/billing/subscription';
import { RefusalError } from '../../../domain/refusal';
import { buildSubscription } from '../../../tests/support/billingBuilders';
import { buildUser, LAPSED_PLAN, PLUS_PLAN } from '../../../tests/support/builders';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { verifyPurchase } from '../../api/billingApi';
import { ConnectionError } from '../../api/errors';
import { networkChanged } from '../../store/slices/connectivitySlice';
import { UpgradeScreen } from './UpgradeScreen';

jest.mock('../../api/billingApi');
jest.mock('../../utils/log');

const SUBSCRIBE_LABEL = 'Subscribe · $4.99 a month';
const verifyPurchaseMock = jest.mocked(verifyPurchase);
let billing: FakeBilling;

async function openScreen({ plan = FREE_PLAN, isConnected = true } = {}) {
  const runtime = await createTestRuntime({ user: buildUser(plan), services: { billing } });
  runtime.store.dispatch(networkChanged(isConnected));
  renderScreen(<UpgradeScreen />, runtime);
  // Settles the status request that the screen makes when it mounts.
  await act(async () => {});
  return runtime;
}

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

async function pressButton(name: string) {
  await userEvent.press(await findButton(name));
}

beforeEach(() => {
  billing = createFakeBilling();
  jest.spyOn(billing, 'purchase');
  verifyPurchaseMock.mockReset().mockRejectedValue(new ConnectionError('timeout'));
});

it.each([
  ['pending', /Purchase pending/],
  ['cancelled', /You weren’t charged/],
  ['failed', /Your plan hasn’t changed/],
] as const)('explains a %s purchase', async (outcome, expectedText) => {
  billing.outcome.setValue(outcome);
  await openScreen();

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openScreen();

  await pressButton('Restore purchase');

  expect(await screen.findByText(/Nothing to restore/)).toBeOnTheScreen();
});

it('says that a purchase is unconfirmed when the server does not answer', async () => {
  await openScreen();

  await pressButton(SUBSCRIBE_LABEL);

  expect(await screen.findByText(/not confirmed yet/)).toBeOnTheScreen();
});

it('does not start a second purchase while the first is unconfirmed', async () => {
  await openScreen();
  await pressButton(SUBSCRIBE_LABEL);

  await pressButton(SUBSCRIBE_LABEL);

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

it('starts a purchase when the store account lists only an ended one', async () => {
  billing.currentPurchase.setValue(createFakePurchase('account', 'ended'));
  verifyPurchaseMock.mockResolvedValue(FREE_PLAN);
  const { userId } = await openScreen();

  await pressButton(SUBSCRIBE_LABEL);

  expect(billing.purchase).toHaveBeenCalledWith(deriveAccountToken(userId));
});

it('shows the reason for a refusal', async () => {
  billing.currentPurchase.setValue(createFakePurchase('account'));
  verifyPurchaseMock.mockRejectedValue(
    new RefusalError('purchase-owned', 'Another account has it.'),
  );
  await openScreen();

  await pressButton('Restore purchase');

  expect(await screen.findByText('Another account has it.')).toBeOnTheScreen();
});

it('loads the price on a retry', async () => {
  jest.spyOn(billing, 'getStatus').mockRejectedValueOnce(new Error('Store request timed out'));
  await openScreen();

  await pressButton('Try again');

  expect(await findButton(SUBSCRIBE_LABEL)).toBeEnabled();
});

it('shows a period of several months', async () => {
  jest.spyOn(billing, 'getStatus').mockResolvedValue({
    offer: { priceText: '24,99 €', period: { unit: 'month', count: 6 } },
    currentPurchase: { state: 'none' },
  });
  await openScreen();

  expect(await findButton('Subscribe · 24,99 € every 6 months')).toBeEnabled();
});

it('disables the purchase while offline', async () => {
  await openScreen({ isConnected: false });

  expect(await findButton('Subscribe')).toBeDisabled();
});

it('offers a lapsed user a renewal', async () => {
  await openScreen({ plan: LAPSED_PLAN });

  expect(await findButton('Renew · $4.99 a month')).toBeEnabled();
});

it('links a subscriber to the store that bills them', async () => {
  const plan: Plan = { ...PLUS_PLAN, subscription: buildSubscription({ store: 'playStore' }) };
  const { services } = await openScreen({ plan });

  await pressButton('Manage in Google Play');

  expect(services.device.lastOpenedUrl.getValue()).toBe(
    'https://play.google.com/store/account/subscriptions',
  );
});
