import { screen } from '@testing-library/react-native';

import { buildFix } from '../../../tests/support/builders';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { fixAccepted } from '../../store/slices/locationSlice';
import { ConditionsCard } from './ConditionsCard';

async function renderWithoutObservations(status) {
  const runtime = await createTestRuntime();
  runtime.store.dispatch(fixAccepted(buildFix()));
  renderScreen(<ConditionsCard status={status} />, runtime);
}

it('says that no station has a reading after a successful check', async () => {
  await renderWithoutObservations('current');

  expect(screen.getByText(/^No recent reading/)).toBeOnTheScreen();
});

it('does not say that no station has a reading while offline', async () => {
  await renderWithoutObservations('offline');

  expect(screen.queryByText(/^No recent reading/)).toBeNull();
});
