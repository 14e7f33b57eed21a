import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { createAppLifecycle } from './appLifecycle';
import { createBleAdapter } from './bluetooth/bleAdapter';
import { createBleScooterLink } from './bluetooth/bleScooterLink';
import { createHaptics } from './haptics';
import { createNetwork } from './network';
import { createOwnerAuthenticator } from './ownerAuthenticator';
import { createPhoneBattery } from './phoneBattery';
import { createSecureStorage } from './secureStorage';
import { createSystemSettings } from './systemSettings';
import { createUncaughtErrors } from './uncaughtErrors';
import { createWakeLock } from './wakeLock';
import type { Services } from '../services/services';

export function createNativeServices(): Services {
  const bluetoothAdapter = createBleAdapter();
  return {
    appVersion: Constants.expoConfig?.version ?? '0.0.0',
    appLifecycle: createAppLifecycle(),
    bluetoothAdapter,
    haptics: createHaptics(),
    keyValueStorage: AsyncStorage,
    network: createNetwork(),
    ownerAuthenticator: createOwnerAuthenticator(),
    phoneBattery: createPhoneBattery(),
    scooterLink: createBleScooterLink(bluetoothAdapter),
    secureStorage: createSecureStorage(),
    systemSettings: createSystemSettings(),
    uncaughtErrors: createUncaughtErrors(),
    wakeLock: createWakeLock(),
  };
}
