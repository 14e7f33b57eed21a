import { act, screen, userEvent } from '@testing-library/react-native';

import { renderCodeEntry, renderConnectedApp, restartApp } from '../../test/renderApp';
import { advanceAppTime, pressButton, submitAccessCode } from '../../test/userActions';

test('shows the remaining attempts after a wrong code', async () => {
  await renderCodeEntry();

  await submitAccessCode('000000');

  expect(screen.getByText('Wrong code. 4 attempts left.')).toBeOnTheScreen();
});

test('logs in with a pasted code that has a space and leading zeros', async () => {
  await renderCodeEntry({ code: '003456' });

  await userEvent.paste(screen.getByLabelText('Scooter code'), '003 456');
  await pressButton('Connect');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('keeps the typed code after a timeout', async () => {
  const { scooter } = await renderCodeEntry();
  scooter.faults.loseNextCommand();

  await submitAccessCode('888888');
  await advanceAppTime(3000);

  expect(screen.getByText(/did not answer/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Scooter code')).toHaveDisplayValue('888888');
});

test('stores no code when the remember switch is off', async () => {
  const { services } = await renderCodeEntry();

  await userEvent.press(screen.getByRole('switch', { name: 'Remember on this phone' }));
  await submitAccessCode('888888');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(services.secureStorage.entries.size).toBe(0);
});

test('opens when the scooter rejects the saved code', async () => {
  const { scooter, services } = await renderConnectedApp();
  scooter.update({ code: '654321' });

  await restartApp(services);

  expect(screen.getByText(/saved code no longer works/)).toBeOnTheScreen();
});

test('closes an open sheet when the scooter rejects the saved code', async () => {
  const { scooter } = await renderConnectedApp({}, '/my-scooters');
  await pressButton(/^Forget,/);
  await screen.findByText('Forget scooter');
  scooter.update({ code: '654321' });

  await act(() => scooter.dropConnection());
  await advanceAppTime(3000);

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
});

test('explains the options for a forgotten code', async () => {
  await renderCodeEntry();

  await pressButton('Forgot your code?');

  expect(await screen.findByText('Use a phone that remembers it')).toBeOnTheScreen();
  expect(screen.getByText('Ask the maker’s service')).toBeOnTheScreen();
});

test('disconnects when the rider goes back', async () => {
  const { scooter } = await renderCodeEntry();

  await pressButton('Back');

  expect(scooter.isConnected).toBe(false);
});

test('keeps the remember switch off at the next login', async () => {
  const { services } = await renderCodeEntry();
  await userEvent.press(screen.getByRole('switch', { name: 'Remember on this phone' }));
  await submitAccessCode('888888');

  await restartApp(services);
  await pressButton(/Known/);

  expect(screen.getByRole('switch', { name: 'Remember on this phone' })).not.toBeChecked();
});
