import { screen, userEvent } from '@testing-library/react-native';

/** Replaces the content of the `CodeInput` named `label` by typing `code` key by key. */
export async function enterAccessCode(label: string | RegExp, code: string): Promise<void> {
  const user = userEvent.setup();
  const input = await screen.findByLabelText(label);
  await user.clear(input);
  await user.type(input, code);
}
