import { act, screen, userEvent } from '@testing-library/react-native';

import { FakeScooter } from '../../test/fakeScooter/FakeScooter';
import { createPreparedServices, renderApp, renderConnectedApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';

async function renameScooter(input: string) {
  await renderConnectedApp({}, '/my-scooters');
  await pressButton(/^Rename,/);
  await userEvent.paste(await screen.findByLabelText('Name'), input);
  await pressButton('Save');
}

test('shows a new nickname', async () => {
  await renameScooter('  通勤 🛴 ');

  expect(screen.getByRole('button', { name: 'Rename, 通勤 🛴' })).toBeOnTheScreen();
});

test('shows the error of an invalid nickname', async () => {
  await renameScooter('a'.repeat(31));

  expect(screen.getByText('Use at most 30 characters.')).toBeOnTheScreen();
});

test('switches to another scooter', async () => {
  const scooters = [new FakeScooter({ batteryPct: 55 }), new FakeScooter({ serial: '03C9' })];
  await renderApp(await createPreparedServices(scooters, scooters), '/my-scooters');

  await pressButton('Connect, Premium A 7F21');

  expect(screen.getByLabelText('Battery, 55 percent')).toBeOnTheScreen();
});

test('disconnects the scooter', async () => {
  const { scooter } = await renderConnectedApp({}, '/my-scooters');

  await pressButton(/^Disconnect,/);

  expect(scooter.isConnected).toBe(false);
});

test('keeps the saved code when forgetting is cancelled', async () => {
  const { services } = await renderConnectedApp({}, '/my-scooters');

  await pressButton(/^Forget,/);
  await pressButton('Cancel');

  expect(services.secureStorage.entries.size).toBe(1);
});

test('opens without the Bluetooth permission', async () => {
  const { services } = await renderConnectedApp();
  await act(() => services.bluetoothAdapter.setStatus('permissionBlocked'));

  await userEvent.press(screen.getByText('My Scooters'));

  expect(screen.getByText('Premium A 7F21')).toBeOnTheScreen();
});

test('forgets a scooter after resetting a corrupt ride database', async () => {
  const { services } = await renderConnectedApp({}, '/my-scooters');
  services.rideDatabase.setFaults({ isCorrupt: true });
  await pressButton(/^Forget,/);
  await pressButton('Forget scooter');

  await pressButton('Reset');

  expect(screen.getByText('No scooters yet')).toBeOnTheScreen();
});
