import type { ApiClient } from './api/apiClient';
import type { FirmwareFiles } from './firmware/firmwareFiles';
import type {
  AppLifecycle,
  Haptics,
  Network,
  OwnerAuthenticator,
  PhoneBattery,
  SystemAppearance,
  SystemSettings,
  UncaughtErrors,
  WakeLock,
} from './phone';
import type { SqlDatabaseFile } from './rides/sqlDatabase';
import type { BluetoothAdapter } from './scooter/bluetoothAdapter';
import type { ScooterLink } from './scooter/scooterLink';
import type { EnumerableKeyValueStorage, KeyValueStorage } from './storage/keyValueStorage';

/** Everything that the app needs from its environment. An entry point passes it to `App`. */
export interface Services {
  apiClient: ApiClient;
  appVersion: string;
  appLifecycle: AppLifecycle;
  bluetoothAdapter: BluetoothAdapter;
  firmwareFiles: FirmwareFiles;
  haptics: Haptics;
  keyValueStorage: EnumerableKeyValueStorage;
  network: Network;
  ownerAuthenticator: OwnerAuthenticator;
  phoneBattery: PhoneBattery;
  rideDatabase: SqlDatabaseFile;
  scooterLink: ScooterLink;
  secureStorage: KeyValueStorage;
  systemAppearance: SystemAppearance;
  systemSettings: SystemSettings;
  uncaughtErrors: UncaughtErrors;
  wakeLock: WakeLock;
}
