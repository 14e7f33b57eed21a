import { screen } from '@testing-library/react-native';

import { renderConnectedApp } from '../../../test/renderApp';
import { advanceAppTime, pressButton } from '../../../test/userActions';

test.each([
  ['Battery low', { batteryPct: 20 }],
  ['Battery almost empty', { batteryPct: 10 }],
  ['Controller too hot', { boardTempC: 70.1 }],
])('shows "%s" on the Dashboard for %j', async (title, values) => {
  await renderConnectedApp(values);

  await advanceAppTime(16_000);

  expect(screen.getByRole('alert', { name: new RegExp(title) })).toBeVisible();
});

test('shows a warning while another screen covers the Dashboard', async () => {
  await renderConnectedApp({ boardTempC: 75 });
  await pressButton('Rides');

  await advanceAppTime(3000);

  expect(screen.getByText('Controller too hot')).toBeOnTheScreen();
});

test('hides a dismissed warning', async () => {
  await renderConnectedApp({ boardTempC: 75 });
  await advanceAppTime(3000);

  await pressButton('Dismiss warning');
  await advanceAppTime(3000);

  expect(screen.queryByText('Controller too hot')).not.toBeOnTheScreen();
});
