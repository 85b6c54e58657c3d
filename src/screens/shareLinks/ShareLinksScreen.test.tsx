import { screen, userEvent } from '@testing-library/react-native';

import { buildUser, LAPSED_PLAN, PLUS_PLAN } from '../../../tests/support/builders';
import { renderScreen } from '../../../tests/support/renderScreen';
import { buildShareLink } from '../../../tests/support/shareLinkBuilders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { networkChanged } from '../../store/slices/connectivitySlice';
import { linksListenerFailed, linksReceived } from '../../store/slices/shareLinksSlice';
import { revokeShareLink } from '../../store/thunks/shareLinksThunks';
import { ShareLinksScreen } from './ShareLinksScreen';

const LINK = buildShareLink({ createdAt: Date.now() });

async function renderAfterActions(actions, plan = PLUS_PLAN) {
  const runtime = await createTestRuntime({ user: buildUser(plan) });
  actions.forEach(action => runtime.store.dispatch(action));
  renderScreen(<ShareLinksScreen />, runtime);
  return runtime;
}

it('shows a loading state until the server has answered', async () => {
  await renderAfterActions([]);

  expect(screen.getByText('Loading your links…')).toBeOnTheScreen();
});

it('shows an error when the links are unknown and the listener has failed', async () => {
  await renderAfterActions([linksListenerFailed()]);

  expect(screen.getByText('Can’t load your links')).toBeOnTheScreen();
});

it('omits an expired link', async () => {
  await renderAfterActions([linksReceived([{ ...LINK, expiresAt: Date.now() }])]);

  expect(screen.getByText('No active links')).toBeOnTheScreen();
});

it('disables creation while offline', async () => {
  await renderAfterActions([networkChanged(false)]);

  expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
});

it('locks creation after a lapse', async () => {
  await renderAfterActions([], LAPSED_PLAN);

  expect(screen.getByText('New links need Plus')).toBeOnTheScreen();
});

it('offers revocation after a lapse', async () => {
  await renderAfterActions([linksReceived([LINK])], LAPSED_PLAN);

  expect(screen.getByRole('button', { name: /^Revoke/ })).toBeEnabled();
});

it('shows an unconfirmed revocation as pending', async () => {
  await renderAfterActions([linksReceived([LINK]), revokeShareLink(LINK.id)]);

  expect(screen.getByText('Revoke pending')).toBeOnTheScreen();
});

it('passes the URL to the share sheet', async () => {
  const { services } = await renderAfterActions([linksReceived([LINK])]);

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(services.sharing.lastShared.getValue()).toEqual({
    destination: 'shareSheet',
    text: expect.stringContaining(LINK.url),
  });
});
