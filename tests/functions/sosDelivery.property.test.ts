import { setImmediate as waitForPendingTasks } from 'node:timers/promises';

import { uniq } from 'es-toolkit';
import fc from 'fast-check';

import type { SosRequest, SosResponse } from '../../domain/sos/sosEndpoints';
import { getAlertCollection } from '../../functions/src/sos/sosDocuments';
import { ConnectionError } from '../../src/api/errors';
import { sendSosRequest } from '../../src/api/sosApi';
import { startSosUploads } from '../../src/store/listeners/sosUploads';
import { networkChanged } from '../../src/store/slices/connectivitySlice';
import {
  selectHasUnsentSos,
  selectIsSosActive,
  sosResolved,
  sosStarted,
  sosUpdateRequested,
} from '../../src/store/slices/sosSlice';
import { SOS_FIX } from '../support/sosBuilders';
import { setUpSosServer } from '../support/sosServer';
import { createTestRuntime } from '../support/testRuntime';

jest.mock('../../src/api/sosApi', () => ({ sendSosRequest: jest.fn() }));

const { context, sendRequest, storeBoater } = setUpSosServer();
const { firestore, pushSender } = context;

const STEP_NAMES = [
  'toggleSos',
  'updatePosition',
  'restartApp',
  'deliverRequest',
  'dropRequest',
  'dropResponse',
  'delayRequest',
  'deliverDelayedRequest',
] as const;

interface PendingCall {
  request: SosRequest;
  resolve: (response: SosResponse) => void;
  reject: (error: Error) => void;
}

/** Runs the app's uploader against the real handler. Returns the expected state by alert id. */
async function runScenario(stepNames: (typeof STEP_NAMES)[number][]) {
  const expectedStates: Record<string, 'active' | 'ended'> = {};
  const delayedRequests: SosRequest[] = [];
  const pendingCalls: PendingCall[] = [];
  jest.mocked(sendSosRequest).mockImplementation(
    (_firebase, request) =>
      new Promise((resolve, reject) => {
        pendingCalls.push({ request: { ...request, fix: SOS_FIX }, resolve, reject });
      }),
  );
  let runtime = await createTestRuntime();
  let stopUploads = startSosUploads(runtime);
  let alertId = '';

  async function failCall(handleRequest?: (request: SosRequest) => unknown) {
    for (const call of pendingCalls.splice(0)) {
      await handleRequest?.(call.request);
      call.reject(new ConnectionError('timeout'));
    }
    // A reconnect ends the retry delay.
    runtime.store.dispatch(networkChanged(false));
    runtime.store.dispatch(networkChanged(true));
  }

  const steps = {
    toggleSos() {
      if (selectIsSosActive(runtime.store.getState())) {
        runtime.store.dispatch(sosResolved());
        expectedStates[alertId] = 'ended';
      } else {
        alertId = runtime.store.dispatch(sosStarted('public', '')).payload.alertId;
        expectedStates[alertId] = 'active';
      }
    },
    updatePosition: () => runtime.store.dispatch(sosUpdateRequested()),
    async restartApp() {
      stopUploads();
      delayedRequests.push(...pendingCalls.splice(0).map(({ request }) => request));
      runtime = await createTestRuntime({ services: { storage: runtime.services.storage } });
      stopUploads = startSosUploads(runtime);
    },
    async deliverRequest() {
      const call = pendingCalls.shift();
      call?.resolve(await sendRequest(call.request));
    },
    dropRequest: () => failCall(),
    dropResponse: () => failCall(request => sendRequest(request)),
    delayRequest: () => failCall(request => delayedRequests.push(request)),
    async deliverDelayedRequest() {
      for (const request of delayedRequests.splice(-1)) {
        await sendRequest(request);
      }
    },
  };

  async function runStep(name: keyof typeof steps) {
    await steps[name]();
    await waitForPendingTasks();
  }

  for (const name of ['toggleSos' as const, ...stepNames]) {
    await runStep(name);
  }
  while (selectHasUnsentSos(runtime.store.getState())) {
    await runStep('deliverRequest');
  }
  while (delayedRequests.length > 0) {
    await runStep('deliverDelayedRequest');
  }
  stopUploads();
  return expectedStates;
}

async function getStoredStates() {
  const { docs } = await getAlertCollection(firestore).get();
  return Object.fromEntries(
    docs.map(alert => [alert.id, alert.get('state') === 'active' ? 'active' : 'ended']),
  );
}

const stepNamesArbitrary = fc.array(fc.constantFrom(...STEP_NAMES), {
  minLength: 12,
  maxLength: 24,
});

it('stores exactly one alert per SOS, in its last state, through outages and restarts', () =>
  fc.assert(
    fc
      .asyncProperty(stepNamesArbitrary, async stepNames => {
        const expectedStates = await runScenario(stepNames);

        expect(await getStoredStates()).toEqual(expectedStates);
      })
      .beforeEach(() => firestore.recursiveDelete(getAlertCollection(firestore))),
    { seed: 16, numRuns: 20, endOnFailure: true },
  ));

it('sends a recipient no push twice through outages and restarts', async () => {
  await storeBoater('boater', 1);

  for (const stepNames of fc.sample(stepNamesArbitrary, { seed: 9, numRuns: 8 })) {
    await runScenario(stepNames);
  }

  const eventIds = pushSender.sentMessages.map(({ payload }) => payload.eventId);
  expect(eventIds).not.toEqual([]);
  expect(eventIds).toEqual(uniq(eventIds));
});
