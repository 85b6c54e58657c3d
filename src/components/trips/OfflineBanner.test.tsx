import { screen } from '@testing-library/react-native';

import { queueTripPoints } from '../../../tests/support/queueTripPoints';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { MINUTE_MS } from '../../../domain/time';
import { networkChanged } from '../../store/slices/connectivitySlice';
import { clockChecked, locationWatchFailed } from '../../store/slices/locationSlice';
import { storageStatusChanged } from '../../store/slices/tripsSlice';
import { OfflineBanner } from './OfflineBanner';

it('shows nothing while queued points are uploading', async () => {
  const runtime = await createTestRuntime();
  queueTripPoints(runtime.store, 20);

  renderScreen(<OfflineBanner />, runtime);

  expect(screen.queryByText(/./)).toBeNull();
});

it.each([
  ['Offline. 20 trip points waiting to upload.', networkChanged(false)],
  ['This phone’s clock is 45 min slow.', clockChecked(-45 * MINUTE_MS)],
  ['Can’t save to this phone.', storageStatusChanged(true)],
])('shows "%s"', async (expectedText, action) => {
  const runtime = await createTestRuntime();
  queueTripPoints(runtime.store, 20);
  runtime.store.dispatch(action);

  renderScreen(<OfflineBanner />, runtime);

  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
});

it('says that there is no GPS position after the location watch fails twice', async () => {
  const runtime = await createTestRuntime();
  runtime.store.dispatch(locationWatchFailed());
  runtime.store.dispatch(locationWatchFailed());

  renderScreen(<OfflineBanner />, runtime);

  expect(screen.getByText('No GPS position.')).toBeOnTheScreen();
});
