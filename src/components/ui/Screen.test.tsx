import { screen } from '@testing-library/react-native';

import { renderConnectedApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

test('returns to the previous screen', async () => {
  await renderConnectedApp({}, '/settings');
  await pressButton('Display and units');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('opens the start route when a deep link left no history', async () => {
  await renderConnectedApp({}, '/display');

  await pressButton('Back');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});
