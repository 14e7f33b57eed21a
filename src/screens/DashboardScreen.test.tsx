import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderConnectedApp, restartApp } from '../../test/renderApp';
import { getReceivedCommands } from '../../test/sessionHarness';
import { advanceAppTime, pressButton } from '../../test/userActions';
import * as textModule from '../components/ui/Text';
import { colorsByScheme } from '../theme';

describe('launch', () => {
  test('connects by ID without a scan', async () => {
    const { services } = await renderConnectedApp();
    const scan = jest.spyOn(services.scooterLink, 'scan');

    await restartApp(services);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
    expect(scan).not.toHaveBeenCalled();
  });

  async function launchOutOfRange() {
    jest.setSystemTime(new Date(2027, 0, 9, 9, 38));
    const { scooter, services } = await renderConnectedApp({ locked: true });
    await act(() => scooter.powerOff());
    await restartApp(services);
  }

  test('shows placeholders before the first frame', async () => {
    await launchOutOfRange();

    expect(screen.getAllByLabelText(/, no value yet$/).length).toBeGreaterThanOrEqual(8);
  });

  test('shows the last confirmed lock state with its time', async () => {
    await launchOutOfRange();

    expect(screen.getByText(/^Locked · 0?9:38/)).toBeOnTheScreen();
  });
});

describe('values', () => {
  test('shows the sign of negative values', async () => {
    await renderConnectedApp({ currentA: -12.5, boardTempC: -5.5 });

    expect(screen.getByText('-12.5')).toBeOnTheScreen();
    expect(screen.getByText('-5.5')).toBeOnTheScreen();
  });

  test.each([
    [70, 'surface'],
    [70.1, 'dangerFill'],
  ] as const)('fills the tile at boardTempC %d with %s', async (boardTempC, token) => {
    await renderConnectedApp({ boardTempC });

    expect(screen.getByLabelText(/^Controller,/)).toHaveStyle({
      backgroundColor: colorsByScheme.light[token],
    });
  });

  test('shows a badge while zero-start is on', async () => {
    await renderConnectedApp({ zeroStart: true });

    expect(screen.getByText('Zero-start')).toBeOnTheScreen();
  });

  test('announces a lock change but no other frame', async () => {
    const { scooter } = await renderConnectedApp({ speedKmh: 2 });
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

    await advanceAppTime(2000);
    scooter.update({ speedKmh: 0, locked: true });
    await advanceAppTime(2000);

    expect(announce.mock.calls).toEqual([['Locked', { queue: true }]]);
  });
});

describe('rendering', () => {
  test.each([
    [{}, []],
    [{ boardTempC: 50 }, ['50.0']],
    [{ speedKmh: 15.2, powerW: 0 }, ['15.2', 'km/h']],
  ])('a frame with changes %j re-renders only %j', async (changes, expectedTexts) => {
    const renderText = jest.spyOn(textModule, 'Text');
    const { scooter } = await renderConnectedApp();
    renderText.mockClear();

    scooter.update(changes);
    await act(() => scooter.sendFrame());

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(expectedTexts);
  });
});

describe('lock', () => {
  test('locks a rolling scooter after the confirmation', async () => {
    const { scooter } = await renderConnectedApp({ speedKmh: 2.1 });

    await pressButton('Lock');
    expect(scooter.state.locked).toBe(false);
    await pressButton('Lock scooter');

    expect(scooter.state.locked).toBe(true);
  });

  test('hides the Dashboard from screen readers during the confirmation', async () => {
    await renderConnectedApp({ speedKmh: 2.1 });

    await pressButton('Lock');

    expect(screen.queryByRole('button', { name: 'Settings' })).not.toBeOnTheScreen();
  });

  test('checks the speed again on confirmation', async () => {
    const { scooter } = await renderConnectedApp({ speedKmh: 2.1 });
    await pressButton('Lock');
    scooter.update({ speedKmh: 8 });
    await advanceAppTime(500);

    await pressButton('Lock scooter');

    expect(screen.getByText('Stop the scooter first.')).toBeOnTheScreen();
    expect(getReceivedCommands(scooter, 'lock')).toEqual([]);
  });

  test('sends one command when the scooter confirms between the taps of a double tap', async () => {
    const { scooter } = await renderConnectedApp();

    await pressButton('Lock');
    await act(() => scooter.sendFrame());
    await pressButton('Unlock');

    expect(getReceivedCommands(scooter, 'lock')).toEqual([{ op: 'lock', on: true }]);
  });

  test('shows an error when the reply is lost', async () => {
    const { scooter } = await renderConnectedApp();
    scooter.faults.loseNextReply('lock');

    await pressButton('Lock');
    await advanceAppTime(3000);

    expect(screen.getByText(/did not answer/)).toBeOnTheScreen();
  });

  test('plays haptic feedback after unlocking', async () => {
    const { services } = await renderConnectedApp({ locked: true });

    await pressButton('Unlock');
    await advanceAppTime(500);

    expect(services.haptics.playedFeedback).toEqual(['success']);
  });
});

describe('wake lock', () => {
  test('is held while the scooter is connected and unlocked', async () => {
    const { services } = await renderConnectedApp();

    expect([...services.wakeLock.activeTags]).toEqual(['dashboard']);
  });

  test.each([{ locked: true }, { isPoweredOn: false }])('is released after %j', async (changes) => {
    const { scooter, services } = await renderConnectedApp();

    await act(() => scooter.update(changes));
    await advanceAppTime(500);

    expect(services.wakeLock.activeTags.size).toBe(0);
  });
});

test('reconnects through the Retry button after reconnection has stopped', async () => {
  const { scooter } = await renderConnectedApp();
  await act(() => scooter.powerOff());
  await advanceAppTime(130_000);
  scooter.powerOn();

  await pressButton('Retry');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('reports Bluetooth off after reconnection has stopped', async () => {
  const { scooter, services } = await renderConnectedApp();
  await act(() => scooter.powerOff());
  await advanceAppTime(130_000);

  await act(() => services.bluetoothAdapter.setStatus('poweredOff'));

  expect(screen.getByText('Bluetooth is off.')).toBeOnTheScreen();
});
