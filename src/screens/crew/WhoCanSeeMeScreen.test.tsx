import { screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildCrewMember, buildUser, PLUS_PLAN } from '../../../tests/support/builders';
import { buildActivePlan } from '../../../tests/support/floatPlanBuilders';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { membersReceived } from '../../store/slices/crewSlice';
import { permissionsChecked } from '../../store/slices/deviceSlice';
import { ownPlansReceived } from '../../store/slices/floatPlansSlice';
import { linksReceived } from '../../store/slices/shareLinksSlice';
import { WhoCanSeeMeScreen } from './WhoCanSeeMeScreen';

async function renderAfterActions(actions) {
  const runtime = await createTestRuntime({
    user: buildUser({ ...PLUS_PLAN, visibility: 'hidden' }),
  });
  [membersReceived([]), ...actions].forEach(action => runtime.store.dispatch(action));
  renderScreen(<WhoCanSeeMeScreen />, runtime);
}

it('says that nobody sees a hidden user without crew or links', async () => {
  await renderAfterActions([linksReceived([])]);

  expect(screen.getByText(/^Nobody can see your position/)).toBeOnTheScreen();
});

it('does not say that nobody sees the user before the links have loaded', async () => {
  await renderAfterActions([]);

  expect(screen.queryByText(/^Nobody can see your position/)).toBeNull();
});

it('says that the contacts of an overdue plan keep the last position after location is denied', async () => {
  await renderAfterActions([
    ownPlansReceived([buildActivePlan({ state: 'overdue' })]),
    permissionsChecked({ location: 'blocked' }),
  ]);

  expect(screen.getByText(/plan contacts may still see your last position/)).toBeOnTheScreen();
});

it('says that "Stop all sharing" leaves an open float plan running', async () => {
  await renderAfterActions([ownPlansReceived([buildActivePlan()])]);

  await userEvent.press(screen.getByRole('button', { name: 'Stop all sharing' }));

  expect(screen.getByText(/Your float plan stays active/)).toBeOnTheScreen();
});

it('mounts only the first rows of a crew of 200', async () => {
  const members = range(200).map(index => buildCrewMember({ userId: `member${index}` }));

  await renderAfterActions([membersReceived(members)]);

  expect(screen.getAllByRole('switch').length).toBeLessThan(20);
});
