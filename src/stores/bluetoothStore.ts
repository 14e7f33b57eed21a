import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PreferencesStore } from './preferencesStore';
import type { BluetoothStatus } from '../services/scooter/bluetoothAdapter';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../types/subscription';

export type BluetoothAvailability = BluetoothStatus | 'notRequested' | 'checking';

export interface BluetoothState {
  availability: BluetoothAvailability;
  requestPermission(): Promise<void>;
  dispose(): void;
}

export type BluetoothStore = StoreApi<BluetoothState>;

export function selectIsPermissionMissing({ availability }: BluetoothState): boolean {
  return ['notRequested', 'permissionDenied', 'permissionBlocked'].includes(availability);
}

/** Leaves the adapter untouched until the rider continues, because iOS prompts on its first use. */
export function createBluetoothStore(
  { bluetoothAdapter, appLifecycle }: Services,
  preferencesStore: PreferencesStore,
): BluetoothStore {
  const { hasRequestedBluetooth } = preferencesStore.getState().preferences;
  let subscriptions: Unsubscribe[] | null = null;
  let latestRefreshId = 0;

  async function refreshAvailability(): Promise<void> {
    const refreshId = ++latestRefreshId;
    const availability = await bluetoothAdapter.getStatus();
    if (refreshId === latestRefreshId) store.setState({ availability });
  }

  function startMonitoring(): Promise<void> {
    subscriptions ??= [
      bluetoothAdapter.subscribe(() => void refreshAvailability()),
      // A permission that was granted in the system settings raises no adapter event.
      appLifecycle.subscribe((isInForeground) => {
        if (isInForeground) void refreshAvailability();
      }),
    ];
    return refreshAvailability();
  }

  const store = createStore<BluetoothState>(() => ({
    availability: hasRequestedBluetooth ? 'checking' : 'notRequested',
    async requestPermission() {
      preferencesStore.getState().updatePreferences({ hasRequestedBluetooth: true });
      await bluetoothAdapter.requestPermission();
      await startMonitoring();
    },
    dispose() {
      for (const unsubscribe of subscriptions ?? []) unsubscribe();
    },
  }));

  if (hasRequestedBluetooth) void startMonitoring();
  return store;
}
