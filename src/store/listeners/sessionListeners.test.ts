import { delay } from 'es-toolkit';

import { createTestRuntime } from '../../../tests/support/testRuntime';
import { subscribeToAccount } from '../../api/authApi';
import { subscribeToUser } from '../../api/userApi';
import { selectPendingVisibility, selectUser, selectUserId } from '../slices/sessionSlice';
import { changeVisibility, signOutUser } from '../thunks/sessionThunks';
import { startAuthListener, startProfileListener } from './sessionListeners';

jest.mock('../../api/authApi');
jest.mock('../../api/userApi');

async function startWithPendingCommand() {
  const runtime = await createTestRuntime();
  startAuthListener(runtime);
  startProfileListener(runtime);
  runtime.store.dispatch(changeVisibility('hidden'));
  return runtime;
}

async function emitAccount(id: string | null) {
  const [, onChange] = jest.mocked(subscribeToAccount).mock.lastCall!;
  await onChange(
    id === null ? null : { id, email: null, suggestedName: null, provider: 'password' },
  );
}

function getProfileObserver() {
  return jest.mocked(subscribeToUser).mock.lastCall![2];
}

it('keeps unsent data when the same account signs in after an expired session', async () => {
  const { store } = await startWithPendingCommand();

  await emitAccount(null);
  await emitAccount('owner');

  expect(selectPendingVisibility(store.getState())).toBe('hidden');
});

it('clears unsent data when another account signs in', async () => {
  const { store } = await startWithPendingCommand();

  await emitAccount(null);
  await emitAccount('stranger');

  expect(selectPendingVisibility(store.getState())).toBeNull();
});

it('leaves nothing of the account in storage after sign-out', async () => {
  const { store, services, flushStorage } = await startWithPendingCommand();
  await flushStorage();

  await store.dispatch(signOutUser());
  await flushStorage();

  expect([...services.storage.values.values()].join()).not.toMatch(/Sam Carter|setVisibility/);
});

it('keeps the cached profile while the listener is offline', async () => {
  const { store } = await startWithPendingCommand();

  getProfileObserver().onStale?.();

  expect(selectUser(store.getState())?.displayName).toBe('Sam Carter');
});

it('signs out when the account is deleted on another device', async () => {
  const { store } = await startWithPendingCommand();

  getProfileObserver().onData(null);
  await delay(0);

  expect(selectUserId(store.getState())).toBeNull();
});
