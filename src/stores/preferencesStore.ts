import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStorage } from '../services/storage/appStorage';
import type { Preferences } from '../types/preferences';

const RECORD_ID = 'app';

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  language: 'system',
  distanceUnit: 'km',
  temperatureUnit: 'celsius',
  isRideRecordingEnabled: true,
  hasRequestedBluetooth: false,
};

export interface PreferencesState {
  preferences: Preferences;
  updatePreferences(changes: Partial<Preferences>): void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

export async function createPreferencesStore(storage: AppStorage): Promise<PreferencesStore> {
  const storedPreferences = await storage.preferences.readRecord(RECORD_ID).catch(() => null);

  return createStore<PreferencesState>((set, get) => ({
    preferences: storedPreferences ?? DEFAULT_PREFERENCES,
    updatePreferences(changes) {
      const preferences = { ...get().preferences, ...changes };
      set({ preferences });
      storage.preferences.writeRecord(RECORD_ID, preferences).catch(storage.reportFailure);
    },
  }));
}
