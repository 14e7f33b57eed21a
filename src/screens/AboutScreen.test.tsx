import { screen } from '@testing-library/react-native';

import { createPreparedServices, renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';
import licenseData from '../generated/licenses.json';

beforeEach(async () => {
  await renderApp({ ...(await createPreparedServices([])), appVersion: '3.1.4' }, '/about');
});

test('shows the app version', () => {
  expect(screen.getByText('Version 3.1.4')).toBeOnTheScreen();
});

test('navigates to the lists of stored and sent data', async () => {
  await pressButton(/^Privacy/);

  expect(screen.getByRole('heading', { name: 'Stored on this phone' }).parent).toHaveTextContent(
    /Saved scooters.*Settings.*Codes.*Wrong-code counts.*Downloaded firmware.*Rides/,
  );
  expect(screen.getByRole('heading', { name: /^Sent to/ }).parent).toHaveTextContent(
    /Firmware check.*Firmware download.*Anonymous crash reports/,
  );
});

test('navigates to the licence text of a package', async () => {
  const [{ name, textIndex }] = licenseData.packages;
  await pressButton(/^Third-party licences/);

  await pressButton(new RegExp(`^${name},`));

  expect(screen.getByText(licenseData.texts[textIndex], { exact: false })).toBeOnTheScreen();
});
