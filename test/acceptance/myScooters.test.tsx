import { screen } from '@testing-library/react-native';

import { renderConnectedApp } from '../renderApp';
import { pressButton } from '../userActions';

describe('Forget scooter', () => {
  test('empties the list and removes the saved code', async () => {
    const { services } = await renderConnectedApp();
    await pressButton(/switch scooter/);

    await pressButton(/^Forget,/);
    await pressButton('Forget scooter');

    expect(screen.getByText('No scooters yet')).toBeOnTheScreen();
    expect(services.secureStorage.entries.size).toBe(0);
  });
});
