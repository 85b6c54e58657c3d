import type { SosAlert } from '../../../domain/sos/sosAlert';
import { NOW } from '../../../tests/support/builders';
import { buildSosAlert } from '../../../tests/support/sosBuilders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import type { AppStore } from '../store';
import {
  activeAlertReceived,
  selectHasUnsentSos,
  selectIsSosActive,
  selectIsSosActiveElsewhere,
  selectOwnSos,
  sosContactsAdded,
  sosResolved,
  sosStarted,
  sosSyncConfirmed,
} from './sosSlice';

let store: AppStore;

function startSos() {
  return store.dispatch(sosStarted('public', '')).payload.alertId;
}

function confirmAlert(overrides: Partial<SosAlert>, contactsRefusalMessage: string | null = null) {
  const alert = buildSosAlert(overrides);
  store.dispatch(
    sosSyncConfirmed({ alert, contactsRefusalMessage, revision: alert.revision, now: NOW }),
  );
}

beforeEach(async () => {
  ({ store } = await createTestRuntime());
});

it('keeps a resolution unsent when the response to an earlier revision arrives', () => {
  const id = startSos();
  store.dispatch(sosResolved());

  confirmAlert({ id, revision: 1 });

  expect(selectHasUnsentSos(store.getState())).toBe(true);
});

it('names an unconfirmed earlier alert in a new SOS', () => {
  const earlierId = startSos();
  store.dispatch(sosResolved());

  startSos();

  expect(selectOwnSos(store.getState())?.request.replacedAlertIds).toEqual([earlierId]);
});

it("keeps a new SOS active when an earlier alert's resolution is confirmed", () => {
  const earlierId = startSos();
  store.dispatch(sosResolved());
  startSos();

  confirmAlert({ id: earlierId, state: 'resolved' });

  expect(selectIsSosActive(store.getState())).toBe(true);
});

it('stops requesting contacts that the server refused', () => {
  const id = startSos();
  store.dispatch(sosContactsAdded());

  confirmAlert({ id, revision: 2 }, 'You have no trusted contacts.');

  expect(selectOwnSos(store.getState())?.request.includesContacts).toBe(false);
});

it('requests the outcome when the listener no longer reports the alert', () => {
  confirmAlert({ id: startSos() });

  store.dispatch(activeAlertReceived({ alert: null, now: NOW }));

  expect(selectHasUnsentSos(store.getState())).toBe(true);
});

describe('an expired SOS', () => {
  beforeEach(() => confirmAlert({ id: startSos(), state: 'expired' }));

  it('is not active', () => {
    expect(selectIsSosActive(store.getState())).toBe(false);
  });

  it('is kept for the expiry notice', () => {
    expect(selectOwnSos(store.getState())?.delivery?.alert.state).toBe('expired');
  });
});

describe('an alert from another device', () => {
  beforeEach(() => store.dispatch(activeAlertReceived({ alert: buildSosAlert(), now: NOW })));

  it('is active elsewhere', () => {
    expect(selectIsSosActiveElsewhere(store.getState())).toBe(true);
  });

  it('can be resolved from this device', () => {
    store.dispatch(sosResolved());

    expect(selectOwnSos(store.getState())?.request).toMatchObject({
      alertId: 'alert',
      state: 'resolved',
    });
  });

  it('is not active after a response ends it, before the listener does', () => {
    store.dispatch(sosResolved());

    confirmAlert({ state: 'resolved' });

    expect(selectIsSosActiveElsewhere(store.getState())).toBe(false);
  });
});
