import { createBluetoothStore, type BluetoothStore } from './bluetoothStore';
import { createFirmwareStore, type FirmwareStore } from './firmwareStore';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createRidesStore, type RidesStore } from './ridesStore';
import { createSavedScootersStore, type SavedScootersStore } from './savedScootersStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createStorageFailureStore, type StorageFailureStore } from './storageFailureStore';
import { createWarningStore, type WarningStore } from './warningStore';
import { type CrashReporter, startCrashReporter } from '../services/api/crashReporter';
import type { Services } from '../services/services';
import { createAppStorage } from '../services/storage/appStorage';

export interface AppStores {
  bluetoothStore: BluetoothStore;
  crashReporter: CrashReporter;
  firmwareStore: FirmwareStore;
  preferencesStore: PreferencesStore;
  ridesStore: RidesStore;
  savedScootersStore: SavedScootersStore;
  sessionStore: SessionStore;
  storageFailureStore: StorageFailureStore;
  warningStore: WarningStore;
  /** Rejects, and keeps the scooter in the list, when storage fails. */
  forgetScooter(scooterId: string): Promise<void>;
  dispose(): void;
}

/** Loads the stored state, and starts to connect to the last scooter if its code is saved. */
export async function createAppStores(services: Services): Promise<AppStores> {
  const storageFailureStore = createStorageFailureStore();
  const storage = createAppStorage(services, storageFailureStore.getState().reportFailure);
  const [preferencesStore, savedScootersStore] = await Promise.all([
    createPreferencesStore(storage),
    createSavedScootersStore(storage),
  ]);
  const crashReporter = startCrashReporter(services, () =>
    savedScootersStore.getState().scooters.map(({ nickname }) => nickname),
  );
  const bluetoothStore = createBluetoothStore(services, preferencesStore);
  const sessionStore = createSessionStore(
    { link: services.scooterLink, storage, appLifecycle: services.appLifecycle },
    bluetoothStore,
    savedScootersStore,
  );
  const ridesStore = createRidesStore(
    services,
    sessionStore,
    preferencesStore,
    storage.reportFailure,
  );
  const warningStore = createWarningStore(services, sessionStore);

  await sessionStore.getState().restoreLastSession();

  return {
    bluetoothStore,
    crashReporter,
    firmwareStore: createFirmwareStore(services, sessionStore, savedScootersStore),
    preferencesStore,
    ridesStore,
    savedScootersStore,
    sessionStore,
    storageFailureStore,
    warningStore,

    async forgetScooter(scooterId) {
      sessionStore.getState().closeSession(scooterId);
      await ridesStore.getState().deleteScooterData(scooterId);
      await savedScootersStore.getState().deleteScooter(scooterId);
    },

    dispose() {
      sessionStore.getState().closeSession();
      bluetoothStore.getState().dispose();
      crashReporter.dispose();
      ridesStore.getState().dispose();
      warningStore.getState().dispose();
    },
  };
}
