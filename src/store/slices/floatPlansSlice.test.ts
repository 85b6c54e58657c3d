import { NOW } from '../../../tests/support/builders';
import { buildActivePlan, RETURN_AT } from '../../../tests/support/floatPlanBuilders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { HOUR_MS } from '../../../domain/time';
import { closeFloatPlan, extendFloatPlan } from '../thunks/floatPlansThunks';
import { commandConfirmed, selectPendingCommands } from './commandsSlice';
import {
  ownPlansReceived,
  planSaved,
  selectPendingClosedState,
  selectPendingReturnAt,
  selectPeopleAboardCount,
  selectPlan,
  selectRescueDetails,
  watchedPlansReceived,
} from './floatPlansSlice';

const PLAN = buildActivePlan();

async function createRuntimeWithPlan() {
  const runtime = await createTestRuntime();
  runtime.store.dispatch(ownPlansReceived([PLAN]));
  return runtime;
}

async function getStateAfterRestart({ flushStorage, services }) {
  await flushStorage();
  const { store } = await createTestRuntime({ services: { storage: services.storage } });
  return store.getState();
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['a return', closeFloatPlan(PLAN.id, 'returned'), { state: 'returned' }],
  ['an extension', extendFloatPlan(PLAN), { expectedReturnAt: RETURN_AT + HOUR_MS }],
])('%s', (_description, thunk, expectedChange) => {
  it('leaves the plan unchanged while it is pending', async () => {
    const { store } = await createRuntimeWithPlan();

    store.dispatch(thunk);

    expect(selectPlan(store.getState(), PLAN.id)).toEqual(PLAN);
  });

  it('changes the plan when the server confirms it', async () => {
    const { store } = await createRuntimeWithPlan();
    store.dispatch(thunk);

    store.dispatch(commandConfirmed(selectPendingCommands(store.getState())[0]));

    expect(selectPlan(store.getState(), PLAN.id)).toMatchObject(expectedChange);
  });
});

it('adds a second hour to a pending extension', async () => {
  const { store } = await createRuntimeWithPlan();

  store.dispatch(extendFloatPlan(PLAN));
  store.dispatch(extendFloatPlan(PLAN));

  expect(selectPendingReturnAt(store.getState(), PLAN.id)).toBe(RETURN_AT + 2 * HOUR_MS);
});

it('keeps a pending return across a restart', async () => {
  const runtime = await createRuntimeWithPlan();
  runtime.store.dispatch(closeFloatPlan(PLAN.id, 'returned'));

  expect(selectPendingClosedState(await getStateAfterRestart(runtime), PLAN.id)).toBe('returned');
});

it('keeps a watched plan across a restart', async () => {
  const runtime = await createTestRuntime();
  runtime.store.dispatch(watchedPlansReceived([PLAN]));

  expect(selectPlan(await getStateAfterRestart(runtime), PLAN.id)).toEqual(PLAN);
});

it('ignores a response that is older than the stored plan', async () => {
  const { store } = await createRuntimeWithPlan();

  store.dispatch(planSaved({ ...PLAN, state: 'draft', updatedAt: NOW - 1 }));

  expect(selectPlan(store.getState(), PLAN.id)?.state).toBe('active');
});

it('remembers the rescue details of a deleted plan', async () => {
  const { store } = await createRuntimeWithPlan();

  store.dispatch(ownPlansReceived([]));

  expect(selectRescueDetails(store.getState())?.boatRegistration).toBe('CF 4821 KM');
});

describe('selectPeopleAboardCount', () => {
  it('counts the skipper and the passengers', async () => {
    const { store } = await createRuntimeWithPlan();

    expect(selectPeopleAboardCount(store.getState())).toBe(3);
  });

  it('is null once the owner has marked the plan returned', async () => {
    const { store } = await createRuntimeWithPlan();

    store.dispatch(closeFloatPlan(PLAN.id, 'returned'));

    expect(selectPeopleAboardCount(store.getState())).toBeNull();
  });
});
