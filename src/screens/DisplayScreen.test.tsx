import { screen } from '@testing-library/react-native';

import { renderConnectedApp, restartApp } from '../../test/renderApp';
import { pressControl } from '../../test/userActions';
import { colorsByScheme } from '../theme';

test('defaults to kilometres and Celsius on a phone with US settings', async () => {
  await renderConnectedApp({}, '/display');

  expect(screen.getByRole('radio', { name: 'Kilometres' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Celsius' })).toBeChecked();
});

test.each([
  ['Dark', colorsByScheme.dark],
  ['Light', colorsByScheme.light],
])('applies the theme %s', async (label, colors) => {
  await renderConnectedApp({}, '/display');

  await pressControl('radio', label);

  expect(screen.getByText('Display and units')).toHaveStyle({ color: colors.foreground });
});

test('applies the theme to the system', async () => {
  const { services } = await renderConnectedApp({}, '/display');

  await pressControl('radio', 'Dark');

  expect(services.systemAppearance.appliedThemes.at(-1)).toBe('dark');
});

test('applies the language', async () => {
  await renderConnectedApp({}, '/display');

  await pressControl('radio', 'Deutsch');

  expect(screen.getByRole('heading', { name: 'Anzeige und Einheiten' })).toBeOnTheScreen();
});

test.each([
  ['Miles', /100\.0 miles/],
  ['Fahrenheit', /104\.0 degrees Fahrenheit/],
])('applies %s to the Dashboard after a restart', async (label, expectedReading) => {
  const { services } = await renderConnectedApp({ totalM: 160_900, boardTempC: 40 }, '/display');

  await pressControl('radio', label);
  await restartApp(services);

  expect(screen.getByLabelText(expectedReading)).toBeOnTheScreen();
});
