import { createUpdateSettingsStore, type UpdateSettings } from '../../dev/firmware/updateSettings';
import { createPhoneStorages } from '../../dev/simulator/phoneStorages';
import { SAMPLE_SCOOTERS } from '../../dev/simulator/sampleScooters';
import { createSnapshotStorage } from '../../dev/simulator/snapshot';
import { type AppStorage, createAppStorage } from '../../src/services/storage/appStorage';
import { createPreferencesStore } from '../../src/stores/preferencesStore';
import type { Preferences } from '../../src/types/preferences';
import type { Timestamp } from '../../src/types/scooter';
import type { FakeScooterOptions } from '../../test/fakeScooter/FakeScooter';
import { createState } from '../../test/fakeScooter/scooterState';
import { createFakeStorage } from '../../test/fakeStorage';

export interface ScooterSeed extends FakeScooterOptions {
  /** With a nickname, the scooter and its code are saved on the phone. */
  nickname?: string;
  /** Defaults to `code`. `null` saves the scooter without a code. */
  savedCode?: string | null;
  /** The phone sent a change from `savedCode` to `code` and received no reply. */
  hasUnconfirmedCodeChange?: boolean;
}

export interface StorageSeed {
  /** The app connects to the first saved scooter. Defaults to `[COMMUTER]`. */
  scooters?: ScooterSeed[];
  preferences?: Partial<Preferences>;
  hasPanel?: boolean;
  /** `server` defaults to the stand-in. */
  updateSettings?: Partial<UpdateSettings>;
}

export const COMMUTER = { ...SAMPLE_SCOOTERS.premiumA, code: '246810', nickname: 'Commuter' };
/** 30 characters, the maximum. */
export const LONGEST_NICKNAME = 'Wochenendausflugsroller Wismar';

const LAST_CONNECTION_AGE_MS = 3 * 60_000;
const CONNECTION_AGE_STEP_MS = 26 * 3_600_000;

async function saveScooter(
  storage: AppStorage,
  { nickname, savedCode, hasUnconfirmedCodeChange, ...options }: ScooterSeed,
  lastConnectedAt: Timestamp,
): Promise<void> {
  if (!nickname) return;
  const { id, code, locked, modelCode, firmwareVersion, batteryType, maxSpeedRange } =
    createState(options);
  const deviceInfo = { modelCode, firmwareVersion, batteryType, maxSpeedRange };
  await storage.scooters.writeRecord(id, { ...deviceInfo, id, nickname, lastConnectedAt });
  await storage.lockStates.writeRecord(id, { locked, confirmedAt: lastConnectedAt });
  if (savedCode !== null) {
    const codes = { code: savedCode ?? code, pendingCode: hasUnconfirmedCodeChange ? code : null };
    await storage.codes.writeRecord(id, { ...codes, scooterId: id, remember: true });
  } else if (hasUnconfirmedCodeChange) {
    await storage.codeChangeMarkers.writeRecord(id, true);
  }
}

/** Returns the storage entries that the app and the simulator would have written for `seed`. */
export async function createStorageEntries(seed: StorageSeed): Promise<[string, string][]> {
  const { scooters = [COMMUTER], preferences, hasPanel = false } = seed;
  const storage = createFakeStorage();
  const appStorage = createAppStorage(createPhoneStorages(storage), () => {
    throw new Error('Failed to write a seeded record');
  });

  const preferencesStore = await createPreferencesStore(appStorage);
  preferencesStore.getState().updatePreferences({ hasRequestedBluetooth: true, ...preferences });
  for (const [index, scooter] of scooters.entries()) {
    const connectionAgeMs = LAST_CONNECTION_AGE_MS + index * CONNECTION_AGE_STEP_MS;
    await saveScooter(appStorage, scooter, Date.now() - connectionAgeMs);
  }
  await createSnapshotStorage(storage).writeSnapshot({ scooters, ridingScooterIds: [], hasPanel });
  createUpdateSettingsStore(storage).setState({ server: 'standIn', ...seed.updateSettings });
  return [...storage.entries];
}
