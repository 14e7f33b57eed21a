import './installNativeModules';

import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AppRegistry } from 'react-native';

import { phone } from './fakeModules/phoneState';
import { createScooter, flushNativeCalls, resetPhone } from './nativeHarness';
import packageJson from '../../package.json';
import { FAKE_SERVER_URL } from '../firmware/FakeServer';
import { advanceAppTime, pressButton, submitAccessCode } from '../userActions';

// Metro resolves joi's `browser` field, which Jest ignores.
jest.mock('joi', () => jest.requireActual('joi/dist/joi-browser.min.js'));

// Metro provides `require.context`. Jest creates one `require` per module, all with this prototype.
const requirePrototype = Object.getPrototypeOf(require);

let RootComponent, scooter;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = FAKE_SERVER_URL;
  const routeContext = getMockContext('app');
  requirePrototype.context = () => routeContext;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  RootComponent = getRootComponent();
});

afterAll(() => {
  delete requirePrototype.context;
});

beforeEach(() => {
  // React renders in microtasks, which must run between native events as they do on a phone.
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  scooter = createScooter();
  resetPhone({ scooters: [scooter], permission: 'undetermined' });
});

// The entry creates its services once, so their native calls must finish before the next test.
afterEach(flushNativeCalls);

async function launchApp() {
  await render(<RootComponent />);
  await advanceAppTime(1000);
}

/** Also waits for the native calls that the press causes. */
async function pressButtonAndFlush(name) {
  await pressButton(name);
  await advanceAppTime(1000);
}

async function logInOnFreshInstall() {
  await launchApp();
  await pressButtonAndFlush('Continue');
  await pressButtonAndFlush(/Premium A/);
  await submitAccessCode('888888');
  await advanceAppTime(1000);
}

async function openFirmwareScreen() {
  await pressButtonAndFlush('Settings');
  await pressButtonAndFlush(/^Firmware/);
}

test('shows no permission prompt before the rider continues', async () => {
  await launchApp();

  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(phone.promptCount).toBe(0);
});

test('goes from the scan to a locked scooter', async () => {
  await logInOnFreshInstall();

  await pressButtonAndFlush('Lock');

  expect(screen.getByText('Locked')).toBeOnTheScreen();
  expect(scooter.state.locked).toBe(true);
});

test('stores the code in the keychain only', async () => {
  await logInOnFreshInstall();

  expect(JSON.stringify([...phone.keychain])).toContain('888888');
  expect(JSON.stringify([...phone.asyncStorage])).not.toMatch(/\D888888\D/);
});

test('reconnects with the saved code after a restart', async () => {
  await logInOnFreshInstall();
  await screen.unmount();
  scooter.update({ batteryPct: 55 });

  await launchApp();
  await advanceAppTime(1000);

  expect(screen.getByLabelText(/^Battery, 55 percent/)).toBeOnTheScreen();
});

test('installs a firmware update', async () => {
  const { image } = phone.server.publishRelease();
  scooter.update({ locked: true });
  await logInOnFreshInstall();
  await openFirmwareScreen();

  await pressButtonAndFlush('Update');
  await advanceAppTime(5000);

  expect(screen.getByText('Your scooter now runs version 2.4.1.')).toBeOnTheScreen();
  expect(Buffer.compare(scooter.installedImage, image)).toBe(0);
});

test('ends the update check after 10 s if the response body stalls', async () => {
  phone.server.publishRelease();
  phone.isResponseBodyStalled = true;
  await logInOnFreshInstall();
  await openFirmwareScreen();

  await advanceAppTime(10_000);

  expect(screen.getByText('Cannot check for updates')).toBeOnTheScreen();
});

test('posts a report without the scooter ID before a fatal error ends the app', async () => {
  let reportsAtExit;
  ErrorUtils.setGlobalHandler(() => (reportsAtExit = [...phone.server.crashReports]));
  await logInOnFreshInstall();

  ErrorUtils.getGlobalHandler()(new Error(`Device ${scooter.id} was disconnected`), true);
  await advanceAppTime(100);

  expect(reportsAtExit).toEqual([
    { appVersion: packageJson.version, errorText: expect.stringContaining('was disconnected') },
  ]);
  expect(reportsAtExit[0].errorText).not.toContain(scooter.id);
});
