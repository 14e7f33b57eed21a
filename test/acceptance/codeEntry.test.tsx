import { screen } from '@testing-library/react-native';

import { FakeScooter } from '../fakeScooter/FakeScooter';
import { createFakeServices } from '../fakeServices';
import { renderApp, renderCodeEntry } from '../renderApp';
import { pressButton, submitAccessCode } from '../userActions';

describe('Factory code', () => {
  test('opens the Dashboard with the change-code banner on a fresh install', async () => {
    await renderApp(createFakeServices({ scooters: [new FakeScooter()] }));
    await pressButton('Continue');
    await pressButton(/Premium A/);

    await submitAccessCode('888888');

    expect(screen.getByLabelText('Battery, 78 percent')).toBeOnTheScreen();
    expect(screen.getByText('Change your code')).toBeOnTheScreen();
  });
});

describe('Failed-attempt pause', () => {
  test('disables entry with a 60 s countdown after 5 wrong codes', async () => {
    await renderCodeEntry();

    for (let attempt = 0; attempt < 5; attempt += 1) await submitAccessCode('000000');

    expect(screen.getByLabelText('Scooter code')).toBeDisabled();
    expect(screen.getByRole('timer')).toHaveTextContent('1:00');
  });
});
