import { screen } from '@testing-library/react-native';

import { pressButton, renderConnectedApp } from '../../../test/renderApp';

describe('Screen back button', () => {
  it('returns to the previous screen', async () => {
    await renderConnectedApp({}, '/settings');
    await pressButton('Display and units');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('opens the start route when a deep link left no history', async () => {
    await renderConnectedApp({}, '/display');

    await pressButton('Back');

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});
