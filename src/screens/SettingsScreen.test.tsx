import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  createPreparedServices,
  renderApp,
  renderConnectedApp,
  restartApp,
} from '../../test/renderApp';
import { getReceivedCommands } from '../../test/sessionHarness';
import { advanceAppTime, pressButton, pressControl } from '../../test/userActions';

function renderSettings(scooterOptions = {}) {
  return renderConnectedApp({ maxSpeedKmh: 20, code: '024680', ...scooterOptions }, '/settings');
}

function getSlider() {
  return screen.getByRole('adjustable', { name: 'Speed limit' });
}

function getNativeSlider() {
  return screen.getByTestId('speed-limit-slider', { includeHiddenElements: true });
}

async function dragSlider(limitKmh: number) {
  await fireEvent(getNativeSlider(), 'valueChange', limitKmh);
}

async function releaseSlider(limitKmh: number) {
  await dragSlider(limitKmh);
  await fireEvent(getNativeSlider(), 'slidingComplete', limitKmh);
  await advanceAppTime();
}

describe('SettingsScreen', () => {
  test('shows the battery type of the scooter', async () => {
    await renderSettings({ batteryType: 'Li-ion 52 V 18 Ah' });

    expect(screen.getByLabelText('Battery type, Li-ion 52 V 18 Ah')).toBeOnTheScreen();
  });

  test('shows only the App section without a scooter', async () => {
    await renderApp(await createPreparedServices([]), '/settings');

    expect(screen.getByRole('button', { name: 'Display and units' })).toBeOnTheScreen();
    expect(screen.queryByText(/Speed limit|Change Code/)).not.toBeOnTheScreen();
  });
});

describe('speed limit', () => {
  test('offers the range of the scooter in 5 km/h steps', async () => {
    await renderSettings({ maxSpeedRange: { min: 10, max: 45 } });

    expect(getNativeSlider().props).toMatchObject({ minimumValue: 10, maximumValue: 45, step: 5 });
  });

  test('writes once, on release', async () => {
    const { scooter } = await renderSettings();

    await dragSlider(15);
    await releaseSlider(10);

    expect(getReceivedCommands(scooter, 'maxSpeed')).toEqual([{ op: 'maxSpeed', v: 10 }]);
    expect(getSlider()).toHaveAccessibilityValue({ text: '10 kilometres per hour' });
  });

  test('writes nothing when released at the confirmed value', async () => {
    const { scooter } = await renderSettings();

    await dragSlider(15);
    await releaseSlider(20);

    expect(getReceivedCommands(scooter, 'maxSpeed')).toEqual([]);
  });

  test('shows that a write is pending until the reply arrives', async () => {
    const { scooter } = await renderSettings();
    scooter.faults.delayNextReply(1000);

    await releaseSlider(10);
    expect(getSlider()).toBeBusy();

    await advanceAppTime(1000);
    expect(getSlider()).not.toBeBusy();
  });

  test.each([
    ['RANGE', (scooter) => scooter.faults.failNextReply('RANGE'), /does not allow that value/],
    ['MOVING', (scooter) => scooter.faults.failNextReply('MOVING'), 'Stop the scooter first.'],
    ['a timeout', (scooter) => scooter.faults.loseNextCommand(), /did not answer/],
    [
      'a disconnect',
      (scooter) => {
        scooter.faults.loseNextCommand();
        setTimeout(() => scooter.powerOff(), 500);
      },
      /did not answer/,
    ],
  ])(
    'returns to the confirmed value with a message on %s',
    async (_description, injectFault, message) => {
      const { scooter } = await renderSettings();
      injectFault(scooter);

      await releaseSlider(10);
      await advanceAppTime(3000);

      expect(getNativeSlider()).toHaveProp('value', 20);
      expect(screen.getByText(message)).toBeOnTheScreen();
    },
  );

  test.each([
    ['increment', 20, 25],
    ['decrement', 20, 15],
    ['increment', 25, undefined],
  ])('on a screen reader %s from %d writes %s', async (actionName, maxSpeedKmh, expectedKmh) => {
    const { scooter } = await renderSettings({ maxSpeedKmh });

    await fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceAppTime();

    expect(getReceivedCommands(scooter, 'maxSpeed')[0]?.v).toBe(expectedKmh);
  });

  test('shows the stored value, disabled and with the reason, while disconnected', async () => {
    const { scooter, services } = await renderSettings({ maxSpeedKmh: 15 });
    await act(() => scooter.powerOff());

    await restartApp(services, '/settings');

    expect(getSlider()).toHaveAccessibilityValue({ text: '15 kilometres per hour' });
    expect(getSlider()).toBeDisabled();
    expect(screen.getByText(/once the scooter is connected/)).toBeOnTheScreen();
  });

  test('shows a change from another phone after reconnecting', async () => {
    const { scooter } = await renderSettings();
    await act(() => scooter.powerOff());

    scooter.update({ maxSpeedKmh: 10, isPoweredOn: true });
    await advanceAppTime(6000);

    expect(getSlider()).toHaveAccessibilityValue({ text: '10 kilometres per hour' });
  });

  test('shows the mph equivalent beside the km/h step', async () => {
    await renderSettings();
    await pressButton('Display and units');

    await pressControl('radio', 'Miles');
    await pressButton('Back');

    expect(getSlider()).toHaveAccessibilityValue({ text: '12.4 miles per hour' });
    expect(screen.getByText('20 km/h')).toBeOnTheScreen();
  });
});

describe('saved code', () => {
  test('appears after the phone authenticates its owner, also while disconnected', async () => {
    const { scooter } = await renderSettings();
    await act(() => scooter.powerOff());

    await pressButton('Show saved code');

    expect(await screen.findByText('024680')).toBeOnTheScreen();
  });

  test.each(['rejected', 'unavailable'])(
    'stays hidden when authentication is %s',
    async (result) => {
      const { services } = await renderSettings();
      services.ownerAuthenticator.setResult(result);

      await pressButton('Show saved code');
      await advanceAppTime(1000);

      expect(screen.queryByText('024680')).not.toBeOnTheScreen();
    },
  );

  test.each([
    [
      'has no screen lock',
      (services) => services.ownerAuthenticator.setResult('unavailable'),
      /Set up a screen lock/,
    ],
    [
      'has no saved code',
      (services) => services.secureStorage.entries.clear(),
      /does not remember the code/,
    ],
    [
      'cannot read secure storage',
      (services) => services.secureStorage.setReadFailure(true),
      /Could not read/,
    ],
  ])('explains that the phone %s', async (_description, arrangePhone, message) => {
    const { services } = await renderSettings();
    arrangePhone(services);

    await pressButton('Show saved code');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('is masked in the app switcher', async () => {
    await renderSettings();
    await pressButton('Show saved code');
    await screen.findByText('024680');
    const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

    await act(() => handleAppStateChange('inactive'));

    expect(screen.queryByText('024680')).not.toBeOnTheScreen();
  });

  test('disappears when the app enters the background', async () => {
    const { services } = await renderSettings();
    await pressButton('Show saved code');
    await screen.findByText('024680');

    await act(() => services.appLifecycle.setForeground(false));

    expect(screen.queryByText('024680')).not.toBeOnTheScreen();
  });
});
