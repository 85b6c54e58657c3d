import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildCrewMember } from '../../../tests/support/builders';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import type { RootScreenProps } from '../../navigation/types';
import { membersReceived } from '../../store/slices/crewSlice';
import { FloatPlanEditorScreen } from './FloatPlanEditorScreen';

const NEW_PLAN_PROPS = { route: { params: {} } } as RootScreenProps<'FloatPlanEditor'>;

it('mounts only the first rows of a crew of 200', async () => {
  const runtime = await createTestRuntime();
  const members = range(200).map(index => buildCrewMember({ userId: `member${index}` }));
  runtime.store.dispatch(membersReceived(members));

  renderScreen(<FloatPlanEditorScreen {...NEW_PLAN_PROPS} />, runtime);

  expect(screen.getAllByRole('switch').length).toBeLessThan(20);
});
