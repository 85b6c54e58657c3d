import { buildActivePlan } from '../../../tests/support/floatPlanBuilders';
import { createTestRuntime, type TestRuntimeOptions } from '../../../tests/support/testRuntime';
import { RefusalError } from '../../../domain/refusal';
import { ConnectionError, ServerError } from '../../api/errors';
import { callFunction } from '../../api/request';
import {
  selectIsVisibilityRestrictionPending,
  selectPendingCommands,
} from '../slices/commandsSlice';
import { networkChanged, selectIsOffline } from '../slices/connectivitySlice';
import { selectPendingVisibility, selectUser } from '../slices/sessionSlice';
import { selectLatestToast } from '../slices/toastSlice';
import { startSharing, stopAllSharing } from '../thunks/crewThunks';
import { closeFloatPlan, extendFloatPlan } from '../thunks/floatPlansThunks';
import { changeVisibility } from '../thunks/sessionThunks';
import { startCommandsListeners } from './commandsListeners';

jest.mock('../../api/request', () => ({ callFunction: jest.fn() }));
const callFunctionMock = jest.mocked(callFunction);

async function startWithHideCommand(options?: TestRuntimeOptions) {
  const runtime = await createTestRuntime(options);
  startCommandsListeners(runtime);
  runtime.store.dispatch(changeVisibility('hidden'));
  await jest.advanceTimersByTimeAsync(0);
  return runtime;
}

beforeEach(() => {
  jest.useFakeTimers();
  callFunctionMock.mockReset();
});
afterEach(() => jest.clearAllTimers());

it('applies a confirmed visibility to the profile', async () => {
  callFunctionMock.mockResolvedValue({});

  const { store } = await startWithHideCommand();

  expect(selectUser(store.getState())?.visibility).toBe('hidden');
});

describe('when the server refuses a command', () => {
  beforeEach(() => callFunctionMock.mockRejectedValue(new RefusalError('reason', 'No profile.')));

  it('drops the command', async () => {
    const { store } = await startWithHideCommand();

    expect(selectPendingCommands(store.getState())).toEqual([]);
  });

  it('shows the reason', async () => {
    const { store } = await startWithHideCommand();

    expect(selectLatestToast(store.getState())?.message).toBe(
      'Your visibility did not change. No profile.',
    );
  });
});

describe('when requests time out', () => {
  beforeEach(() => callFunctionMock.mockRejectedValue(new ConnectionError('timeout')));

  it('retries every 10 seconds', async () => {
    await startWithHideCommand();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(callFunctionMock).toHaveBeenCalledTimes(4);
  });

  it('retries at once when the network returns', async () => {
    const { store } = await startWithHideCommand();

    store.dispatch(networkChanged(false));
    store.dispatch(networkChanged(true));
    await jest.advanceTimersByTimeAsync(0);

    expect(callFunctionMock).toHaveBeenCalledTimes(2);
  });

  it('reports the app as offline', async () => {
    const { store } = await startWithHideCommand();

    expect(selectIsOffline(store.getState())).toBe(true);
  });

  it('reports the restriction as pending', async () => {
    const { store } = await startWithHideCommand();

    expect(selectIsVisibilityRestrictionPending(store.getState())).toBe(true);
  });

  it('replaces a pending command that has the same key', async () => {
    const { store } = await startWithHideCommand();

    store.dispatch(changeVisibility('crew'));

    expect(selectPendingCommands(store.getState())).toMatchObject([
      { input: { visibility: 'crew' } },
    ]);
  });

  it('keeps the command across a restart', async () => {
    const { services } = await startWithHideCommand();

    const { store } = await createTestRuntime({ services: { storage: services.storage } });

    expect(selectPendingVisibility(store.getState())).toBe('hidden');
  });
});

describe('when the server keeps failing one command', () => {
  async function startWithFailingEndpoint(failingName: string) {
    const confirmedNames: string[] = [];
    callFunctionMock.mockImplementation(async (_firebase, name) => {
      if (name === failingName) {
        throw new ServerError('INTERNAL');
      }
      confirmedNames.push(name);
    });
    const runtime = await createTestRuntime();
    startCommandsListeners(runtime);
    return { ...runtime, confirmedNames };
  }

  it('sends a later, independent command without a delay', async () => {
    const { store, confirmedNames } = await startWithFailingEndpoint('setVisibility');

    store.dispatch(changeVisibility('visible'));
    store.dispatch(closeFloatPlan('plan', 'returned'));
    await jest.advanceTimersByTimeAsync(0);

    expect(confirmedNames).toEqual(['closeFloatPlan']);
  });

  it('marks a plan returned while its extension is failing', async () => {
    const { store, confirmedNames } = await startWithFailingEndpoint('extendFloatPlan');
    const plan = buildActivePlan();

    store.dispatch(extendFloatPlan(plan));
    store.dispatch(closeFloatPlan(plan.id, 'returned'));
    await jest.advanceTimersByTimeAsync(0);

    expect(confirmedNames).toEqual(['closeFloatPlan']);
  });

  it('holds later sharing changes that a pending stopAllSharing would undo', async () => {
    const { store, confirmedNames } = await startWithFailingEndpoint('stopAllSharing');

    store.dispatch(stopAllSharing());
    store.dispatch(startSharing('member', null));
    await jest.advanceTimersByTimeAsync(30_000);

    expect(confirmedNames).toEqual([]);
  });

  it('does not report the app as offline', async () => {
    const { store } = await startWithFailingEndpoint('setVisibility');

    store.dispatch(changeVisibility('visible'));
    await jest.advanceTimersByTimeAsync(0);

    expect(selectIsOffline(store.getState())).toBe(false);
  });
});
