import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { buildCrewMember } from '../../../tests/support/builders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { ServicesContext } from '../../contexts/ServicesContext';
import { membersReceived } from '../../store/slices/crewSlice';
import { sosStarted } from '../../store/slices/sosSlice';
import { AppShell } from './AppShell';

jest.useFakeTimers();
// The map needs a chart archive.
jest.mock('../../screens/map/MapScreen', () => ({ MapScreen: () => null }));

const INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

async function pressButtons(names: string[]) {
  for (const name of names) {
    await userEvent.press(screen.getByRole('button', { name }));
  }
}

async function renderCrewTabDuringSos() {
  const { store, services } = await createTestRuntime();
  store.dispatch(membersReceived([buildCrewMember({ displayName: 'Maya' })]));
  store.dispatch(sosStarted('public', ''));
  await renderAsync(
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaInsetsContext value={INSETS}>
            <AppShell />
          </SafeAreaInsetsContext>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>,
  );
  await userEvent.press(screen.getByRole('tab', { name: 'Crew' }));
}

describe.each([
  { modal: 'sheet', openLabels: ['Options for Maya'], closeLabel: 'Close' },
  { modal: 'dialog', openLabels: ['Options for Maya', 'Remove from crew'], closeLabel: 'Cancel' },
])('with an open $modal', ({ openLabels, closeLabel }) => {
  beforeEach(async () => {
    await renderCrewTabDuringSos();
    await pressButtons(openLabels);
  });

  it('hides the screen behind it from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Enter code' })).toBeNull();
  });

  it('keeps the SOS bar accessible', () => {
    expect(screen.getByRole('button', { name: 'I’m safe' })).toBeOnTheScreen();
  });

  it('makes the screen accessible again after it closes', async () => {
    await pressButtons([closeLabel]);

    expect(screen.getByRole('button', { name: 'Enter code' })).toBeOnTheScreen();
  });
});
