import { act, screen } from '@testing-library/react-native';

import { colorsByScheme } from '../../src/theme';
import { encodeFrame } from '../fakeScooter/frameEncoder';
import { renderConnectedApp } from '../renderApp';
import { getReceivedCommands } from '../sessionHarness';
import { advanceAppTime, pressButton } from '../userActions';

describe('Live tiles', () => {
  test('shows the speed and power of a frame within 1 s', async () => {
    const { scooter } = await renderConnectedApp();

    scooter.update({ speedKmh: 15.2, powerW: 310 });
    await advanceAppTime(1000);

    expect(screen.getByLabelText(/^Speed,/)).toHaveTextContent('15.2km/h');
    expect(screen.getByLabelText(/^Power,/)).toHaveTextContent(/310W$/);
  });
});

describe('Lock refused while moving', () => {
  test('refuses the lock at 10 km/h', async () => {
    const { scooter } = await renderConnectedApp({ speedKmh: 10 });

    await pressButton('Lock');

    expect(screen.getByText('Stop the scooter first.')).toBeOnTheScreen();
    expect(getReceivedCommands(scooter, 'lock')).toEqual([]);
  });
});

describe('Lock at standstill', () => {
  test('shows the scooter as locked and sets bit 0 of the flags', async () => {
    const { scooter } = await renderConnectedApp();

    await pressButton('Lock');
    await advanceAppTime(500);

    expect(screen.getByText('Locked')).toBeOnTheScreen();
    expect(encodeFrame(scooter.state)[19] & 1).toBe(1);
  });
});

describe('Disconnect handling', () => {
  async function renderDisconnectedDashboard() {
    jest.setSystemTime(new Date(2027, 0, 9, 9, 38));
    const { scooter } = await renderConnectedApp();
    await act(() => scooter.powerOff());
    await advanceAppTime(20_000);
    return scooter;
  }

  test('greys the values and shows when the scooter was last seen', async () => {
    await renderDisconnectedDashboard();

    expect(screen.getByText('78')).toHaveStyle({ color: colorsByScheme.light.foregroundMuted });
    expect(screen.getByText(/^Last seen 0?9:38/)).toBeOnTheScreen();
  });

  test('reconnects when the scooter is switched back on', async () => {
    const scooter = await renderDisconnectedDashboard();

    scooter.powerOn();
    await advanceAppTime(3000);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(screen.queryByText(/^Last seen/)).not.toBeOnTheScreen();
  });
});
