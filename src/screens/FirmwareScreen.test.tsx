import { act, screen } from '@testing-library/react-native';

import { createRandomBytes } from '../../test/firmware/random';
import { renderFirmware } from '../../test/firmware/renderFirmware';
import { interruptTransferAt } from '../../test/firmware/updateHarness';
import { restartApp } from '../../test/renderApp';
import { advanceAppTime, pressButton } from '../../test/userActions';

describe('update check', () => {
  test('shows that the check is pending', async () => {
    await renderFirmware({}, ({ server }) => (server.delayMs = 60_000));
    expect(screen.getByText('Checking for updates…')).toBeOnTheScreen();
  });

  test('shows a failure after 10 s without a reply', async () => {
    await renderFirmware({}, ({ server }) => (server.delayMs = 60_000));

    await advanceAppTime(10_000);

    expect(screen.getByText('Cannot check for updates')).toBeOnTheScreen();
  });

  test('shows both versions and the release notes', async () => {
    await renderFirmware();

    expect(screen.getByLabelText('Installed, 2.3.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Latest, 2.4.1')).toBeOnTheScreen();
    expect(screen.getByText('Smoother brake curve')).toBeOnTheScreen();
  });

  test('offers no update for the installed version', async () => {
    await renderFirmware({ firmwareVersion: '2.4.1' });

    expect(screen.getByText('Your scooter is up to date')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Update' })).not.toBeOnTheScreen();
  });

  test('shows "Cannot check for updates" when the model has no release', async () => {
    await renderFirmware({}, ({ server }) => server.withdrawRelease());

    expect(screen.getByText('Cannot check for updates')).toBeOnTheScreen();
  });

  test('checks again on request', async () => {
    const { services } = await renderFirmware({}, ({ network }) => network.setConnected(false));
    services.network.setConnected(true);

    await pressButton('Check again');

    expect(screen.getByText('Update available')).toBeOnTheScreen();
  });

  test('expands long release notes on request', async () => {
    const notes = 'Smoother brake curve.\n'.repeat(20);
    await renderFirmware({}, ({ server }) => server.publishRelease({ notes }));
    expect(screen.getByText(/^Smoother/)).toHaveProp('numberOfLines', 3);

    await pressButton('Show more');

    expect(screen.getByText(/^Smoother/)).not.toHaveProp('numberOfLines', 3);
  });

  test('installs a downloaded release offline after a restart', async () => {
    const { scooter, services } = await renderFirmware();
    scooter.faults.failNextReply('LOW_BATTERY', 'beginUpdate');
    await pressButton('Update');
    services.network.setConnected(false);

    await restartApp(services, '/firmware');
    expect(screen.getByText('Cannot check for updates')).toBeOnTheScreen();
    await pressButton('Update');
    await advanceAppTime(5000);

    expect(screen.getByText('Update installed')).toBeOnTheScreen();
  });
});

describe('preconditions', () => {
  test('the checklist follows the scooter and the phone', async () => {
    const { scooter, services } = await renderFirmware({ batteryPct: 30 });
    expect(screen.getByLabelText(/^Scooter battery.*, Not yet, 30/)).toBeOnTheScreen();

    scooter.update({ batteryPct: 50 });
    services.phoneBattery.setBatteryPct(19);
    await advanceAppTime(2000);

    expect(screen.getByLabelText(/^Scooter battery.*, OK, 50/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Phone battery.*, Not yet, 19/)).toBeOnTheScreen();
  });

  test('Update reports a low phone battery', async () => {
    await renderFirmware({}, ({ phoneBattery }) => phoneBattery.setBatteryPct(19));

    await pressButton('Update');

    expect(screen.getByText('Charge your phone first')).toBeOnTheScreen();
  });

  test('Update reports a moving scooter', async () => {
    await renderFirmware({ locked: false, speedKmh: 10 });

    await pressButton('Update');

    expect(screen.getByText('Stop the scooter first.')).toBeOnTheScreen();
  });

  test('Update reports a missing connection', async () => {
    const { scooter } = await renderFirmware();
    await act(() => scooter.powerOff());

    await pressButton('Update');

    expect(screen.getByText('Connect the scooter first')).toBeOnTheScreen();
  });

  test('an unlocked scooter can be locked from the message', async () => {
    const { scooter } = await renderFirmware({ locked: false });
    await pressButton('Update');

    await pressButton('Lock');
    await advanceAppTime(500);

    expect(scooter.state.locked).toBe(true);
    expect(screen.queryByText('Lock the scooter first')).not.toBeOnTheScreen();
  });
});

describe('update', () => {
  test('shows each phase, then the new version', async () => {
    const { services } = await renderFirmware();
    services.server.delayMs = 1000;

    await pressButton('Update');
    expect(screen.getByText('Downloading the update')).toBeOnTheScreen();

    await advanceAppTime(1500);
    expect(screen.getByText('Your scooter is restarting')).toBeOnTheScreen();

    await advanceAppTime(3000);
    expect(screen.getByText('Your scooter now runs version 2.4.1.')).toBeOnTheScreen();
  });

  test('shows the progress and the time left of the transfer', async () => {
    const image = createRandomBytes(256 * 1024);
    const { scooter } = await renderFirmware({}, ({ server }) => server.publishRelease({ image }));
    scooter.faults.connectionIntervalMs = 200;

    await pressButton('Update');
    await advanceAppTime(4000);

    expect(screen.getByText('Sending to your scooter')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 62 });
    expect(screen.getByText('About 3 s left')).toBeOnTheScreen();
    expect(screen.getByText('159 of 256 KB')).toBeOnTheScreen();
  });

  test('shows a retry while the scooter is unreachable', async () => {
    const { scooter } = await renderFirmware();
    interruptTransferAt(scooter, 1, () => scooter.powerOff());

    await pressButton('Update');

    expect(screen.getByRole('heading', { name: 'Reconnecting…' })).toBeOnTheScreen();
    expect(screen.getByText('Attempt 2 of 4')).toBeOnTheScreen();
  });

  async function renderFailedUpdate() {
    const { scooter } = await renderFirmware();
    scooter.faults.interceptFirmwarePacket = () => null;
    await pressButton('Update');
    await advanceAppTime(13_000);
    return scooter;
  }

  test('advises a power cycle after the last retry', async () => {
    await renderFailedUpdate();

    expect(screen.getByText(/Switch it off and on, then try again/)).toBeOnTheScreen();
  });

  test('installs on Try again after a failed update', async () => {
    const scooter = await renderFailedUpdate();

    scooter.clearFaults();
    await pressButton('Try again');
    await advanceAppTime(5000);

    expect(screen.getByText('Update installed')).toBeOnTheScreen();
  });
});
