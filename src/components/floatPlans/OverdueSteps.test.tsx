import { screen, userEvent } from '@testing-library/react-native';

import type { FloatPlan } from '../../../domain/floatPlans/floatPlan';
import { buildActivePlan } from '../../../tests/support/floatPlanBuilders';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { OverdueSteps } from './OverdueSteps';

async function renderSteps(overrides: Partial<FloatPlan> = {}) {
  const runtime = await createTestRuntime();
  renderScreen(<OverdueSteps plan={buildActivePlan(overrides)} />, runtime);
  return runtime;
}

function listButtonLabels() {
  return screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
}

it('offers the skipper, the passengers with a phone, then the emergency number', async () => {
  await renderSteps();

  expect(listButtonLabels()).toEqual(['Call Sam Carter', 'Call Lee Park', 'Call 911']);
});

it('offers the emergency number when the plan has no phone number', async () => {
  await renderSteps({ skipperPhone: null, passengers: [] });

  expect(listButtonLabels()).toEqual(['Call 911']);
});

it('dials the skipper', async () => {
  const { services } = await renderSteps();

  await userEvent.press(screen.getByRole('button', { name: 'Call Sam Carter' }));

  expect(services.device.lastOpenedUrl.getValue()).toBe('tel:4155550142');
});
