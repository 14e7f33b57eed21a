import type { Services } from '../services/services';
import { createAppStorage } from '../services/storage/appStorage';
import { createBluetoothStore, type BluetoothStore } from './bluetoothStore';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createSavedScootersStore, type SavedScootersStore } from './savedScootersStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createStorageFailureStore, type StorageFailureStore } from './storageFailureStore';

export interface AppStores {
  bluetoothStore: BluetoothStore;
  preferencesStore: PreferencesStore;
  savedScootersStore: SavedScootersStore;
  sessionStore: SessionStore;
  storageFailureStore: StorageFailureStore;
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
  const bluetoothStore = createBluetoothStore(services, preferencesStore);
  const sessionStore = createSessionStore(
    { link: services.scooterLink, storage, appLifecycle: services.appLifecycle },
    bluetoothStore,
    savedScootersStore,
  );

  await sessionStore.getState().restoreLastSession();

  return {
    bluetoothStore,
    preferencesStore,
    savedScootersStore,
    sessionStore,
    storageFailureStore,

    async forgetScooter(scooterId) {
      const { session, closeSession } = sessionStore.getState();
      if (session?.scooterId === scooterId) closeSession();
      await savedScootersStore.getState().deleteScooter(scooterId);
    },

    dispose() {
      sessionStore.getState().closeSession();
      bluetoothStore.getState().dispose();
    },
  };
}
