import { BAY_VIEWPORT } from '../../../tests/support/alertBuilders';
import { buildFix, NOW } from '../../../tests/support/builders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { subscribeToSafetyAlerts } from '../../api/alertsApi';
import { selectAlertsStatus } from '../slices/alertsSelectors';
import { fixAccepted } from '../slices/locationSlice';
import { mapScreenFocusChanged, mapViewportChanged } from '../slices/mapSlice';
import { startAlertsListeners } from './alertsListeners';

jest.mock('../../api/alertsApi');

const unsubscribe = jest.fn();
const subscribe = jest.mocked(subscribeToSafetyAlerts).mockReturnValue(unsubscribe);

async function startStore() {
  jest.clearAllMocks();
  const runtime = await createTestRuntime();
  startAlertsListeners(runtime);
  return runtime.store;
}

it('keeps one subscription while the boat moves within the same cells', async () => {
  const store = await startStore();

  [37.83, 37.832, 37.834].forEach(lat => store.dispatch(fixAccepted(buildFix({ lat }))));

  expect(subscribe).toHaveBeenCalledTimes(1);
});

it('reports offline when the nearby listener loses the server', async () => {
  const store = await startStore();
  store.dispatch(fixAccepted(buildFix()));
  const [, , observer] = subscribe.mock.calls[0];

  observer.onStale?.();

  expect(selectAlertsStatus(store.getState(), NOW)).toBe('offline');
});

it('ends the viewport subscription when the map stops showing', async () => {
  const store = await startStore();
  store.dispatch(mapViewportChanged(BAY_VIEWPORT));
  store.dispatch(mapScreenFocusChanged(true));

  store.dispatch(mapScreenFocusChanged(false));

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
