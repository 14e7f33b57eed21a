import { createFakeBluetoothAdapter } from './fakeBluetoothAdapter';
import {
  createFakeAppLifecycle,
  createFakeHaptics,
  createFakeNetwork,
  createFakeOwnerAuthenticator,
  createFakePhoneBattery,
  createFakeSystemAppearance,
  createFakeSystemSettings,
  createFakeUncaughtErrors,
  createFakeWakeLock,
} from './fakePhone';
import type { FakeScooter } from './fakeScooter/FakeScooter';
import { createFakeScooterLink } from './fakeScooterLink';
import { createFakeStorage } from './fakeStorage';
import { createFakeServerServices } from './firmware/fakeServerServices';
import { createFakeDatabaseFile } from './rides/fakeDatabaseFile';
import type { Services } from '../src/services/services';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The return type is inferred, so that each member keeps its test controls. */
export function createFakeServices({ scooters = [] }: { scooters?: readonly FakeScooter[] } = {}) {
  const bluetoothAdapter = createFakeBluetoothAdapter();
  return {
    ...createFakeServerServices(),
    appVersion: '1.0.0',
    appLifecycle: createFakeAppLifecycle(),
    bluetoothAdapter,
    haptics: createFakeHaptics(),
    keyValueStorage: createFakeStorage(),
    network: createFakeNetwork(),
    ownerAuthenticator: createFakeOwnerAuthenticator(),
    phoneBattery: createFakePhoneBattery(),
    rideDatabase: createFakeDatabaseFile(),
    scooterLink: createFakeScooterLink({ scooters, bluetoothAdapter }),
    secureStorage: createFakeStorage(),
    systemAppearance: createFakeSystemAppearance(),
    systemSettings: createFakeSystemSettings(),
    uncaughtErrors: createFakeUncaughtErrors(),
    wakeLock: createFakeWakeLock(),
  } satisfies Services;
}
