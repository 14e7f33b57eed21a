import initSqlJs from 'sql.js';

import { FakeScooter, type FakeScooterOptions } from './fakeScooter/FakeScooter';
import { createFakeServices, type FakeServices } from './fakeServices';
import { createAppStores, type AppStores } from '../src/stores/appStores';

// WebAssembly compiles in real time, which fake timers cannot advance.
beforeAll(() => initSqlJs());

/** Runs the timers that are due within `durationMs`, and all pending promise callbacks. */
export async function advanceTime(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** The app's stores without React, on fake services, with the Bluetooth permission granted. */
export class SessionHarness {
  private constructor(
    readonly services: FakeServices,
    public stores: AppStores,
  ) {}

  static async create(services: FakeServices) {
    const harness = new SessionHarness(services, await createAppStores(services));
    await harness.stores.bluetoothStore.getState().requestPermission();
    return harness;
  }

  get session() {
    const { session } = this.stores.sessionStore.getState();
    if (!session) throw new Error('Expected a session, but no scooter is selected');
    return session;
  }

  get state() {
    return this.session.store.getState();
  }

  /** Does what a tap on a scan result does. */
  selectScooter(scooter: FakeScooter) {
    return this.stores.sessionStore.getState().selectNearbyScooter(scooter.state);
  }

  async logIn(scooter: FakeScooter, { remember = true } = {}) {
    await this.selectScooter(scooter);
    await this.session.submitCode(scooter.state.code, remember);
    await advanceTime();
  }

  /** Keeps only what is in storage. */
  async restartApp() {
    this.stores.dispose();
    this.stores = await createAppStores(this.services);
    await advanceTime();
  }
}

/** A fresh install with one scooter in range. */
export async function createHarness(scooterOptions?: FakeScooterOptions) {
  const scooter = new FakeScooter(scooterOptions);
  const services = createFakeServices({ scooters: [scooter] });
  return { scooter, services, harness: await SessionHarness.create(services) };
}

export async function createConnectedHarness(
  scooterOptions?: FakeScooterOptions,
  loginOptions?: { remember: boolean },
) {
  const { scooter, services, harness } = await createHarness(scooterOptions);
  await harness.logIn(scooter, loginOptions);
  return { scooter, services, harness, session: harness.session };
}

/** The commands with the given `op` that `scooter` has received, oldest first. */
export function getReceivedCommands(scooter: FakeScooter, op: string) {
  return scooter.receivedCommands.filter((command) => command.op === op);
}
