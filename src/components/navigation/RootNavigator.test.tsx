import { act, screen } from '@testing-library/react-native';

import { createPreparedServices, renderApp, renderConnectedApp } from '../../../test/renderApp';

test.each(['/ride-tuning', '/firmware', '/code-entry', '/unknown'])(
  'opens the Dashboard for deep link %s on a connected standard model',
  async (url) => {
    await renderConnectedApp({ modelCode: 'standard' }, url);

    expect(screen.getByRole('button', { name: 'Lock' })).toBeOnTheScreen();
  },
);

test.each(['/change-code', '/ride-tuning', '/firmware', '/rides'])(
  'opens Scan for deep link %s without a session',
  async (url) => {
    await renderApp(await createPreparedServices([]), url);

    expect(screen.getByText('Find your scooter')).toBeOnTheScreen();
  },
);

test('closes Settings when the Bluetooth permission is revoked', async () => {
  const { services } = await renderConnectedApp({}, '/settings');

  await act(() => services.bluetoothAdapter.setStatus('permissionBlocked'));

  expect(screen.getByText('Bluetooth permission is off')).toBeOnTheScreen();
});
