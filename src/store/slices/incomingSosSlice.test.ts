import { SOS_LIFETIME_MS, type SosAlert } from '../../../domain/sos/sosAlert';
import { DAY_MS } from '../../../domain/time';
import { NOW } from '../../../tests/support/builders';
import { buildIncomingSosEntry, buildSosAlert } from '../../../tests/support/sosBuilders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { commandConfirmed } from './commandsSlice';
import {
  acknowledgeSos,
  incomingAlertReceived,
  incomingEntriesReceived,
  incomingExpiryChecked,
  incomingSosOpened,
  selectAckStatus,
  selectActiveIncomingSosCount,
  selectIncomingAlert,
  selectSosSenderIds,
  selectSubscribedAlertIds,
  selectUnopenedAlertId,
} from './incomingSosSlice';

function createReceivedAction(overrides: Partial<SosAlert> = {}, now = NOW) {
  return incomingAlertReceived({ alert: buildSosAlert(overrides), now });
}

async function startWithAlert(deviceNow = NOW) {
  const runtime = await createTestRuntime();
  runtime.store.dispatch(incomingEntriesReceived([buildIncomingSosEntry()]));
  runtime.store.dispatch(createReceivedAction({}, deviceNow));
  return runtime;
}

it('does not open an alert again after a position update', async () => {
  const { store } = await startWithAlert();
  store.dispatch(incomingSosOpened('alert'));

  store.dispatch(createReceivedAction({ lat: 38 }));

  expect(selectUnopenedAlertId(store.getState())).toBeNull();
});

it('keeps the array of sender ids across a position update', async () => {
  const { store } = await startWithAlert();
  const senderIds = selectSosSenderIds(store.getState());

  store.dispatch(createReceivedAction({ lat: 38 }));

  expect(selectSosSenderIds(store.getState())).toBe(senderIds);
});

it('keeps an alert across a restart', async () => {
  const { services, flushStorage } = await startWithAlert();
  await flushStorage();

  const { store } = await createTestRuntime({ services: { storage: services.storage } });

  expect(selectActiveIncomingSosCount(store.getState())).toBe(1);
});

it('removes an alert whose entry is deleted', async () => {
  const { store } = await startWithAlert();

  store.dispatch(incomingEntriesReceived([]));

  expect(selectIncomingAlert(store.getState(), 'alert')).toBeNull();
});

describe('expiry on the phone', () => {
  it('applies after 12 hours without the server', async () => {
    const { store } = await startWithAlert();

    store.dispatch(incomingExpiryChecked(NOW + SOS_LIFETIME_MS));

    expect(selectIncomingAlert(store.getState(), 'alert')?.state).toBe('expired');
  });

  it('keeps the subscription, so that a resolution can still arrive', async () => {
    const { store } = await startWithAlert();

    store.dispatch(incomingExpiryChecked(NOW + SOS_LIFETIME_MS));

    expect(selectSubscribedAlertIds(store.getState())).toEqual(['alert']);
  });

  it('does not apply to a new alert when the clock is a day ahead', async () => {
    const { store } = await startWithAlert(NOW + DAY_MS);

    store.dispatch(incomingExpiryChecked(NOW + DAY_MS));

    expect(selectActiveIncomingSosCount(store.getState())).toBe(1);
  });
});

describe('an acknowledgment', () => {
  it('is pending before the server confirms it', async () => {
    const { store } = await startWithAlert();

    store.dispatch(acknowledgeSos('alert'));

    expect(selectAckStatus(store.getState(), 'alert')).toBe('pending');
  });

  it('is sent after the server confirms it', async () => {
    const { store } = await startWithAlert();
    const { payload: command } = store.dispatch(acknowledgeSos('alert'));

    store.dispatch(commandConfirmed(command));

    expect(selectAckStatus(store.getState(), 'alert')).toBe('sent');
  });
});
