import type { Preferences } from '../../types/preferences';
import type {
  AuthAttempts,
  LockState,
  RideSettings,
  Scooter,
  StoredCode,
} from '../../types/scooter';
import type { Services } from '../services';
import * as schemas from './recordSchemas';
import { createRecordStore, listRecordIds, type RecordStore } from './recordStore';

const SCOOTER_COLLECTION = 'scooter';

/** Every record type on the phone. Except for `preferences`, a record's ID is the scooter's ID. */
export interface AppStorage {
  scooters: RecordStore<Scooter>;
  rideSettings: RecordStore<RideSettings>;
  lockStates: RecordStore<LockState>;
  authAttempts: RecordStore<AuthAttempts>;
  /** The only records that contain a code, and the only ones in secure storage. */
  codes: RecordStore<StoredCode>;
  /** Marks an unconfirmed code change while the phone does not remember the code. */
  codeChangeMarkers: RecordStore<true>;
  preferences: RecordStore<Preferences>;
  listScooterIds(): Promise<string[]>;
  /** Tells the rider about a failed operation that no caller awaits. */
  reportFailure: () => void;
}

export function createAppStorage(
  services: Pick<Services, 'keyValueStorage' | 'secureStorage'>,
  reportFailure: () => void,
): AppStorage {
  const { keyValueStorage: storage, secureStorage } = services;
  return {
    scooters: createRecordStore(storage, SCOOTER_COLLECTION, schemas.scooterSchema),
    rideSettings: createRecordStore(storage, 'rideSettings', schemas.rideSettingsSchema),
    lockStates: createRecordStore(storage, 'lockState', schemas.lockStateSchema),
    authAttempts: createRecordStore(storage, 'authAttempts', schemas.authAttemptsSchema),
    codes: createRecordStore(secureStorage, 'code', schemas.storedCodeSchema),
    codeChangeMarkers: createRecordStore(storage, 'codeChange', schemas.codeChangeMarkerSchema),
    preferences: createRecordStore(storage, 'preferences', schemas.preferencesSchema),
    listScooterIds: () => listRecordIds(storage, SCOOTER_COLLECTION),
    reportFailure,
  };
}
