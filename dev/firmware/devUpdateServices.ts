import Constants from 'expo-constants';
import type { StoreApi } from 'zustand/vanilla';

import { createDevFirmwareFiles } from './devFirmwareFiles';
import { applyStandInFault, createStandInServer } from './standInServer';
import { createUpdateSettingsStore, type UpdateSettings } from './updateSettings';
import { type ApiClient, createApiClient } from '../../src/services/api/apiClient';
import type { Services } from '../../src/services/services';
import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';
import type { FakeScooter } from '../../test/fakeScooter/FakeScooter';
import { FAKE_SERVER_URL, type FakeServer } from '../../test/firmware/FakeServer';

// A fake scooter accepts one window of 8 KiB per event. This gives 40 KiB/s, as Bluetooth LE does.
const CONNECTION_INTERVAL_MS = 200;

export interface DevUpdateServices extends Pick<
  Services,
  'apiClient' | 'firmwareFiles' | 'network' | 'phoneBattery'
> {
  standInServer: FakeServer;
  updateSettingsStore: StoreApi<UpdateSettings>;
}

/** The real server runs on the computer that serves the app. */
function getDevelopmentHost(): string {
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
}

export function createDevUpdateServices(
  storage: KeyValueStorage,
  scooters: readonly FakeScooter[],
): DevUpdateServices {
  const standInServer = createStandInServer();
  const updateSettingsStore = createUpdateSettingsStore(storage);
  const getSettings = updateSettingsStore.getState;
  for (const { faults } of scooters) faults.connectionIntervalMs = CONNECTION_INTERVAL_MS;

  async function routeRequest(request: Request): Promise<Response> {
    if (getSettings().isOffline) throw new TypeError('The simulated phone is offline');
    if (!request.url.startsWith(FAKE_SERVER_URL)) return fetch(request);
    applyStandInFault(standInServer, getSettings().standInFault);
    return standInServer.fetch(request);
  }

  function createSelectedClient(): ApiClient {
    const { server, realServerPort } = getSettings();
    const baseUrl =
      server === 'real' ? `http://${getDevelopmentHost()}:${realServerPort}` : FAKE_SERVER_URL;
    return createApiClient({ baseUrl, fetch: routeRequest });
  }

  return {
    standInServer,
    updateSettingsStore,
    apiClient: {
      getLatestRelease: (modelCode) => createSelectedClient().getLatestRelease(modelCode),
      postCrashReport: (report) => createSelectedClient().postCrashReport(report),
    },
    firmwareFiles: createDevFirmwareFiles(routeRequest, storage),
    network: { isConnected: async () => !getSettings().isOffline },
    phoneBattery: {
      async getBatteryPct() {
        const { isPhoneBatteryReported, phoneBatteryPct } = getSettings();
        return isPhoneBatteryReported ? phoneBatteryPct : null;
      },
    },
  };
}
