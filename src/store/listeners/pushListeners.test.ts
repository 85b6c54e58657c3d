import { createFakePushGateway } from '../../../dev/fakes/fakePushGateway';
import { createSosEndPush } from '../../../domain/sos/sosMessages';
import { NOW } from '../../../tests/support/builders';
import { buildPushPayload, buildSosAlert } from '../../../tests/support/sosBuilders';
import { createTestRuntime, type TestRuntimeOptions } from '../../../tests/support/testRuntime';
import { ConnectionError } from '../../api/errors';
import { selectDeviceToken } from '../slices/pushSlice';
import { startPushListeners } from './pushListeners';

async function startPush(options?: TestRuntimeOptions) {
  const runtime = await createTestRuntime(options);
  const { pushGateway, notifications } = runtime.services;
  startPushListeners(runtime);
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...runtime,
    listShownTitles: () => notifications.entries.getValue().map(({ title }) => title),
    async emitMessage(payload = buildPushPayload()) {
      pushGateway.emitMessage(payload);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.clearAllTimers());

it('retries a failed registration', async () => {
  const pushGateway = createFakePushGateway();
  jest.spyOn(pushGateway, 'register').mockRejectedValueOnce(new ConnectionError('timeout'));
  const { store } = await startPush({ services: { pushGateway } });

  await jest.advanceTimersByTimeAsync(10_000);

  expect(selectDeviceToken(store.getState())).toBe('owner.phone');
});

it('replaces the SOS notice with the resolved notice', async () => {
  const { emitMessage, listShownTitles } = await startPush();
  await emitMessage();

  await emitMessage(createSosEndPush(buildSosAlert({ state: 'resolved' })));

  expect(listShownTitles()).toEqual(['Sam Carter is safe']);
});

it('keeps the resolved notice when the SOS arrives after it', async () => {
  const { emitMessage, listShownTitles } = await startPush();
  await emitMessage(createSosEndPush(buildSosAlert({ state: 'resolved' })));

  await emitMessage();

  expect(listShownTitles()).toEqual(['Sam Carter is safe']);
});

it('does not show a message again after a restart', async () => {
  const firstLaunch = await startPush();
  await firstLaunch.emitMessage();
  await firstLaunch.flushStorage();
  const secondLaunch = await startPush({ services: { storage: firstLaunch.services.storage } });

  await secondLaunch.emitMessage();

  expect(secondLaunch.listShownTitles()).toEqual([]);
});

it('does not show an expired message', async () => {
  const { emitMessage, listShownTitles } = await startPush();

  await emitMessage(buildPushPayload({ channel: 'alerts', expiresAt: NOW }));

  expect(listShownTitles()).toEqual([]);
});

it("shows an SOS that has expired by the phone's clock", async () => {
  const { emitMessage, listShownTitles } = await startPush();

  await emitMessage(buildPushPayload({ expiresAt: NOW }));

  expect(listShownTitles()).toEqual(['SOS: Sam Carter needs help']);
});
