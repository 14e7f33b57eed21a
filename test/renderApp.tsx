import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { FakeScooter, type FakeScooterOptions } from './fakeScooter/FakeScooter';
import { createFakeServices, type FakeServices } from './fakeServices';
import { advanceTime, SessionHarness } from './sessionHarness';
import { advanceAppTime, pressButton } from './userActions';
import { AppProvider } from '../src/contexts/AppContext';

/** Starts the app on its real routes. */
export async function renderApp(services: FakeServices, initialUrl = '/') {
  await renderRouter('app', {
    initialUrl,
    wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>,
  });
  await advanceAppTime();
}

/** Keeps only what is in storage. */
export async function restartApp(services: FakeServices, initialUrl = '/') {
  await screen.unmount();
  await renderApp(services, initialUrl);
}

/** A phone with the Bluetooth permission that has logged in to `savedScooters`, in that order. */
export async function createPreparedServices(
  scooters: FakeScooter[],
  savedScooters: FakeScooter[] = [],
) {
  const services = createFakeServices({ scooters });
  const harness = await SessionHarness.create(services);
  for (const scooter of savedScooters) {
    await harness.logIn(scooter);
    await advanceTime(1);
  }
  harness.stores.dispose();
  return services;
}

/**
 * Starts the app on a phone that remembers the code of one scooter, which is in range.
 * `prepareServices` runs before the launch.
 */
export async function renderConnectedApp(
  scooterOptions?: FakeScooterOptions,
  initialUrl = '/',
  prepareServices?: (services: FakeServices, scooter: FakeScooter) => unknown,
) {
  const scooter = new FakeScooter(scooterOptions);
  const services = await createPreparedServices([scooter], [scooter]);
  await prepareServices?.(services, scooter);
  await renderApp(services, initialUrl);
  return { scooter, services };
}

/** Starts the app with a new scooter in range, and taps it. */
export async function renderCodeEntry(scooterOptions?: FakeScooterOptions) {
  const scooter = new FakeScooter(scooterOptions);
  const services = await createPreparedServices([scooter]);
  await renderApp(services);
  await pressButton(new RegExp(scooter.state.serial));
  return { scooter, services };
}
