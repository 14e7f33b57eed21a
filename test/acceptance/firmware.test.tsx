import { screen } from '@testing-library/react-native';

import { renderConnectedApp } from '../renderApp';
import { getReceivedCommands } from '../sessionHarness';
import { pressButton } from '../userActions';

async function openFirmware() {
  await pressButton('Settings');
  await pressButton(/^Firmware/);
}

describe('Firmware battery check', () => {
  test('blocks the update with a battery message at 30 %', async () => {
    const { scooter, services } = await renderConnectedApp({ batteryPct: 30 });
    services.server.publishRelease();
    await openFirmware();

    await pressButton('Update');

    expect(screen.getByText('Charge the scooter first')).toBeOnTheScreen();
    expect(getReceivedCommands(scooter, 'beginUpdate')).toEqual([]);
  });
});

describe('Firmware offline', () => {
  test('shows "Cannot check for updates" and does not crash', async () => {
    const { services } = await renderConnectedApp();
    services.server.publishRelease();
    services.network.setConnected(false);

    await openFirmware();

    expect(screen.getByText('Cannot check for updates')).toBeOnTheScreen();
    expect(services.server.crashReports).toEqual([]);
  });
});
