import { screen } from '@testing-library/react-native';

import { renderFirmware } from '../../../test/firmware/renderFirmware';
import { renderConnectedApp } from '../../../test/renderApp';
import { advanceAppTime, pressButton } from '../../../test/userActions';

/** Every render that formats a number throws during the next 500 ms. */
async function injectRenderError() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const formatSpy = jest.spyOn(Intl.NumberFormat.prototype, 'format' as never, 'get');
  formatSpy.mockImplementation(() => {
    throw new Error('Simulated render error');
  });
  await advanceAppTime(500);
  formatSpy.mockRestore();
}

async function renderCrashedDashboard() {
  const context = await renderConnectedApp();
  context.scooter.update({ boardTempC: 50 });
  await injectRenderError();
  return context;
}

test('shows the recovery screen without the error’s text', async () => {
  await renderCrashedDashboard();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.queryByText(/Simulated render error/)).not.toBeOnTheScreen();
});

test('posts a crash report', async () => {
  const { services } = await renderCrashedDashboard();

  expect(services.server.crashReports[0]?.errorText).toMatch(/^Error: Simulated render error/);
});

test('returns to the connected Dashboard on reload', async () => {
  await renderCrashedDashboard();

  await pressButton('Reload app');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('returns to a running update on reload', async () => {
  const { scooter } = await renderFirmware();
  scooter.faults.connectionIntervalMs = 200;
  await pressButton('Update');
  await injectRenderError();

  await pressButton('Reload app');

  expect(screen.getByText('Updating to 2.4.1')).toBeOnTheScreen();
});
