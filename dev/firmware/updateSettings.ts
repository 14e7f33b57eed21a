import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StandInFault } from './standInServer';
import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';
import { DEV_KEY_PREFIX } from '../simulator/phoneStorages';

export interface UpdateSettings {
  server: 'real' | 'standIn';
  realServerPort: number;
  standInFault: StandInFault;
  isOffline: boolean;
  phoneBatteryPct: number;
  isPhoneBatteryReported: boolean;
}

const DEFAULT_SETTINGS: UpdateSettings = {
  server: 'real',
  realServerPort: 8000,
  standInFault: 'none',
  isOffline: false,
  phoneBatteryPct: 64,
  isPhoneBatteryReported: true,
};

/** The settings survive a reload, so that the app can be restarted while the phone is offline. */
export function createUpdateSettingsStore(storage: KeyValueStorage): StoreApi<UpdateSettings> {
  return createStore(
    persist(() => DEFAULT_SETTINGS, {
      name: `${DEV_KEY_PREFIX}updateSettings`,
      version: 1,
      storage: createJSONStorage(() => storage),
    }),
  );
}
