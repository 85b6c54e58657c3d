import { screen } from '@testing-library/react-native';

import type { AlertsStatus } from '../../../domain/alerts/alertsStatus';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { AlertsEmptyState } from './AlertsEmptyState';

it.each<[AlertsStatus, string]>([
  ['current', 'No alerts nearby.'],
  ['loading', 'Checking for alerts…'],
  ['offline', 'Can’t check for alerts.'],
  ['weatherUnavailable', 'Weather is unavailable.'],
  ['weatherIncomplete', 'Some weather alerts may be missing.'],
  ['noPosition', 'Waiting for GPS.'],
  ['oldPosition', 'Waiting for GPS.'],
])('with status %s shows "%s"', async (status, expectedText) => {
  renderScreen(<AlertsEmptyState status={status} filter="all" />, await createTestRuntime());

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
