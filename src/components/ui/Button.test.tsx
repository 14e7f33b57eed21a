import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test.each([
  [{}, 1],
  [{ disabled: true }, 0],
  [{ isLoading: true }, 0],
])('with props %j calls onPress %d times', async (props, expectedCallCount) => {
  const onPress = jest.fn();
  await render(<Button label="Lock" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Lock' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
