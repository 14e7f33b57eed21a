import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SystemSettings } from '../../src/services/phone';
import type { FakeBluetoothAdapter } from '../../test/fakeBluetoothAdapter';
import type { FakeScooterLink } from '../../test/fakeScooterLink';

export interface SimulatedSystemSettings extends SystemSettings {
  locationStore: StoreApi<{ isEnabled: boolean }>;
}

/** `openPage` enables the setting on that page, as a rider would. */
export function createSimulatedSystemSettings(
  bluetoothAdapter: FakeBluetoothAdapter,
  scooterLink: FakeScooterLink,
): SimulatedSystemSettings {
  const locationStore = createStore(() => ({ isEnabled: true }));
  locationStore.subscribe(({ isEnabled }) => scooterLink.setLocationEnabled(isEnabled));

  return {
    locationStore,
    openPage(page) {
      if (page === 'location') locationStore.setState({ isEnabled: true });
      else bluetoothAdapter.setStatus('ready');
    },
  };
}
