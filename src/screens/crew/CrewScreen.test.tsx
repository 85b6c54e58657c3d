import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { DAY_MS } from '../../../domain/time';
import { buildCrewMember, buildUser, LAPSED_PLAN } from '../../../tests/support/builders';
import { buildActivePlan } from '../../../tests/support/floatPlanBuilders';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { membersListenerFailed, membersReceived } from '../../store/slices/crewSlice';
import { permissionsChecked } from '../../store/slices/deviceSlice';
import { watchedPlansReceived } from '../../store/slices/floatPlansSlice';
import { CrewScreen } from './CrewScreen';

it('shows a loading state until the server has answered', async () => {
  renderScreen(<CrewScreen />, await createTestRuntime());

  expect(screen.getByText('Loading your crew…')).toBeOnTheScreen();
});

it('shows an error when the crew is unknown and the listener has failed', async () => {
  const runtime = await createTestRuntime();
  runtime.store.dispatch(membersListenerFailed());

  renderScreen(<CrewScreen />, runtime);

  expect(screen.getByText('Can’t load your crew')).toBeOnTheScreen();
});

it('shows sharing as paused after a lapse', async () => {
  const runtime = await createTestRuntime({ user: buildUser(LAPSED_PLAN) });
  runtime.store.dispatch(membersReceived([buildCrewMember({ shareLocation: true })]));

  renderScreen(<CrewScreen />, runtime);

  expect(screen.getByText('Paused until you renew Plus')).toBeOnTheScreen();
});

it('shows an overdue plan on the card of its owner', async () => {
  const runtime = await createTestRuntime();
  const member = buildCrewMember();
  const { userId, displayName } = member;
  runtime.store.dispatch(membersReceived([member]));
  runtime.store.dispatch(
    watchedPlansReceived([buildActivePlan({ userId, displayName, state: 'overdue' })]),
  );

  renderScreen(<CrewScreen />, runtime);

  expect(screen.getByRole('button', { name: /Maya is overdue/ })).toBeOnTheScreen();
});

it('mounts only the first rows of 200 pending invites', async () => {
  const runtime = await createTestRuntime();
  const invites = range(200).map(index => ({
    ...buildCrewMember({ userId: `invitee${index}`, status: 'invited' }),
    inviterId: runtime.userId,
    inviteExpiresAt: Date.now() + DAY_MS,
  }));
  runtime.store.dispatch(membersReceived(invites));

  renderScreen(<CrewScreen />, runtime);

  expect(screen.getAllByText('Hasn’t accepted yet').length).toBeLessThan(20);
});

it('keeps the locked sharing switch pressable while location is denied', async () => {
  const runtime = await createTestRuntime();
  runtime.store.dispatch(membersReceived([buildCrewMember()]));
  runtime.store.dispatch(permissionsChecked({ location: 'blocked' }));

  renderScreen(<CrewScreen />, runtime);

  expect(screen.getByRole('switch', { name: /^Share my location/ })).toBeEnabled();
});
