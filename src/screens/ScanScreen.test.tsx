import { act, screen } from '@testing-library/react-native';

import { FakeScooter } from '../../test/fakeScooter/FakeScooter';
import { createFakeServices } from '../../test/fakeServices';
import { createPreparedServices, renderApp } from '../../test/renderApp';
import { advanceAppTime, pressButton } from '../../test/userActions';

test('explains Bluetooth before it uses the adapter', async () => {
  const services = createFakeServices();
  const getStatus = jest.spyOn(services.bluetoothAdapter, 'getStatus');

  await renderApp(services);

  expect(screen.getByText('Connect over Bluetooth')).toBeOnTheScreen();
  expect(getStatus).not.toHaveBeenCalled();
});

test('shows the empty state when no scooter advertises', async () => {
  await renderApp(await createPreparedServices([]));

  await advanceAppTime(6000);

  expect(
    screen.getByText('No scooter found. Switch the scooter on and stay within 2 m.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Another phone may be connected to it.')).toBeOnTheScreen();
});

test.each([
  ['poweredOff', 'bluetooth'],
  ['permissionBlocked', 'app'],
] as const)('links status %s to the %s settings', async (status, expectedPage) => {
  const services = await createPreparedServices([]);
  services.bluetoothAdapter.setStatus(status);
  await renderApp(services);

  await pressButton('Open settings');

  expect(services.systemSettings.openedPages).toEqual([expectedPage]);
});

test('scans after a denied permission is granted on retry', async () => {
  const services = await createPreparedServices([new FakeScooter()]);
  services.bluetoothAdapter.setStatus('permissionDenied');
  await renderApp(services);

  await pressButton('Try again');

  expect(screen.getByText('No. 7F21')).toBeOnTheScreen();
});

test('scans again on return from the location settings', async () => {
  const services = await createPreparedServices([new FakeScooter()]);
  services.scooterLink.setLocationEnabled(false);
  await renderApp(services);
  expect(screen.getByText('Location is off')).toBeOnTheScreen();

  await act(() => services.appLifecycle.setForeground(false));
  services.scooterLink.setLocationEnabled(true);
  await act(() => services.appLifecycle.setForeground(true));

  expect(screen.getByText('No. 7F21')).toBeOnTheScreen();
});

test.each([
  [{ isRefusingConnections: true }, 'Could not connect'],
  [{ pairingAnswer: 'declined' }, 'Pairing was declined'],
  [{ protocolVersion: 2 }, 'This scooter needs a newer app'],
])('reports fault %j as "%s"', async (faults, expectedTitle) => {
  const scooter = new FakeScooter();
  Object.assign(scooter.faults, faults);
  await renderApp(await createPreparedServices([scooter]));

  await pressButton(/7F21/);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('opens the Dashboard directly for a known scooter with a saved code', async () => {
  const scooters = [new FakeScooter({ batteryPct: 55 }), new FakeScooter({ serial: '03C9' })];
  await renderApp(await createPreparedServices(scooters, scooters), '/scan');

  await pressButton(/7F21, Known/);

  expect(screen.getByLabelText('Battery, 55 percent')).toBeOnTheScreen();
});

test('stops scanning when another screen opens', async () => {
  const services = await createPreparedServices([]);
  await renderApp(services);

  await pressButton('My Scooters');

  expect(services.scooterLink.openScanCount).toBe(0);
});

test('returns to the previous scooter when the rider goes back during a connect', async () => {
  const scooters = [new FakeScooter(), new FakeScooter({ serial: '03C9' })];
  await renderApp(await createPreparedServices(scooters, [scooters[0]]), '/scan');
  scooters[1].faults.pairingDelayMs = 5000;
  await pressButton(/03C9/);

  await pressButton('Back');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});
