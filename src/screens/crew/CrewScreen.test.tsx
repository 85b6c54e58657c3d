import { screen } from '@testing-library/react-native';

import { buildCrewMember, buildUser, LAPSED_PLAN } from '../../../tests/support/builders';
import { buildActivePlan } from '../../../tests/support/floatPlanBuilders';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { membersListenerFailed, membersReceived } from '../../store/slices/crewSlice';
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
