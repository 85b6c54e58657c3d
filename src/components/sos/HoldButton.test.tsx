import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { HoldButton } from './HoldButton';

async function renderHoldButton() {
  const onComplete = jest.fn();
  renderScreen(
    <HoldButton label="Send public SOS" confirmationMessage="" onComplete={onComplete} />,
    await createTestRuntime(),
  );
  return { onComplete, button: screen.getByRole('button', { name: 'Send public SOS' }) };
}

beforeEach(() => jest.useFakeTimers());

it.each(['accessibilityAction', 'accessibilityTap'])(
  'completes without a hold after %s and a confirmation',
  async eventName => {
    const { onComplete, button } = await renderHoldButton();

    fireEvent(button, eventName);
    await userEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(onComplete).toHaveBeenCalledTimes(1);
  },
);

it('does not complete when the confirmation is cancelled', async () => {
  const { onComplete, button } = await renderHoldButton();

  fireEvent(button, 'accessibilityTap');
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onComplete).not.toHaveBeenCalled();
});
