import { act, screen } from '@testing-library/react-native';

import { renderConnectedApp } from '../../test/renderApp';
import { getReceivedCommands } from '../../test/sessionHarness';
import { advanceAppTime, pressButton, pressControl } from '../../test/userActions';

const ZERO_START = /^Zero-start/;
const INDICATOR_SOUND = /^Indicator sound/;
const ACKNOWLEDGEMENT = 'I have read the safety notes';

async function renderRideTuning(scooterOptions = {}) {
  const { scooter } = await renderConnectedApp(scooterOptions, '/ride-tuning');
  return scooter;
}

describe('RideTuningScreen', () => {
  test('shows a level with its preview label', async () => {
    await renderRideTuning({ throttleLevel: 4 });

    expect(screen.getByRole('radio', { name: 'Throttle response 4, Lively' })).toBeChecked();
    expect(screen.getByText('Lively')).toBeOnTheScreen();
  });

  test('applies quick changes to throttle and then brake', async () => {
    const scooter = await renderRideTuning({ throttleLevel: 3, brakeLevel: 2 });
    scooter.faults.replyDelayMs = 1000;

    await pressControl('radio', /^Throttle response 5/);
    await pressControl('radio', /^Brake response 1/);
    await advanceAppTime(2000);

    expect(scooter.state).toMatchObject({ throttleLevel: 5, brakeLevel: 1 });
  });

  test.each([
    ['radio', /^Throttle response 5/],
    ['switch', INDICATOR_SOUND],
  ])('shows that the write of a %s is pending', async (role, name) => {
    const scooter = await renderRideTuning();
    scooter.faults.replyDelayMs = 1000;

    await pressControl(role, name);

    expect(screen.getByRole('progressbar', { name: 'Saving…' })).toBeOnTheScreen();
  });

  test('returns to the confirmed level while the scooter moves', async () => {
    await renderRideTuning({ throttleLevel: 3, speedKmh: 0.1 });

    await pressControl('radio', /^Throttle response 5/);

    expect(screen.getByText('Stop the scooter first.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Throttle response 3/ })).toBeChecked();
  });

  test('switches the indicator sound off', async () => {
    const scooter = await renderRideTuning({ indicatorSound: true });

    await pressControl('switch', INDICATOR_SOUND);

    expect(scooter.state.indicatorSound).toBe(false);
  });

  test('hides a control and shows a toast on UNSUPPORTED', async () => {
    const scooter = await renderRideTuning();
    scooter.faults.failNextReply('UNSUPPORTED');

    await pressControl('switch', INDICATOR_SOUND);

    expect(screen.queryByRole('switch', { name: INDICATOR_SOUND })).not.toBeOnTheScreen();
    expect(screen.getByText('This scooter does not support that.')).toBeOnTheScreen();
  });

  test('shows an empty state when the scooter supports no tuning setting', async () => {
    await renderRideTuning({
      throttleLevel: null,
      brakeLevel: null,
      indicatorSound: null,
      zeroStart: null,
    });

    expect(screen.getByRole('heading', { name: 'Nothing to tune' })).toBeOnTheScreen();
  });

  test('disables every control while disconnected', async () => {
    const scooter = await renderRideTuning();

    await act(() => scooter.powerOff());

    expect(screen.getAllByRole(/radio|switch/, { disabled: true })).toHaveLength(12);
  });

  test('does not open from a deep link for a standard model', async () => {
    await renderRideTuning({ modelCode: 'standard' });

    expect(screen.queryByText('Ride Tuning')).not.toBeOnTheScreen();
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});

describe('Safety sheet', () => {
  async function acknowledgeAndCancel() {
    await pressControl('switch', ZERO_START);
    await pressControl('checkbox', ACKNOWLEDGEMENT);
    await pressButton('Cancel');
  }

  test('writes nothing when dismissed', async () => {
    const scooter = await renderRideTuning();

    await acknowledgeAndCancel();

    expect(getReceivedCommands(scooter, 'zeroStart')).toEqual([]);
    expect(screen.getByRole('switch', { name: ZERO_START })).not.toBeChecked();
  });

  test('resets the checkbox each time it opens', async () => {
    await renderRideTuning();
    await acknowledgeAndCancel();

    await pressControl('switch', ZERO_START);

    expect(await screen.findByRole('checkbox', { name: ACKNOWLEDGEMENT })).not.toBeChecked();
  });

  test('is not required to switch zero-start off', async () => {
    const scooter = await renderRideTuning({ zeroStart: true });

    await pressControl('switch', ZERO_START);

    expect(scooter.state.zeroStart).toBe(false);
  });
});
