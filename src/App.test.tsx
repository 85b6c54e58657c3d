import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { createTestServices } from '../tests/support/testRuntime';
import { App } from './App';

jest.mock('./store/listeners', () => ({ startListeners: jest.fn() }));
jest.mock('./components/shell/AppShell', () => ({
  AppShell: () => {
    throw new Error('Render failed');
  },
}));

describe('when rendering fails', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
  });

  it('keeps the emergency guidance on screen', async () => {
    await renderAsync(<App services={createTestServices()} />);

    expect(await screen.findByText(/VHF channel 16/)).toBeOnTheScreen();
  });

  it('dials the emergency number', async () => {
    const services = createTestServices();
    await renderAsync(<App services={services} />);

    await fireEventAsync.press(await screen.findByRole('button', { name: 'Call 911' }));

    expect(services.device.lastOpenedUrl.getValue()).toBe('tel:911');
  });
});
