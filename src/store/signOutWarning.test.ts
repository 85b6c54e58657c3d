import { buildActivePlan } from '../../tests/support/floatPlanBuilders';
import { createTestRuntime } from '../../tests/support/testRuntime';
import { selectSignOutWarning } from './signOutWarning';
import { ownPlansReceived, watchedPlansReceived } from './slices/floatPlansSlice';

it('has no warning for a returned float plan', async () => {
  const { store } = await createTestRuntime();

  store.dispatch(ownPlansReceived([buildActivePlan({ state: 'returned' })]));

  expect(selectSignOutWarning(store.getState())).toBeNull();
});

it('warns that an open float plan stays active', async () => {
  const { store } = await createTestRuntime();

  store.dispatch(ownPlansReceived([buildActivePlan()]));

  expect(selectSignOutWarning(store.getState())).toContain('Your float plan stays active');
});

it('warns a notify contact that overdue alerts stop', async () => {
  const { store } = await createTestRuntime();

  store.dispatch(watchedPlansReceived([buildActivePlan({ userId: 'skipper' })]));

  expect(selectSignOutWarning(store.getState())).toContain('will not alert you');
});
