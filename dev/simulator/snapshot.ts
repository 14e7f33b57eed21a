import Joi from 'joi';

import { DEV_KEY_PREFIX } from './phoneStorages';
import { SAMPLE_SCOOTERS } from './sampleScooters';
import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';
import { createRecordStore } from '../../src/services/storage/recordStore';
import type { FakeScooterOptions } from '../../test/fakeScooter/FakeScooter';

const RECORD_ID = 'snapshot';

/** The simulator state that survives a reload. Faults and phone settings do not. */
export interface SimulatorSnapshot {
  scooters: FakeScooterOptions[];
  ridingScooterIds: string[];
  hasPanel: boolean;
}

interface SnapshotStorage {
  readSnapshot(): Promise<SimulatorSnapshot>;
  writeSnapshot(snapshot: SimulatorSnapshot): Promise<void>;
}

const DEFAULT_SNAPSHOT: SimulatorSnapshot = {
  scooters: Object.values(SAMPLE_SCOOTERS),
  ridingScooterIds: [],
  hasPanel: true,
};

const snapshotSchema = Joi.object<SimulatorSnapshot>({
  scooters: Joi.array().items(Joi.object().optional()).min(1),
  ridingScooterIds: Joi.array().items(Joi.string().optional()),
  hasPanel: Joi.boolean(),
});

export function createSnapshotStorage(storage: KeyValueStorage): SnapshotStorage {
  const records = createRecordStore(storage, `${DEV_KEY_PREFIX}simulator`, snapshotSchema);
  return {
    readSnapshot: async () => (await records.readRecord(RECORD_ID)) ?? DEFAULT_SNAPSHOT,
    writeSnapshot: (snapshot) => records.writeRecord(RECORD_ID, snapshot),
  };
}
