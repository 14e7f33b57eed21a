import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { CodeInput } from './CodeInput';

function ControlledCodeInput({ initialValue = '', ...props }) {
  const [value, setValue] = useState(initialValue);
  return <CodeInput label="Code" value={value} onChange={setValue} {...props} />;
}

async function renderInput(props = {}) {
  await render(<ControlledCodeInput {...props} />);
  return screen.getByLabelText('Code');
}

test.each([
  ['keeps leading zeros', '001234', '001234'],
  ['ignores letters', '1a2b3', '123'],
  ['ignores a seventh digit', '1234567', '123456'],
  ['deletes the last digit on Backspace', '123{Backspace}', '12'],
  ['ignores Backspace while empty', '{Backspace}{Backspace}1', '1'],
])('%s', async (_description, keys, expected) => {
  const input = await renderInput();

  await userEvent.type(input, keys);

  expect(input).toHaveDisplayValue(expected);
});

test.each(['123 456', ' 123-456\n', '１２３４５６'])('accepts the pasted text %j', async (text) => {
  const input = await renderInput();

  await userEvent.paste(input, text);

  expect(input).toHaveDisplayValue('123456');
});

test('replaces typed digits with a whole code pasted after them', async () => {
  const input = await renderInput({ initialValue: '98' });

  await fireEvent.changeText(input, '98123 456');

  expect(input).toHaveDisplayValue('123456');
});

test('rejects a paste of more than six digits with a message', async () => {
  const input = await renderInput();

  await userEvent.paste(input, '12345678');

  expect(input).toHaveDisplayValue('');
  expect(screen.getByRole('alert', { name: /A code has 6 digits/ })).toBeOnTheScreen();
});

test('fills one masked cell for each digit', async () => {
  const input = await renderInput();

  await userEvent.type(input, '1234');

  expect(screen.getAllByDisplayValue('●', { includeHiddenElements: true })).toHaveLength(4);
});

test('accepts no input while disabled', async () => {
  const input = await renderInput({ disabled: true });

  await userEvent.type(input, '1');

  expect(input).toHaveDisplayValue('');
});
