import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { Button } from '.';

it('ignores a press while it is loading', async () => {
  const onPress = jest.fn();
  renderScreen(
    <Button label="Save" icon="check" isLoading onPress={onPress} />,
    await createTestRuntime(),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
