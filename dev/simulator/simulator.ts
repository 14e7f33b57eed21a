import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEV_KEY_PREFIX } from './phoneStorages';
import { SimulatedScooter } from './SimulatedScooter';
import { createSnapshotStorage } from './snapshot';
import { createDevServices, type DevServices } from '../devServices';

export interface Simulator {
  readonly services: DevServices;
  readonly scooters: readonly SimulatedScooter[];
  /** The scooter that the panel controls. It changes when the app connects to another one. */
  readonly scooter: SimulatedScooter;
  readonly selectionStore: StoreApi<{ scooter: SimulatedScooter }>;
  readonly hasPanel: boolean;
  /** Deletes the simulator's and the app's stored data, and reloads the app. */
  resetData(): Promise<void>;
}

declare global {
  /** The handle for browser tests, benchmarks and the JavaScript console. */
  var simulator: Simulator;
}

export async function startSimulator(): Promise<Simulator> {
  const { readSnapshot, writeSnapshot } = createSnapshotStorage(AsyncStorage);
  const { scooters: scooterStates, ridingScooterIds, hasPanel } = await readSnapshot();
  const scooters = scooterStates.map((state) => new SimulatedScooter(state));
  const [firstScooter] = scooters;
  if (!firstScooter) throw new Error('Invalid snapshot: expected at least one scooter');
  const selectionStore = createStore(() => ({ scooter: firstScooter }));

  function saveSnapshot(): void {
    void writeSnapshot({
      scooters: scooters.map(({ state }) => state),
      ridingScooterIds: scooters.filter(({ isRiding }) => isRiding).map(({ id }) => id),
      hasPanel,
    });
  }

  for (const scooter of scooters) {
    if (ridingScooterIds.includes(scooter.id)) scooter.startRide();
    let wasConnected = false;
    scooter.onChange(() => {
      if (scooter.isConnected && !wasConnected) selectionStore.setState({ scooter });
      wasConnected = scooter.isConnected;
    });
  }
  const saveSubscriptions = scooters.map((scooter) => scooter.onChange(saveSnapshot));
  const services = createDevServices(scooters);

  return {
    services,
    scooters,
    get scooter() {
      return selectionStore.getState().scooter;
    },
    selectionStore,
    hasPanel,
    async resetData() {
      for (const unsubscribe of saveSubscriptions) unsubscribe();
      // Without a connection, the app has nothing to store until it reloads.
      for (const scooter of scooters) scooter.powerOff();
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(DEV_KEY_PREFIX)));
      await services.rideDatabase.deleteDatabase();
      await reloadAppAsync();
    },
  };
}
