import { act, screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './sessionHarness';

export async function advanceAppTime(durationMs = 0) {
  await act(() => advanceTime(durationMs));
}

export async function pressControl(
  role: 'button' | 'switch' | 'radio' | 'checkbox',
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceAppTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the content of the `CodeInput` named `label` by typing `code` key by key. */
export async function enterAccessCode(label: string, code: string) {
  const input = await screen.findByLabelText(label);
  await userEvent.clear(input);
  await userEvent.type(input, code);
}

export async function submitAccessCode(code: string) {
  await enterAccessCode('Scooter code', code);
  await pressButton('Connect');
}

export async function submitCodeChange(
  currentCode: string,
  newCode: string,
  repeatedCode = newCode,
) {
  await enterAccessCode('Current code', currentCode);
  await enterAccessCode('New code', newCode);
  await enterAccessCode('Repeat new code', repeatedCode);
  await pressButton('Save new code');
}
