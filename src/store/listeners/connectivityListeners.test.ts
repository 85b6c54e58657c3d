import { createTestRuntime } from '../../../tests/support/testRuntime';
import { ConnectionError } from '../../api/errors';
import { reconnectListeners } from '../../api/subscriptions';
import { fetchUser } from '../../api/userApi';
import {
  listenerSyncChanged,
  requestAnswered,
  requestFailed,
  selectIsOffline,
} from '../slices/connectivitySlice';
import { PROBE_INTERVAL_MS, startConnectivityListeners } from './connectivityListeners';

jest.mock('../../api/subscriptions');
jest.mock('../../api/userApi');

async function startWithSyncedListeners() {
  const runtime = await createTestRuntime();
  runtime.store.dispatch(listenerSyncChanged(true));
  startConnectivityListeners(runtime);
  return runtime.store;
}

async function startInOutage() {
  const store = await startWithSyncedListeners();
  jest.mocked(fetchUser).mockRejectedValue(new ConnectionError('timeout'));
  store.dispatch(listenerSyncChanged(false));
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);
  return store;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
});
afterEach(() => jest.clearAllTimers());

it('sends no probe while the listeners are synced', async () => {
  await startWithSyncedListeners();

  await jest.advanceTimersByTimeAsync(10 * PROBE_INTERVAL_MS);

  expect(fetchUser).not.toHaveBeenCalled();
});

it('reports an outage that the operating system does not', async () => {
  const store = await startInOutage();

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('reconnects the listeners once when a probe is answered again', async () => {
  await startInOutage();

  jest.mocked(fetchUser).mockResolvedValue(null);
  await jest.advanceTimersByTimeAsync(3 * PROBE_INTERVAL_MS);

  expect(reconnectListeners).toHaveBeenCalledTimes(1);
});

it('ignores the failure of a request that started before the latest response', async () => {
  const store = await startWithSyncedListeners();

  store.dispatch(requestAnswered());
  store.dispatch(requestFailed({ responseCountAtStart: 0 }));

  expect(selectIsOffline(store.getState())).toBe(false);
});
