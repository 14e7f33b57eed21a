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
  const changedPreferences: Partial<Preferences> = {};

  // Reads again, so that a failed read at launch never makes defaults replace stored values.
  async function saveChanges(): Promise<void> {
    const record = await storage.preferences.readRecord(RECORD_ID);
    const preferences = { ...DEFAULT_PREFERENCES, ...record, ...changedPreferences };
    store.setState({ preferences });
    await storage.preferences.writeRecord(RECORD_ID, preferences);
  }

  const store = createStore<PreferencesState>((set) => ({
    preferences: storedPreferences ?? DEFAULT_PREFERENCES,
    updatePreferences(changes) {
      Object.assign(changedPreferences, changes);
      set(({ preferences }) => ({ preferences: { ...preferences, ...changes } }));
      saveChanges().catch(storage.reportFailure);
    },
  }));
  return store;
}
