import { screen, userEvent } from '@testing-library/react-native';

import { enterAccessCode } from './enterAccessCode';
import { advanceAppTime, pressButton } from './renderApp';

export async function pressControl(role: 'switch' | 'radio' | 'checkbox', name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceAppTime();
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
