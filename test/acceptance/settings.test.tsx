import { screen } from '@testing-library/react-native';

import { createPreparedServices, renderApp, renderConnectedApp } from '../renderApp';
import { getReceivedCommands } from '../sessionHarness';
import { pressButton, pressControl, submitAccessCode, submitCodeChange } from '../userActions';

describe('Change code', () => {
  test('shows a success toast', async () => {
    await renderConnectedApp({ code: '888888' }, '/settings');
    await pressButton('Change Code');

    await submitCodeChange('888888', '123456', '123456');

    expect(screen.getByRole('alert', { name: 'Code changed.' })).toBeOnTheScreen();
  });

  test.each([
    ['888888', /^Wrong code/],
    ['123456', 'Connected'],
  ])('answers the next login with %s with %s', async (code, expectedText) => {
    const { scooter } = await renderConnectedApp({ code: '888888' }, '/change-code');
    await submitCodeChange('888888', '123456', '123456');
    await screen.unmount();
    await renderApp(await createPreparedServices([scooter]));
    await pressButton(new RegExp(scooter.state.serial));

    await submitAccessCode(code);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Premium items hidden', () => {
  test.each([
    ['standard', 0],
    ['premiumA', 2],
  ])('for model %s, Settings has %d premium entries', async (modelCode, expectedCount) => {
    await renderConnectedApp({ modelCode });

    await pressButton('Settings');

    expect(screen.getByRole('button', { name: 'Change Code' })).toBeOnTheScreen();
    expect(screen.queryAllByText(/^(Ride Tuning|Firmware)$/)).toHaveLength(expectedCount);
  });
});

describe('Zero-start safety gate', () => {
  test('writes nothing while the Safety sheet’s checkbox is unchecked', async () => {
    const { scooter } = await renderConnectedApp({ modelCode: 'premiumA' }, '/ride-tuning');

    await pressControl('switch', /^Zero-start/);
    await pressButton('Switch zero-start on');

    expect(screen.getByRole('heading', { name: 'Before you use zero-start' })).toBeOnTheScreen();
    expect(getReceivedCommands(scooter, 'zeroStart')).toEqual([]);
  });

  test('writes the setting after the checkbox is checked', async () => {
    const { scooter } = await renderConnectedApp({ modelCode: 'premiumA' }, '/ride-tuning');
    await pressControl('switch', /^Zero-start/);

    await pressControl('checkbox', 'I have read the safety notes');
    await pressButton('Switch zero-start on');

    expect(getReceivedCommands(scooter, 'zeroStart')).toEqual([{ op: 'zeroStart', on: true }]);
    expect(screen.getByRole('switch', { name: /^Zero-start/ })).toBeChecked();
  });
});
