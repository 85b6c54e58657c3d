import { buildCrewMember, buildUser, PLUS_PLAN } from '../../../tests/support/builders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import {
  commandConfirmed,
  commandRefused,
  selectIsVisibilityRestrictionPending,
  selectPendingCommands,
} from '../slices/commandsSlice';
import { membersReceived, selectActiveMember, selectPendingRemovals } from '../slices/crewSlice';
import { selectSharingSummary } from '../slices/sharingSummary';
import {
  changeTrustedContact,
  removeCrewMember,
  startSharing,
  stopAllSharing,
  stopSharing,
} from './crewThunks';
import { changeVisibility } from './sessionThunks';

async function createSharingRuntime() {
  const runtime = await createTestRuntime({ user: buildUser(PLUS_PLAN) });
  runtime.store.dispatch(membersReceived([buildCrewMember({ shareLocation: true })]));
  return runtime;
}

it.each([
  ['stopSharing', stopSharing('member')],
  ['startSharing with an end time', startSharing('member', 1)],
  ['removeCrewMember', removeCrewMember('member')],
  ['stopAllSharing', stopAllSharing()],
])('blocks position uploads while %s is pending', async (_name, thunk) => {
  const { store } = await createSharingRuntime();

  store.dispatch(thunk);

  expect(selectIsVisibilityRestrictionPending(store.getState())).toBe(true);
});

it('still shows sharing as off and pending after a restart', async () => {
  const { store, services, flushStorage } = await createSharingRuntime();
  store.dispatch(stopSharing('member'));
  await flushStorage();

  const restarted = await createTestRuntime({ services: { storage: services.storage } });

  expect(selectActiveMember(restarted.store.getState(), 'member')).toMatchObject({
    shareLocation: false,
    isSharingPending: true,
  });
});

it('keeps a confirmed change before the listener delivers it', async () => {
  const { store } = await createSharingRuntime();
  store.dispatch(stopSharing('member'));

  store.dispatch(commandConfirmed(selectPendingCommands(store.getState())[0]));

  expect(selectActiveMember(store.getState(), 'member')).toMatchObject({
    shareLocation: false,
    isSharingPending: false,
  });
});

it('reverts a refused change', async () => {
  const { store } = await createSharingRuntime();
  store.dispatch(changeTrustedContact('member', true));

  store.dispatch(commandRefused(selectPendingCommands(store.getState())[0]));

  expect(selectActiveMember(store.getState(), 'member')?.trustedContact).toBe(false);
});

it('lists an unconfirmed removal as pending', async () => {
  const { store } = await createSharingRuntime();

  store.dispatch(removeCrewMember('member'));

  expect(selectPendingRemovals(store.getState())).toMatchObject([{ userId: 'member' }]);
});

describe('stopAllSharing', () => {
  it('shows the user as hidden from everyone, pending', async () => {
    const { store } = await createSharingRuntime();

    store.dispatch(stopAllSharing());

    expect(selectSharingSummary(store.getState())).toMatchObject({
      visibility: 'hidden',
      viewerCount: 0,
      isPending: true,
    });
  });

  it('replaces earlier pending commands that would reveal the position', async () => {
    const { store } = await createSharingRuntime();
    store.dispatch(changeVisibility('visible'));
    store.dispatch(startSharing('member', null));

    store.dispatch(stopAllSharing());

    expect(selectPendingCommands(store.getState())).toMatchObject([
      { endpointName: 'stopAllSharing' },
      { input: { visibility: 'hidden' } },
      { input: { shareLocation: false } },
    ]);
  });
});
