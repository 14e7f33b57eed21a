import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPhoneStorages } from './simulator/phoneStorages';
import {
  createSimulatedSystemSettings,
  type SimulatedSystemSettings,
} from './simulator/systemSettings';
import { version } from '../package.json';
import type { Services } from '../src/services/services';
import {
  createFakeBluetoothAdapter,
  type FakeBluetoothAdapter,
} from '../test/fakeBluetoothAdapter';
import * as fakePhone from '../test/fakePhone';
import type { FakeScooter } from '../test/fakeScooter/FakeScooter';
import { createFakeScooterLink } from '../test/fakeScooterLink';

/** Narrows the services whose controls the simulator panel and the browser tests use. */
export interface DevServices extends Services {
  appLifecycle: fakePhone.FakeAppLifecycle;
  bluetoothAdapter: FakeBluetoothAdapter;
  network: fakePhone.FakeNetwork;
  ownerAuthenticator: fakePhone.FakeOwnerAuthenticator;
  phoneBattery: fakePhone.FakePhoneBattery;
  systemSettings: SimulatedSystemSettings;
  uncaughtErrors: fakePhone.FakeUncaughtErrors;
}

export function createDevServices(scooters: readonly FakeScooter[]): DevServices {
  const bluetoothAdapter = createFakeBluetoothAdapter();
  const scooterLink = createFakeScooterLink({ scooters, bluetoothAdapter });
  return {
    ...createPhoneStorages(AsyncStorage),
    appVersion: version,
    appLifecycle: fakePhone.createFakeAppLifecycle(),
    bluetoothAdapter,
    haptics: fakePhone.createFakeHaptics(),
    network: fakePhone.createFakeNetwork(),
    ownerAuthenticator: fakePhone.createFakeOwnerAuthenticator(),
    phoneBattery: fakePhone.createFakePhoneBattery(),
    scooterLink,
    systemSettings: createSimulatedSystemSettings(bluetoothAdapter, scooterLink),
    uncaughtErrors: fakePhone.createFakeUncaughtErrors(),
    wakeLock: fakePhone.createFakeWakeLock(),
  };
}
