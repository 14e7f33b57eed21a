import AsyncStorage from '@react-native-async-storage/async-storage';

import { version } from '../package.json';
import { createDevUpdateServices, type DevUpdateServices } from './firmware/devUpdateServices';
import { createDevRideDatabase, type DevRideDatabase } from './rides/devRideDatabase';
import { createPhoneStorages } from './simulator/phoneStorages';
import { injectScanFault, type SimulatedScooterLink } from './simulator/scooterLink';
import {
  createSimulatedSystemSettings,
  type SimulatedSystemSettings,
} from './simulator/systemSettings';
import type { Services } from '../src/services/services';
import {
  createFakeBluetoothAdapter,
  type FakeBluetoothAdapter,
} from '../test/fakeBluetoothAdapter';
import * as fakePhone from '../test/fakePhone';
import type { FakeScooter } from '../test/fakeScooter/FakeScooter';
import { createFakeScooterLink } from '../test/fakeScooterLink';

/** Narrows the services whose controls the simulator panel and the browser tests use. */
export interface DevServices extends Services, DevUpdateServices {
  appLifecycle: fakePhone.FakeAppLifecycle;
  bluetoothAdapter: FakeBluetoothAdapter;
  ownerAuthenticator: fakePhone.FakeOwnerAuthenticator;
  scooterLink: SimulatedScooterLink;
  rideDatabase: DevRideDatabase;
  systemSettings: SimulatedSystemSettings;
  uncaughtErrors: fakePhone.FakeUncaughtErrors;
}

export function createDevServices(scooters: readonly FakeScooter[]): DevServices {
  const bluetoothAdapter = createFakeBluetoothAdapter();
  const scooterLink = createFakeScooterLink({ scooters, bluetoothAdapter });
  return {
    ...createPhoneStorages(AsyncStorage),
    ...createDevUpdateServices(AsyncStorage, scooters),
    appVersion: version,
    appLifecycle: fakePhone.createFakeAppLifecycle(),
    bluetoothAdapter,
    haptics: fakePhone.createFakeHaptics(),
    ownerAuthenticator: fakePhone.createFakeOwnerAuthenticator(),
    rideDatabase: createDevRideDatabase(),
    scooterLink: injectScanFault(scooterLink),
    systemAppearance: fakePhone.createFakeSystemAppearance(),
    systemSettings: createSimulatedSystemSettings(bluetoothAdapter, scooterLink),
    uncaughtErrors: fakePhone.createFakeUncaughtErrors(),
    wakeLock: fakePhone.createFakeWakeLock(),
  };
}
