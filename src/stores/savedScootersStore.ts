import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStorage } from '../services/storage/appStorage';
import type { DeviceInfo, Scooter } from '../types/scooter';

export interface SavedScootersState {
  /** The most recently connected scooter comes first. */
  scooters: Scooter[];
  /** `defaultNickname` applies only to a scooter that is not saved yet. */
  recordConnection(id: string, deviceInfo: DeviceInfo, defaultNickname: string): void;
  /** Rejects, and changes nothing, when storage fails. */
  renameScooter(id: string, nickname: string): Promise<void>;
  /** Rejects, and keeps the scooter in the list, when storage fails. */
  deleteScooter(id: string): Promise<void>;
}

export type SavedScootersStore = StoreApi<SavedScootersState>;

async function readScooters(storage: AppStorage): Promise<Scooter[]> {
  const ids = await storage.listScooterIds().catch(() => []);
  const records = await Promise.all(
    ids.map((id) => storage.scooters.readRecord(id).catch(() => null)),
  );
  return records
    .filter((record) => record !== null)
    .sort((first, second) => second.lastConnectedAt - first.lastConnectedAt);
}

export async function createSavedScootersStore(storage: AppStorage): Promise<SavedScootersStore> {
  const storedScooters = await readScooters(storage);

  return createStore<SavedScootersState>((set, get) => {
    const findScooter = (id: string): Scooter | undefined =>
      get().scooters.find((scooter) => scooter.id === id);
    const getOtherScooters = (id: string): Scooter[] =>
      get().scooters.filter((scooter) => scooter.id !== id);
    const setNickname = (id: string, nickname: string): void =>
      set(({ scooters }) => ({
        scooters: scooters.map((scooter) =>
          scooter.id === id ? { ...scooter, nickname } : scooter,
        ),
      }));

    // A saved scooter is also unlisted if its read failed at launch. It keeps its nickname.
    async function saveUnlistedScooter(scooter: Scooter): Promise<void> {
      const { nickname } = (await storage.scooters.readRecord(scooter.id)) ?? scooter;
      setNickname(scooter.id, nickname);
      await storage.scooters.writeRecord(scooter.id, { ...scooter, nickname });
    }

    return {
      scooters: storedScooters,

      recordConnection(id, deviceInfo, defaultNickname) {
        const listedScooter = findScooter(id);
        const nickname = listedScooter?.nickname ?? defaultNickname;
        const otherScooters = getOtherScooters(id);
        // The next launch sorts by this value, so it must be the highest whatever the clock says.
        const lastConnectedAt = Math.max(Date.now(), (otherScooters[0]?.lastConnectedAt ?? 0) + 1);
        const scooter = { ...deviceInfo, id, nickname, lastConnectedAt };
        set({ scooters: [scooter, ...otherScooters] });
        const write = listedScooter
          ? storage.scooters.writeRecord(id, scooter)
          : saveUnlistedScooter(scooter);
        write.catch(storage.reportFailure);
      },

      async renameScooter(id, nickname) {
        const savedScooter = findScooter(id);
        if (!savedScooter) return;
        // The state changes first, so that a concurrent `recordConnection` stores the new nickname.
        setNickname(id, nickname);
        try {
          await storage.scooters.writeRecord(id, { ...savedScooter, nickname });
        } catch (error) {
          setNickname(id, savedScooter.nickname);
          throw error;
        }
      },

      // `authAttempts` stays, so that forgetting a scooter does not end its lockout.
      async deleteScooter(id) {
        const { codes, codeChangeMarkers, rideSettings, lockStates } = storage;
        const dependentRecords = [codes, codeChangeMarkers, rideSettings, lockStates];
        await Promise.all(dependentRecords.map((records) => records.deleteRecord(id)));
        await storage.scooters.deleteRecord(id);
        set({ scooters: getOtherScooters(id) });
      },
    };
  });
}
