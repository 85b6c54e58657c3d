import { getOwnSosStatus } from '../../../domain/sos/ownSos';
import type { SosKind } from '../../../domain/sos/sosAlert';
import type { SosRequest } from '../../../domain/sos/sosEndpoints';
import { createSosAlert } from '../../../domain/sos/sosTransitions';
import { buildFix, buildUser, NOW } from '../../../tests/support/builders';
import { queueTripPoints } from '../../../tests/support/queueTripPoints';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import type { FirebaseServices } from '../../api/firebase';
import { fixAccepted } from '../slices/locationSlice';
import { selectOwnSos, sosMadePublic, sosResolved, sosStarted } from '../slices/sosSlice';
import { selectLatestToast } from '../slices/toastSlice';
import type { AppRuntime } from '../store';
import { startSosUploads } from './sosUploads';
import { startTrackArchiving } from './tracking/trackArchiving';

const mockCallable = jest.fn();
jest.mock('firebase/functions', () => ({ httpsCallable: () => mockCallable }));

const firebase = { auth: { currentUser: { uid: 'owner' } } } as FirebaseServices;

function acceptRequests() {
  mockCallable.mockImplementation(async (request: SosRequest) => ({
    data: { alert: createSosAlert(buildUser(), request, Date.now()), contactsRefusalMessage: null },
  }));
}

function stallRequests() {
  mockCallable.mockImplementation(() => new Promise(() => {}));
}

function listRequests(): SosRequest[] {
  return mockCallable.mock.calls.map(([request]) => request);
}

function getStatus({ store }: AppRuntime) {
  const sos = selectOwnSos(store.getState());
  return sos && getOwnSosStatus(sos, Date.now());
}

async function startSos(kind: SosKind = 'public') {
  const runtime = await createTestRuntime({ services: { firebase } });
  const stopUploads = startSosUploads(runtime);
  runtime.store.dispatch(sosStarted(kind, ''));
  await jest.advanceTimersByTimeAsync(0);

  async function restartApp() {
    stopUploads();
    const restarted = await createTestRuntime({
      services: { firebase, storage: runtime.services.storage },
    });
    startSosUploads(restarted);
    await jest.advanceTimersByTimeAsync(0);
    return restarted;
  }
  return { ...runtime, restartApp };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  mockCallable.mockReset();
});
afterEach(() => jest.clearAllTimers());

describe('when requests never settle', () => {
  beforeEach(stallRequests);

  it('reports the SOS as undelivered', async () => {
    expect(getStatus(await startSos())).toBe('undelivered');
  });

  it('retries every 10 seconds with one alert id', async () => {
    await startSos();

    await jest.advanceTimersByTimeAsync(40_000);

    const alertIds = listRequests().map(({ alertId }) => alertId);
    expect(alertIds).toEqual(Array(5).fill(alertIds[0]));
  });

  it('delivers the SOS when the connection returns', async () => {
    const runtime = await startSos();

    acceptRequests();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getStatus(runtime)).toBe('active');
  });

  it('sends the same request after a restart', async () => {
    const { restartApp } = await startSos();

    await restartApp();

    const [firstRequest, secondRequest] = listRequests();
    expect(secondRequest).toEqual(firstRequest);
  });

  it('keeps the SOS across a restart with 20,000 points queued', async () => {
    const runtime = await startSos();
    startTrackArchiving(runtime);

    queueTripPoints(runtime.store, 20_000);
    await jest.advanceTimersByTimeAsync(1000);

    expect(getStatus(await runtime.restartApp())).toBe('undelivered');
  });

  it('keeps a pending resolution across a restart', async () => {
    const { store, restartApp } = await startSos();

    store.dispatch(sosResolved());

    expect(getStatus(await restartApp())).toBe('resolving');
  });
});

describe('when the server refuses a private SOS', () => {
  const refusal = { reason: 'no-trusted-contacts', message: 'You have no trusted contacts.' };
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
    mockCallable.mockRejectedValue({ details: refusal });
  });

  it('retries every 10 seconds', async () => {
    await startSos('private');

    await jest.advanceTimersByTimeAsync(30_000);

    expect(listRequests()).toHaveLength(4);
  });

  it('stores the reason', async () => {
    const { store } = await startSos('private');

    expect(selectOwnSos(store.getState())?.refusalMessage).toBe(refusal.message);
  });

  it('sends it without a delay once it is made public', async () => {
    const { store } = await startSos('private');

    store.dispatch(sosMadePublic());
    await jest.advanceTimersByTimeAsync(0);

    expect(listRequests().map(({ kind }) => kind)).toEqual(['private', 'public']);
  });
});

describe('when the SOS is delivered', () => {
  beforeEach(acceptRequests);

  it('sends the first fix without a delay', async () => {
    const { store } = await startSos();

    store.dispatch(fixAccepted(buildFix(), { distanceM: 0, isContinuous: false }));
    await jest.advanceTimersByTimeAsync(0);

    expect(listRequests()).toMatchObject([{ fix: null }, { fix: { lat: 37.83 } }]);
  });

  it('sends the latest fix with its age every 15 seconds', async () => {
    const { store } = await startSos();
    store.dispatch(fixAccepted(buildFix()));

    await jest.advanceTimersByTimeAsync(30_000);

    expect(listRequests().slice(1)).toMatchObject([
      { fix: { ageMs: 15_000 } },
      { fix: { ageMs: 30_000 } },
    ]);
  });

  it('reports the SOS as disconnected when updates stop arriving', async () => {
    const runtime = await startSos();

    stallRequests();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getStatus(runtime)).toBe('disconnected');
  });

  it('sends nothing after the resolution is confirmed', async () => {
    const { store } = await startSos();

    store.dispatch(sosResolved());
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listRequests().map(({ state }) => state)).toEqual(['active', 'resolved']);
  });
});

it('sends the SOS within a second when a storage write never settles', async () => {
  acceptRequests();
  const runtime = await createTestRuntime({ services: { firebase } });
  jest.spyOn(runtime.services.storage, 'setItem').mockReturnValue(new Promise(() => {}));
  startSosUploads(runtime);

  runtime.store.dispatch(sosStarted('public', ''));
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getStatus(runtime)).toBe('active');
});

describe('when the server confirms a resolution', () => {
  beforeEach(acceptRequests);

  it('tells the user that the SOS has ended', async () => {
    const { store } = await startSos();

    store.dispatch(sosResolved());
    await jest.advanceTimersByTimeAsync(0);

    expect(selectLatestToast(store.getState())?.message).toBe('Your SOS has ended.');
  });

  it('shows nothing if another SOS started during the request', async () => {
    const { store } = await startSos();

    store.dispatch(sosResolved());
    store.dispatch(sosStarted('public', ''));
    await jest.advanceTimersByTimeAsync(0);

    expect(selectLatestToast(store.getState())).toBeNull();
  });
});
