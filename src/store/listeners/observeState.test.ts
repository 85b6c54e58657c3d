import { createTestRuntime } from '../../../tests/support/testRuntime';
import { selectThemePreference, themeChanged } from '../slices/preferencesSlice';
import { observeState } from './observeState';

it('does not rerun the effect for an unchanged value', async () => {
  const { store } = await createTestRuntime();
  const effect = jest.fn();
  observeState(store, selectThemePreference, effect);

  store.dispatch(themeChanged('system'));

  expect(effect.mock.calls).toEqual([['system']]);
});

it('runs the cleanup of an effect that changes its own value before the next effect', async () => {
  const { store } = await createTestRuntime();
  const events: string[] = [];

  observeState(store, selectThemePreference, theme => {
    events.push(`start ${theme}`);
    store.dispatch(themeChanged('dark'));
    return () => events.push(`stop ${theme}`);
  });

  expect(events).toEqual(['start system', 'stop system', 'start dark']);
});

it('runs the cleanup on unsubscribe', async () => {
  const { store } = await createTestRuntime();
  const cleanup = jest.fn();
  const unsubscribe = observeState(store, selectThemePreference, () => cleanup);

  unsubscribe();

  expect(cleanup).toHaveBeenCalledTimes(1);
});
