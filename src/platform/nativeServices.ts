import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { createAppLifecycle } from './appLifecycle';
import { createBleAdapter } from './bluetooth/bleAdapter';
import { createBleScooterLink } from './bluetooth/bleScooterLink';
import { fetchText } from './fetchText';
import { createFirmwareFiles } from './firmwareFiles';
import { createHaptics } from './haptics';
import { createNetwork } from './network';
import { createOwnerAuthenticator } from './ownerAuthenticator';
import { createPhoneBattery } from './phoneBattery';
import { createSecureStorage } from './secureStorage';
import { createSqliteDatabaseFile } from './sqliteDatabaseFile';
import { createSystemAppearance } from './systemAppearance';
import { createSystemSettings } from './systemSettings';
import { createUncaughtErrors } from './uncaughtErrors';
import { createWakeLock } from './wakeLock';
import { createApiClient } from '../services/api/apiClient';
import type { Services } from '../services/services';

export function createNativeServices(): Services {
  const bluetoothAdapter = createBleAdapter();
  return {
    apiClient: createApiClient({ baseUrl: process.env.EXPO_PUBLIC_API_URL, fetch: fetchText }),
    appVersion: Constants.expoConfig?.version ?? '0.0.0',
    appLifecycle: createAppLifecycle(),
    bluetoothAdapter,
    firmwareFiles: createFirmwareFiles(),
    haptics: createHaptics(),
    keyValueStorage: AsyncStorage,
    network: createNetwork(),
    ownerAuthenticator: createOwnerAuthenticator(),
    phoneBattery: createPhoneBattery(),
    rideDatabase: createSqliteDatabaseFile('rides.db'),
    scooterLink: createBleScooterLink(bluetoothAdapter),
    secureStorage: createSecureStorage(),
    systemAppearance: createSystemAppearance(),
    systemSettings: createSystemSettings(),
    uncaughtErrors: createUncaughtErrors(),
    wakeLock: createWakeLock(),
  };
}
