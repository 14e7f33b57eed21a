import { act, screen } from '@testing-library/react-native';

import { createPreparedServices, renderApp, renderConnectedApp } from '../../test/renderApp';
import { getReceivedCommands } from '../../test/sessionHarness';
import {
  advanceAppTime,
  enterAccessCode,
  pressButton,
  submitCodeChange,
} from '../../test/userActions';

const CURRENT_CODE = '246810';
const NEW_CODE = '012345';

function renderChangeCode() {
  return renderConnectedApp({ code: CURRENT_CODE }, '/change-code');
}

/** The view around an input, its label and its error. */
function getField(label: string) {
  return screen.getByLabelText(label).parent.parent;
}

test.each([
  ['a short current code', ['24681', NEW_CODE], 'Current code', /all six digits/],
  ['a short new code', [CURRENT_CODE, '12345'], 'New code', /all six digits/],
  ['an unchanged code', [CURRENT_CODE, CURRENT_CODE], 'New code', /differs from the current/],
  ['the factory code', [CURRENT_CODE, '888888'], 'New code', /factory code/],
  ['a different repeat', [CURRENT_CODE, NEW_CODE, '012346'], 'Repeat new code', /does not match/],
])('rejects %s at its field', async (_description, codes, label, message) => {
  const { scooter } = await renderChangeCode();

  await submitCodeChange(...codes);

  expect(getField(label)).toHaveTextContent(message);
  expect(getReceivedCommands(scooter, 'setCode')).toEqual([]);
});

test('shows no error for a field that is still being typed', async () => {
  await renderChangeCode();

  await enterAccessCode('New code', '888');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('shows the remaining attempts after a wrong current code', async () => {
  await renderChangeCode();

  await submitCodeChange('111111', NEW_CODE);

  expect(getField('Current code')).toHaveTextContent(/Wrong code\. 4 attempts left\./);
});

test('keeps the new code after a wrong current code', async () => {
  await renderChangeCode();

  await submitCodeChange('111111', NEW_CODE);

  expect(screen.getByLabelText('New code')).toHaveDisplayValue(NEW_CODE);
});

test('pauses entry after five wrong current codes', async () => {
  await renderChangeCode();
  await submitCodeChange('111111', NEW_CODE);

  for (let attempt = 2; attempt <= 5; attempt += 1) {
    await enterAccessCode('Current code', '111111');
    await pressButton('Save new code');
  }

  expect(screen.getByRole('timer')).toHaveTextContent('1:00');
  expect(screen.getByLabelText('Current code')).toBeDisabled();
});

test('removes the factory-code banner after the change', async () => {
  await renderConnectedApp({ code: '888888' });
  await pressButton(/Change your code/);

  await submitCodeChange('888888', NEW_CODE);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.queryByText('Change your code')).not.toBeOnTheScreen();
});

test.each([
  ['loseNextReply', 'Your new code is active'],
  ['loseNextCommand', 'Your old code still applies'],
])('after %s, tells the rider "%s"', async (fault, message) => {
  const { scooter } = await renderChangeCode();
  scooter.faults[fault]('setCode');

  await submitCodeChange(CURRENT_CODE, NEW_CODE);
  await advanceAppTime(7000);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('shows that the change is unconfirmed until the scooter reconnects', async () => {
  const { scooter } = await renderChangeCode();
  scooter.faults.loseNextReply('setCode');
  scooter.faults.isRefusingConnections = true;

  await submitCodeChange(CURRENT_CODE, NEW_CODE);
  await advanceAppTime(7000);

  expect(screen.getByText('Checking which code applies')).toBeOnTheScreen();
});

test('offers Retry when reconnection stops during an unconfirmed change', async () => {
  const { scooter } = await renderChangeCode();
  scooter.faults.loseNextReply('setCode');
  scooter.faults.isRefusingConnections = true;

  await submitCodeChange(CURRENT_CODE, NEW_CODE);
  await advanceAppTime(130_000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('shows a message when the new code cannot be stored', async () => {
  const { services } = await renderChangeCode();
  services.secureStorage.setWriteFailure(true);

  await submitCodeChange(CURRENT_CODE, NEW_CODE);

  expect(screen.getByText(/Could not save on this phone/)).toBeOnTheScreen();
});

test('disables the button and gives the reason while disconnected', async () => {
  const { scooter } = await renderChangeCode();

  await act(() => scooter.powerOff());

  expect(screen.getByRole('button', { name: 'Save new code' })).toBeDisabled();
  expect(screen.getByText(/once the scooter is connected/)).toBeOnTheScreen();
});

test('does not open from a deep link without a session', async () => {
  await renderApp(await createPreparedServices([]), '/change-code');

  expect(screen.getByRole('heading', { name: 'Find your scooter' })).toBeOnTheScreen();
});
