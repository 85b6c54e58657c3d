import { screen, userEvent } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { EmergencyCallButton } from './EmergencyCallButton';

beforeEach(() => jest.useFakeTimers());

it("dials the number of the device's region", async () => {
  const device = createFakeDevice('AU');
  renderScreen(<EmergencyCallButton />, await createTestRuntime({ services: { device } }));

  await userEvent.press(screen.getByRole('button', { name: 'Call 000' }));

  expect(device.lastOpenedUrl.getValue()).toBe('tel:000');
});

it('says so when the device cannot call', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const device = { ...createFakeDevice(), openUrl: () => Promise.reject(new Error('No handler')) };
  renderScreen(<EmergencyCallButton />, await createTestRuntime({ services: { device } }));

  await userEvent.press(screen.getByRole('button', { name: 'Call 911' }));

  expect(screen.getByText(/This device can’t call/)).toBeOnTheScreen();
});
